import { getStarTotal } from '../../src/domain/starTotal';
import { createRepositories } from '../../src/services/storage/createRepositories';
import {
  createDevice,
  createDeviceWithPaintings,
  loadUserData,
  PAINTING_DRAFT,
} from '../helpers/storageDevice';

describe('with settingsStore full', () => {
  let device;
  let settings;
  let progress;
  let paintings;

  beforeEach(() => {
    device = createDevice();
    ({ settings, progress, paintings } = createRepositories(device));
    device.settingsStore.setWriteFailure(true);
  });

  test('stars are counted in memory', () => {
    progress.awardStar('L', 'trace');
    progress.recordMatch('D');

    expect(getStarTotal(progress.getSnapshot())).toBe(2);
  });

  test('settings change in memory', () => {
    settings.updateSettings({ musicOn: false });

    expect(settings.getSnapshot().musicOn).toBe(false);
  });

  test('the next successful settings write stores the unsaved stars', () => {
    progress.awardStar('L', 'trace');
    progress.recordMatch('D');
    device.settingsStore.setWriteFailure(false);

    settings.updateSettings({ musicOn: false });

    expect(getStarTotal(loadUserData(device))).toBe(2);
  });

  test('the next successful progress write stores the unsaved settings', () => {
    settings.updateSettings({ musicOn: false });
    device.settingsStore.setWriteFailure(false);

    progress.recordOpenedCard('A');

    expect(loadUserData(device).settings.musicOn).toBe(false);
  });

  test('the next successful painting write stores the unsaved stars', async () => {
    progress.recordMatch('D');
    device.settingsStore.setWriteFailure(false);

    await paintings.savePainting(PAINTING_DRAFT);

    expect(loadUserData(device).matchStars).toBe(1);
  });

  test('an unsaved value survives a failed retry', async () => {
    progress.recordMatch('D');
    await paintings.savePainting(PAINTING_DRAFT);
    device.settingsStore.setWriteFailure(false);

    settings.updateSettings({ musicOn: false });

    expect(loadUserData(device).matchStars).toBe(1);
  });

  test('an unsaved value never overwrites a later value', () => {
    progress.awardStar('L', 'trace');
    progress.recordMatch('D');
    device.settingsStore.setWriteFailure(false);

    progress.resetProgress();
    settings.updateSettings({ musicOn: false });

    expect(getStarTotal(loadUserData(device))).toBe(0);
  });
});

describe('with paintingStore and the disk full', () => {
  let device;
  let paintings;

  function setStorageFull(isFull) {
    device.paintingStore.setWriteFailure(isFull);
    device.thumbnailFiles.setWriteFailure(isFull);
  }

  /** Makes storage writable once `adapter.remove` has been called. */
  function freeSpaceOnRemoval(adapter) {
    const removeOriginal = adapter.remove;
    adapter.remove = name => {
      setStorageFull(false);
      device.paintingStore.setRemoveFailure(false);
      return removeOriginal(name);
    };
  }

  beforeEach(async () => {
    device = await createDeviceWithPaintings(2);
    paintings = createRepositories(device).paintings;
    setStorageFull(true);
  });

  test('a failed save succeeds once there is space', async () => {
    expect(await paintings.savePainting(PAINTING_DRAFT)).toBe(false);

    setStorageFull(false);

    expect(await paintings.savePainting(PAINTING_DRAFT)).toBe(true);
  });

  test('a deletion stores the index in the space of the strokes', async () => {
    const [newest, oldest] = paintings.getSnapshot();
    freeSpaceOnRemoval(device.paintingStore);

    await paintings.deletePainting(newest.id);

    expect(loadUserData(device).paintings).toMatchObject([oldest]);
  });

  test('a deletion works if the store needs the space of the thumbnail', async () => {
    const [newest, oldest] = paintings.getSnapshot();
    device.paintingStore.setRemoveFailure(true);
    freeSpaceOnRemoval(device.thumbnailFiles);

    await paintings.deletePainting(newest.id);

    expect(loadUserData(device).paintings).toMatchObject([oldest]);
  });

  test('a deletion succeeds even if the index cannot be stored', async () => {
    const [newest, oldest] = paintings.getSnapshot();

    expect(await paintings.deletePainting(newest.id)).toBe(true);
    expect(paintings.getSnapshot()).toEqual([oldest]);
  });

  test('the next index write drops the entry of a deleted painting', async () => {
    const [newest, oldest] = paintings.getSnapshot();
    await paintings.deletePainting(newest.id);
    setStorageFull(false);

    await paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'Z' });

    expect(loadUserData(device).paintings).toMatchObject([
      { itemId: 'Z' },
      oldest,
    ]);
  });

  test('deleting all paintings needs no space', async () => {
    expect(await paintings.deleteAllPaintings()).toBe(true);
    expect(device.paintingStore.getValues()).toEqual({});
  });

  test('a deletion fails if the store also rejects removals', async () => {
    const previousSnapshot = paintings.getSnapshot();
    device.paintingStore.setRemoveFailure(true);

    expect(await paintings.deletePainting(previousSnapshot[0].id)).toBe(false);
    expect(paintings.getSnapshot()).toBe(previousSnapshot);
  });

  test('deleting all paintings fails if the store also rejects removals', async () => {
    device.paintingStore.setRemoveFailure(true);

    expect(await paintings.deleteAllPaintings()).toBe(false);
    expect(paintings.getSnapshot()).toHaveLength(2);
  });
});
