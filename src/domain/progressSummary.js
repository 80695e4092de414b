import { ACTIVITIES } from '../constants/activities';
import { CARD_ITEMS, getCardId, getItem, ITEMS } from '../content/items';
import { getStarredItemIds } from './starTotal';

/** Returns { activity, count, total } per activity. Match has no total. */
export function getActivityTotals(progress) {
  const countStarred = activity => getStarredItemIds(progress, activity).size;
  return [
    { activity: 'look', count: countStarred('look'), total: CARD_ITEMS.length },
    { activity: 'trace', count: countStarred('trace'), total: ITEMS.length },
    { activity: 'paint', count: countStarred('paint'), total: ITEMS.length },
    { activity: 'match', count: progress.matchStars, total: null },
  ];
}

// An entry without a star is a solved Match round or a card that was only opened.
const isFinished = entry => entry.starred || entry.activity === 'match';

/** Returns the activities finished with a card's item, in either letter case. */
export function getPlayedActivities({ entries }, cardId) {
  const cardEntries = entries.filter(
    entry => getCardId(entry.itemId) === cardId && isFinished(entry),
  );
  return ACTIVITIES.filter(activity =>
    cardEntries.some(entry => entry.activity === activity),
  );
}

/** Returns the most recently played item, or null before any play. */
export function getLatestItem({ entries }) {
  return entries.length > 0 ? getItem(entries.at(-1).itemId) : null;
}
