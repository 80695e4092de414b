import { createRepositories } from '../../src/services/storage/createRepositories';
import {
  PAINTING_INDEX_KEY,
  PROGRESS_KEY,
} from '../../src/services/storage/keys';
import fixture from '../fixtures/storageVersion1.json';
import {
  createDevice,
  createDeviceWithPaintings,
  loadUserData,
} from '../helpers/storageDevice';

const FIXTURE_DATA = loadUserData(createDevice(fixture));
const [FIRST_ENTRY, ...OTHER_ENTRIES] = FIXTURE_DATA.entries;
const [FIRST_PAINTING, ...OTHER_PAINTINGS] = FIXTURE_DATA.paintings;
const INDEX_ENTRIES = fixture.paintingStore[PAINTING_INDEX_KEY];

let device;

beforeEach(() => {
  device = createDevice(fixture);
});

function updateFirstElement(store, key, changes) {
  const [first, ...others] = JSON.parse(store.get(key));
  store.set(key, JSON.stringify([{ ...first, ...changes }, ...others]));
}

function appendElement(store, key, element) {
  const elements = JSON.parse(store.get(key));
  store.set(key, JSON.stringify([...elements, element]));
}

test.each([
  { itemId: '11' },
  { itemId: 3 },
  { itemId: 'a', activity: 'look' },
  { activity: 'sing' },
  { activity: 'match', starred: true },
  { starred: 'true' },
  { completedAt: '2027-13-40T09:00:00.000Z' },
  { completedAt: null },
])('a progress entry with %j is dropped alone', changes => {
  updateFirstElement(device.settingsStore, PROGRESS_KEY, changes);

  expect(loadUserData(device)).toEqual({
    ...FIXTURE_DATA,
    entries: OTHER_ENTRIES,
  });
});

test.each([
  { id: '../mmkv/settings' },
  { id: 5 },
  { itemId: '11' },
  { createdAt: '2027-13-40T09:00:00.000Z' },
  { createdAt: null },
])('an index entry with %j is dropped alone', changes => {
  updateFirstElement(device.paintingStore, PAINTING_INDEX_KEY, changes);

  expect(loadUserData(device)).toEqual({
    ...FIXTURE_DATA,
    paintings: OTHER_PAINTINGS,
  });
});

test.each([
  ['null', null],
  ['duplicate', FIRST_ENTRY],
])('a %s progress entry is ignored', (description, element) => {
  appendElement(device.settingsStore, PROGRESS_KEY, element);

  expect(loadUserData(device)).toEqual(FIXTURE_DATA);
});

test.each([
  ['null', null],
  ['duplicate', INDEX_ENTRIES[0]],
])('a %s index entry is ignored', (description, element) => {
  appendElement(device.paintingStore, PAINTING_INDEX_KEY, element);

  expect(loadUserData(device)).toEqual(FIXTURE_DATA);
});

test('an index of 101 entries loads its newest 100', async () => {
  const fullDevice = await createDeviceWithPaintings(100);
  const expectedData = loadUserData(fullDevice);

  appendElement(fullDevice.paintingStore, PAINTING_INDEX_KEY, INDEX_ENTRIES[0]);

  expect(loadUserData(fullDevice)).toEqual(expectedData);
});

describe.each([
  '',
  '..',
  '../mmkv/settings',
  `../${FIRST_PAINTING.id}.png`,
  `/${FIRST_PAINTING.id}.png`,
  `${FIRST_PAINTING.id}.png/../..`,
  INDEX_ENTRIES[2].thumbnailFileName,
  7,
])('with the stored thumbnailFileName %p', thumbnailFileName => {
  beforeEach(() => {
    updateFirstElement(device.paintingStore, PAINTING_INDEX_KEY, {
      thumbnailFileName,
    });
  });

  test('the painting loads without a thumbnail', () => {
    expect(loadUserData(device).paintings).toEqual([
      { ...FIRST_PAINTING, thumbnailUri: null },
      ...OTHER_PAINTINGS,
    ]);
  });

  test("a deletion removes only the painting's own file", async () => {
    const removeSpy = jest.spyOn(device.thumbnailFiles, 'remove');
    const { paintings } = createRepositories(device);

    await paintings.deletePainting(FIRST_PAINTING.id);

    expect(removeSpy.mock.calls).toEqual([[`${FIRST_PAINTING.id}.png`]]);
  });
});
