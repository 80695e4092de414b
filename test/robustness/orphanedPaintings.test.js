import { createRepositories } from '../../src/services/storage/createRepositories';
import { PAINTING_INDEX_KEY } from '../../src/services/storage/keys';
import { createFakeStore } from '../fakes/fakeStore';
import {
  createDeviceWithPaintings,
  dumpPaintingStorage,
  loadUserData,
  PAINTING_DRAFT,
} from '../helpers/storageDevice';

let device;
let paintingId;

beforeEach(async () => {
  device = await createDeviceWithPaintings(1);
  paintingId = loadUserData(device).paintings[0].id;
});

function expectContentIntact() {
  const { paintings } = createRepositories(device);
  const files = device.thumbnailFiles.getFiles();
  expect(paintings.readStrokes(paintingId)).toEqual(PAINTING_DRAFT.strokes);
  expect(files[`${paintingId}.png`]).toBe(PAINTING_DRAFT.thumbnailBase64);
}

function createUnavailableStore() {
  const store = createFakeStore();
  store.setWriteFailure(true);
  store.setRemoveFailure(true);
  return store;
}

describe('after the index is reset', () => {
  let paintings;

  beforeEach(() => {
    device.paintingStore.set(PAINTING_INDEX_KEY, '[{"id":');
    paintings = createRepositories(device).paintings;
  });

  test('saves and evictions keep the orphaned content', async () => {
    for (let index = 0; index < 101; index += 1) {
      await paintings.savePainting(PAINTING_DRAFT);
    }

    expectContentIntact();
  });

  test('deleting the last indexed painting keeps the orphaned content', async () => {
    await paintings.savePainting(PAINTING_DRAFT);

    await paintings.deletePainting(paintings.getSnapshot()[0].id);

    expectContentIntact();
  });

  test('deleting all paintings removes the orphaned content', async () => {
    await paintings.deleteAllPaintings();

    expect(dumpPaintingStorage(device)).toEqual({ values: {}, files: {} });
  });

  test('deleting all paintings keeps a file that is not a thumbnail', async () => {
    await device.thumbnailFiles.write('other.png', 'AAAA');

    await paintings.deleteAllPaintings();

    expect(await device.thumbnailFiles.list()).toEqual(['other.png']);
  });

  test('deleting all paintings succeeds if files cannot be listed', async () => {
    await paintings.savePainting(PAINTING_DRAFT);
    jest
      .spyOn(device.thumbnailFiles, 'list')
      .mockRejectedValue(new Error('Failed to list files.'));

    expect(await paintings.deleteAllPaintings()).toBe(true);
    expect(paintings.getSnapshot()).toEqual([]);
  });
});

describe('when both stores fail to open', () => {
  let paintings;
  let progress;

  beforeEach(() => {
    ({ paintings, progress } = createRepositories({
      ...device,
      settingsStore: createUnavailableStore(),
      paintingStore: createUnavailableStore(),
    }));
  });

  test('a star can be earned', () => {
    expect(progress.awardStar('L', 'trace')).toBe(true);
  });

  test('a save fails and leaves the files unchanged', async () => {
    const previousFiles = device.thumbnailFiles.getFiles();

    expect(await paintings.savePainting(PAINTING_DRAFT)).toBe(false);
    expect(device.thumbnailFiles.getFiles()).toEqual(previousFiles);
  });

  test('deleting a painting fails and removes nothing', async () => {
    expect(await paintings.deletePainting(paintingId)).toBe(false);
    expectContentIntact();
  });

  test('deleting all paintings fails and removes nothing', async () => {
    expect(await paintings.deleteAllPaintings()).toBe(false);
    expectContentIntact();
  });
});
