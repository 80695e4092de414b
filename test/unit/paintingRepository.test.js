import { createRepositories } from '../../src/services/storage/createRepositories';
import { PAINTING_INDEX_KEY } from '../../src/services/storage/keys';
import {
  createDeviceWithPaintings,
  dumpPaintingStorage,
  loadUserData,
  PAINTING_DRAFT,
  TIMESTAMP,
} from '../helpers/storageDevice';

let device;
let paintings;

async function launchWithPaintings(paintingCount) {
  device = await createDeviceWithPaintings(paintingCount);
  paintings = createRepositories(device).paintings;
}

describe('with no paintings', () => {
  beforeEach(() => launchWithPaintings(0));

  test('a save resolves to true', async () => {
    expect(await paintings.savePainting(PAINTING_DRAFT)).toBe(true);
  });

  test('a saved painting survives a relaunch', async () => {
    await paintings.savePainting(PAINTING_DRAFT);

    const [{ id }] = paintings.getSnapshot();
    expect(loadUserData(device).paintings).toEqual([
      {
        id,
        itemId: 'S',
        createdAt: TIMESTAMP,
        thumbnailUri: `file:///thumbnails/${id}.png`,
        strokes: PAINTING_DRAFT.strokes,
      },
    ]);
  });

  test("the thumbnail file is named after the painting's id", async () => {
    await paintings.savePainting(PAINTING_DRAFT);

    const [{ id }] = paintings.getSnapshot();
    expect(device.thumbnailFiles.getFiles()).toEqual({
      [`${id}.png`]: PAINTING_DRAFT.thumbnailBase64,
    });
  });

  test('a failed capture saves the painting without a thumbnail', async () => {
    await paintings.savePainting({ ...PAINTING_DRAFT, thumbnailBase64: null });

    expect(loadUserData(device).paintings).toMatchObject([
      { thumbnailUri: null, strokes: PAINTING_DRAFT.strokes },
    ]);
  });

  test('a color that no crayon has is valid', async () => {
    const strokes = [{ color: '#123abc', width: 50, points: [1, 2] }];

    await paintings.savePainting({ ...PAINTING_DRAFT, strokes });

    expect(loadUserData(device).paintings).toMatchObject([{ strokes }]);
  });

  test('the last save is first even if the clock went back', async () => {
    await paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'A' });
    device.getTimestamp.mockReturnValue('2001-01-01T00:00:00.000Z');

    await paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'B' });

    expect(loadUserData(device).paintings).toMatchObject([
      { itemId: 'B' },
      { itemId: 'A' },
    ]);
  });

  test('a save notifies a subscriber once', async () => {
    const listener = jest.fn();
    paintings.subscribe(listener);

    await paintings.savePainting(PAINTING_DRAFT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['no strokes', { strokes: [] }],
    ['an unknown itemId', { itemId: '11' }],
    [
      'a NaN coordinate',
      { strokes: [{ color: '#FFD21F', width: 80, points: [1, NaN] }] },
    ],
  ])('a draft with %s is not saved', async (description, changes) => {
    const isSaved = await paintings.savePainting({
      ...PAINTING_DRAFT,
      ...changes,
    });

    expect(isSaved).toBe(false);
    expect(dumpPaintingStorage(device)).toEqual({ values: {}, files: {} });
  });
});

describe('with three paintings', () => {
  beforeEach(() => launchWithPaintings(3));

  test('a deletion removes only that painting from the snapshot', async () => {
    const [newest, middle, oldest] = paintings.getSnapshot();

    expect(await paintings.deletePainting(middle.id)).toBe(true);
    expect(paintings.getSnapshot()).toEqual([newest, oldest]);
  });

  test('a deletion removes all that the save wrote', async () => {
    const previousStorage = dumpPaintingStorage(device);
    await paintings.savePainting(PAINTING_DRAFT);

    await paintings.deletePainting(paintings.getSnapshot()[0].id);

    expect(dumpPaintingStorage(device)).toEqual(previousStorage);
  });

  test('deleting an unknown id resolves to false', async () => {
    expect(await paintings.deletePainting(device.createId())).toBe(false);
  });

  test('deleting all paintings leaves no value and no file', async () => {
    expect(await paintings.deleteAllPaintings()).toBe(true);
    expect(dumpPaintingStorage(device)).toEqual({ values: {}, files: {} });
  });

  test('a save keeps the identity of the other snapshot elements', async () => {
    const [previousNewest] = paintings.getSnapshot();

    await paintings.savePainting(PAINTING_DRAFT);

    expect(paintings.getSnapshot()[1]).toBe(previousNewest);
  });
});

describe('with 100 paintings', () => {
  beforeEach(() => launchWithPaintings(100));

  test('the 101st painting replaces only the oldest', async () => {
    const previousPaintings = loadUserData(device).paintings;

    await paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'Z' });

    const [newest, ...others] = loadUserData(device).paintings;
    expect(newest.itemId).toBe('Z');
    expect(others).toEqual(previousPaintings.slice(0, 99));
  });

  test("eviction removes the oldest painting's content", async () => {
    const oldest = paintings.getSnapshot()[99];

    await paintings.savePainting(PAINTING_DRAFT);

    expect(paintings.readStrokes(oldest.id)).toBeNull();
    expect(await device.thumbnailFiles.list()).not.toContain(
      `${oldest.id}.png`,
    );
  });

  test('a launch reads the index and no strokes', () => {
    const getSpy = jest.spyOn(device.paintingStore, 'get');

    createRepositories(device);

    expect(getSpy.mock.calls).toEqual([[PAINTING_INDEX_KEY]]);
  });

  test('a save reads no stored value', async () => {
    const getSpy = jest.spyOn(device.paintingStore, 'get');

    await paintings.savePainting(PAINTING_DRAFT);

    expect(getSpy).not.toHaveBeenCalled();
  });
});
