/** Values derived from a progress snapshot, `{ entries, matchStars }`. */

const MAX_DISPLAYED_STAR_COUNT = 999;

export function getStarTotal({ entries, matchStars }) {
  return entries.filter(entry => entry.starred).length + matchStars;
}

export function formatStarTotal(count) {
  return count > MAX_DISPLAYED_STAR_COUNT
    ? `${MAX_DISPLAYED_STAR_COUNT}+`
    : String(count);
}

/** Returns a Set of item ids. For the 'look' activity they are card ids. */
export function getStarredItemIds({ entries }, activity) {
  const starredEntries = entries.filter(
    entry => entry.activity === activity && entry.starred,
  );
  return new Set(starredEntries.map(entry => entry.itemId));
}

/** Returns the ids of the Look & Listen cards opened, starred or not. */
export function getOpenedCardIds({ entries }) {
  return entries
    .filter(entry => entry.activity === 'look')
    .map(entry => entry.itemId);
}
