import {
  getStrokesKey,
  MATCH_STARS_KEY,
  PAINTING_INDEX_KEY,
  PROGRESS_KEY,
  SETTINGS_KEY,
} from '../../src/services/storage/keys';
import fixture from '../fixtures/storageVersion1.json';
import { createDevice, loadUserData } from '../helpers/storageDevice';

const DEFAULT_DATA = loadUserData(createDevice());
const FIXTURE_DATA = loadUserData(createDevice(fixture));
const [FIRST_PAINTING, ...OTHER_PAINTINGS] = FIXTURE_DATA.paintings;
const STROKES_KEY = getStrokesKey(FIRST_PAINTING.id);
const STROKES_RESET = {
  paintings: [{ ...FIRST_PAINTING, strokes: null }, ...OTHER_PAINTINGS],
};

let device;

beforeEach(() => {
  device = createDevice(fixture);
});

describe.each([
  [SETTINGS_KEY, 'settingsStore', { settings: DEFAULT_DATA.settings }],
  [PROGRESS_KEY, 'settingsStore', { entries: [] }],
  [MATCH_STARS_KEY, 'settingsStore', { matchStars: 0 }],
  [PAINTING_INDEX_KEY, 'paintingStore', { paintings: [] }],
  [STROKES_KEY, 'paintingStore', STROKES_RESET],
])('%s', (key, storeName, resetData) => {
  const expectedData = { ...FIXTURE_DATA, ...resetData };

  test('a missing value resets alone', () => {
    device[storeName].remove(key);

    expect(loadUserData(device)).toEqual(expectedData);
  });

  test('a truncated value resets alone', () => {
    const json = device[storeName].get(key);
    device[storeName].set(key, json.slice(0, -1));

    expect(loadUserData(device)).toEqual(expectedData);
  });

  test('an empty value resets alone', () => {
    device[storeName].set(key, '');

    expect(loadUserData(device)).toEqual(expectedData);
  });

  test.each(['null', 'true', '"7"', '{}', '[null]'])(
    'a value of the wrong type, %s, resets alone',
    json => {
      device[storeName].set(key, json);

      expect(loadUserData(device)).toEqual(expectedData);
    },
  );
});

test.each([
  ['musicOn', 0],
  ['sfxOn', 'false'],
  ['voiceOn', undefined],
  ['track', 'drums'],
  ['caseMode', 'cursive'],
  ['schemaVersion', -1],
])('the setting %s with the value %p resets alone', (field, value) => {
  const settings = { ...FIXTURE_DATA.settings, [field]: value };
  device.settingsStore.set(SETTINGS_KEY, JSON.stringify(settings));

  expect(loadUserData(device)).toEqual({
    ...FIXTURE_DATA,
    settings: { ...settings, [field]: DEFAULT_DATA.settings[field] },
  });
});

test.each(['-1', '2.5', '1e30', '1e999'])(
  'an out-of-range matchStars of %s resets alone',
  json => {
    device.settingsStore.set(MATCH_STARS_KEY, json);

    expect(loadUserData(device)).toEqual({ ...FIXTURE_DATA, matchStars: 0 });
  },
);

test.each([
  { color: 'red' },
  { color: '#FFF' },
  { width: 0 },
  { width: 1001 },
  { points: [] },
  { points: [1, 2, 3] },
  { points: [-1, 2] },
  { points: [1, 1001] },
  { points: [1, 2.5] },
  { points: [1, null] },
  { points: [1, '2'] },
  { points: '12' },
])("a stroke with %j invalidates only its painting's strokes", changes => {
  const [firstStroke, secondStroke] = FIRST_PAINTING.strokes;
  const strokes = [firstStroke, { ...secondStroke, ...changes }];
  device.paintingStore.set(STROKES_KEY, JSON.stringify(strokes));

  expect(loadUserData(device)).toEqual({ ...FIXTURE_DATA, ...STROKES_RESET });
});

test("a stroke of a million coordinates invalidates only its painting's strokes", () => {
  const points = Array(1_000_000).fill(1);
  const strokes = [{ ...FIRST_PAINTING.strokes[0], points }];
  device.paintingStore.set(STROKES_KEY, JSON.stringify(strokes));

  expect(loadUserData(device)).toEqual({ ...FIXTURE_DATA, ...STROKES_RESET });
});
