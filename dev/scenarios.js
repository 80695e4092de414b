import { CARD_ITEMS, ITEMS } from '../src/content/items';
import { MAX_PAINTING_COUNT } from '../src/domain/schemas';

const getIds = items => items.map(item => item.id);

/** Returns the stored Progress entries for a scenario's `played`. */
export function createProgressEntries(played, completedAt) {
  return Object.entries(played).flatMap(([activity, itemIds]) =>
    itemIds.map(itemId => ({
      itemId,
      activity,
      starred: activity !== 'match',
      completedAt,
    })),
  );
}

/**
 * Open one with `?scenario=full-gallery`, or combine several with commas.
 * `played` lists item ids by activity; all but Match's are starred.
 */
export const SCENARIOS = {
  'first-launch': {},
  'twelve-stars': {
    played: {
      match: ['A', 'B'],
      paint: ['A', 'b'],
      trace: ['A', 'B', 'a'],
      look: ['A', 'B', 'E', '3', 'D'],
    },
    matchStars: 2,
  },
  'all-stars': {
    played: {
      match: getIds(ITEMS),
      paint: getIds(ITEMS),
      trace: getIds(ITEMS),
      look: getIds(CARD_ITEMS),
    },
    matchStars: 1000,
  },
  'traced-capitals': { played: { trace: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'] } },
  capitals: { settings: { caseMode: 'upper' } },
  'small-letters': { settings: { caseMode: 'lower' } },
  'voice-off': { settings: { voiceOn: false } },
  'one-painting': { paintingCount: 1 },
  'full-gallery': { paintingCount: MAX_PAINTING_COUNT },
  'damaged-painting': { paintingCount: 1, areStrokesDamaged: true },
  'storage-full': { isStorageFull: true },
  // The first Match round asks for L, with L in the first slot.
  'match-letter': {
    played: { look: ['L', 'S', 'B'] },
    getRandomNumber: () => 0,
  },
  // The first Match round asks for 10, with 10 in the last slot.
  'match-ten': {
    played: { look: ['2', '5', '10'] },
    getRandomNumber: () => 0.99,
  },
  // Opening Match shows the error screen.
  'render-error': {
    getRandomNumber() {
      throw new Error('getRandomNumber failed in the render-error scenario.');
    },
  },
};
