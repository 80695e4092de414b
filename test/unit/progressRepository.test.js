import { createRepositories } from '../../src/services/storage/createRepositories';
import fixture from '../fixtures/storageVersion1.json';
import {
  createDevice,
  loadUserData,
  TIMESTAMP,
} from '../helpers/storageDevice';

let device;
let progress;

beforeEach(() => {
  device = createDevice();
  progress = createRepositories(device).progress;
});

test('a first launch has no progress', () => {
  expect(progress.getSnapshot()).toEqual({ entries: [], matchStars: 0 });
});

test('opening a card stores an unstarred look entry', () => {
  progress.recordOpenedCard('B');

  expect(loadUserData(device).entries).toEqual([
    { itemId: 'B', activity: 'look', starred: false, completedAt: TIMESTAMP },
  ]);
});

test('opening a starred card keeps the same snapshot', () => {
  progress.awardStar('B', 'look');
  const previousSnapshot = progress.getSnapshot();

  progress.recordOpenedCard('B');

  expect(progress.getSnapshot()).toBe(previousSnapshot);
});

test('an opened card can still earn its star', () => {
  progress.recordOpenedCard('B');

  expect(progress.awardStar('B', 'look')).toBe(true);
});

test.each(['look', 'trace', 'paint'])(
  'only the first %s star of an item is new',
  activity => {
    expect(progress.awardStar('L', activity)).toBe(true);
    expect(progress.awardStar('L', activity)).toBe(false);
  },
);

test('an item earns a separate star in each activity', () => {
  progress.awardStar('L', 'trace');

  expect(progress.awardStar('L', 'paint')).toBe(true);
});

test("a small letter's look star is stored under the capital", () => {
  progress.awardStar('a', 'look');

  expect(loadUserData(device).entries).toMatchObject([
    { itemId: 'A', starred: true },
  ]);
});

test('a capital and its small letter earn separate trace stars', () => {
  progress.awardStar('A', 'trace');

  expect(progress.awardStar('a', 'trace')).toBe(true);
});

test('a repeated star refreshes completedAt', () => {
  progress.awardStar('L', 'trace');
  device.getTimestamp.mockReturnValue('2027-03-01T08:00:00.000Z');

  progress.awardStar('L', 'trace');

  expect(loadUserData(device).entries).toMatchObject([
    { completedAt: '2027-03-01T08:00:00.000Z' },
  ]);
});

test('the most recently updated entry is last', () => {
  progress.awardStar('L', 'trace');
  progress.awardStar('M', 'trace');

  progress.awardStar('L', 'trace');

  expect(loadUserData(device).entries).toMatchObject([
    { itemId: 'M' },
    { itemId: 'L' },
  ]);
});

test('every match adds one to matchStars', () => {
  progress.recordMatch('d');
  progress.recordMatch('d');

  expect(loadUserData(device).matchStars).toBe(2);
});

test('repeated matches of an item store one unstarred entry', () => {
  progress.recordMatch('d');
  progress.recordMatch('d');

  expect(loadUserData(device).entries).toEqual([
    { itemId: 'd', activity: 'match', starred: false, completedAt: TIMESTAMP },
  ]);
});

test('a match notifies a subscriber once', () => {
  const listener = jest.fn();
  progress.subscribe(listener);

  progress.recordMatch('d');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a match does not mutate the previous snapshot', () => {
  const previousSnapshot = progress.getSnapshot();

  progress.recordMatch('d');

  expect(previousSnapshot).toEqual({ entries: [], matchStars: 0 });
});

test.each([
  ['recordOpenedCard', [undefined]],
  ['awardStar', ['11', 'trace']],
  ['awardStar', ['A', 'sing']],
  ['awardStar', ['A', 'match']],
  ['recordMatch', ['11']],
])('%s ignores the invalid arguments %j', (methodName, parameters) => {
  progress[methodName](...parameters);

  expect(progress.getSnapshot()).toEqual({ entries: [], matchStars: 0 });
});

test('a reset clears entries and matchStars and nothing else', () => {
  const fixtureDevice = createDevice(fixture);
  const previousData = loadUserData(fixtureDevice);

  createRepositories(fixtureDevice).progress.resetProgress();

  expect(loadUserData(fixtureDevice)).toEqual({
    ...previousData,
    entries: [],
    matchStars: 0,
  });
});
