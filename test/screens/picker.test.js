import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CLIP_DURATION } from '../fakes/fakeAudioPlayer';
import { traceGlyph } from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import { getControlCenter, getLabels } from '../helpers/screenQueries';
import { advanceTime, PICKER_GRID } from '../helpers/system';
import {
  openItem,
  scrollPicker,
  scrollToTile,
  tapControl,
} from '../helpers/userActions';
import { createOpenedEntries, createStarredEntries } from '../helpers/userData';

const CAPITALS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SMALL_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LETTER_PAIRS = CAPITALS.map(letter => letter + letter.toLowerCase());
const NUMBERS = [...'123456789', '10'];
// FlashList rounds each row to a pixel, which adds up to a few dp.
const MAX_OFFSET_ERROR = 5;

function isTileSuggested(label) {
  const tile = screen.getByLabelText(label);
  return within(tile).queryByTestId('suggestion-ring') !== null;
}

function getRequestedOffset() {
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  return y;
}

/** Returns the scroll offset that puts a tile's row at the top of the list. */
function getRowOffset(label) {
  const { rect, cellSize } = PICKER_GRID;
  return getControlCenter(label).y - cellSize / 2 - rect.top;
}

test.each([
  ['Trace', 'both', [...CAPITALS, ...SMALL_LETTERS]],
  ['Trace', 'upper', CAPITALS],
  ['Paint', 'lower', SMALL_LETTERS],
  ['Look & Listen', 'both', LETTER_PAIRS],
])(
  '%s with caseMode %s lists those letters and the numbers',
  async (activityLabel, caseMode, letters) => {
    await launchApp({ settings: { caseMode } });
    await tapControl(activityLabel);

    const labels = await scrollToTile('10');

    expect(new Set(labels)).toEqual(new Set([...letters, ...NUMBERS]));
  },
);

test.each([
  ['upper', 'A'],
  ['lower', 'a'],
])(
  'Look & Listen with caseMode %s shows the tile as %s',
  async (caseMode, label) => {
    await launchApp({ settings: { caseMode } });

    await tapControl('Look & Listen');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('the prompt waits for the name of the activity', async () => {
  const { audio } = await launchApp();

  await tapControl('Trace');
  expect(audio.voice.getAudibleClips()).toEqual(['activity_trace']);

  await advanceTime(CLIP_DURATION);
  expect(audio.voice.getAudibleClips()).toEqual(['prompt_pick_item']);
});

test('only the items starred in this activity have a badge', async () => {
  await launchApp({
    entries: [
      ...createOpenedEntries(['A']),
      ...createStarredEntries('look', ['B']),
      ...createStarredEntries('paint', ['C']),
    ],
  });

  await tapControl('Look & Listen');

  expect(getLabels(screen.root, /starred/)).toEqual(['Bb, starred']);
});

test('an item has its badge on return from completing it', async () => {
  await launchApp();
  await openItem('Trace', 'A');
  await traceGlyph('A');

  await tapControl('Back');

  expect(getLabels(screen.root, /starred/)).toEqual(['A, starred']);
});

test('the first item without a star is marked', async () => {
  await launchApp({ entries: createStarredEntries('trace', ['A']) });

  await tapControl('Trace');

  expect(['A, starred', 'B', 'C'].filter(isTileSuggested)).toEqual(['B']);
});

test('the Picker opens at the first item without a star', async () => {
  await launchApp({ entries: createStarredEntries('trace', CAPITALS) });

  await tapControl('Trace');
  await scrollPicker(getRequestedOffset());

  const offsetError = Math.abs(getRequestedOffset() - getRowOffset('a'));
  expect(offsetError).toBeLessThan(MAX_OFFSET_ERROR);
});

describe('a section button', () => {
  beforeEach(async () => {
    await launchApp();
    await tapControl('Trace');
    await tapControl('Numbers');
    await scrollPicker(getRequestedOffset());
  });

  test('scrolls to the first item of its section', () => {
    const offsetError = Math.abs(getRequestedOffset() - getRowOffset('1'));
    expect(offsetError).toBeLessThan(MAX_OFFSET_ERROR);
  });

  test('becomes the only selected button', () => {
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
      'Numbers',
    );
  });
});
