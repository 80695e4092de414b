import {
  formatStarTotal,
  getOpenedCardIds,
  getStarredItemIds,
  getStarTotal,
} from '../../src/domain/starTotal';

const PROGRESS = {
  entries: [
    { itemId: 'A', activity: 'look', starred: true },
    { itemId: '3', activity: 'look', starred: false },
    { itemId: 'b', activity: 'trace', starred: true },
    { itemId: 'D', activity: 'match', starred: false },
  ],
  matchStars: 5,
};

test('the star total is the starred entries plus matchStars', () => {
  expect(getStarTotal(PROGRESS)).toBe(7);
});

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '999+'],
])('a total of %i is formatted as %p', (count, expected) => {
  expect(formatStarTotal(count)).toBe(expected);
});

test('starred item ids come only from starred entries of the activity', () => {
  expect(getStarredItemIds(PROGRESS, 'look')).toEqual(new Set(['A']));
});

test('opened card ids come from look entries, starred or not', () => {
  expect(getOpenedCardIds(PROGRESS)).toEqual(['A', '3']);
});
