/**
 * A device is the argument of createRepositories, built from fakes. Calling
 * createRepositories again with the same device is a relaunch.
 */
import { randomUUID } from 'node:crypto';
import { createRepositories } from '../../src/services/storage/createRepositories';
import { createFakeStore } from '../fakes/fakeStore';
import { createFakeThumbnailFiles } from '../fakes/fakeThumbnailFiles';

export const TIMESTAMP = '2027-02-01T10:00:00.000Z';

/** A valid argument of savePainting. */
export const PAINTING_DRAFT = {
  itemId: 'S',
  strokes: [{ color: '#FFD21F', width: 80, points: [200, 300, 400, 500] }],
  thumbnailBase64: 'iVBORw0KGgo=',
};

function createJsonStore(values) {
  const pairs = Object.entries(values).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return createFakeStore(Object.fromEntries(pairs));
}

/** `contents` has the shape of test/fixtures/storageVersion1.json. */
export function createDevice(contents = {}) {
  return {
    settingsStore: createJsonStore(contents.settingsStore ?? {}),
    paintingStore: createJsonStore(contents.paintingStore ?? {}),
    thumbnailFiles: createFakeThumbnailFiles(contents.thumbnailFiles),
    createId: randomUUID,
    getTimestamp: jest.fn(() => TIMESTAMP),
  };
}

export async function createDeviceWithPaintings(paintingCount) {
  const device = createDevice();
  const { paintings } = createRepositories(device);
  for (let index = 0; index < paintingCount; index += 1) {
    await paintings.savePainting(PAINTING_DRAFT);
  }
  return device;
}

/** Relaunches and returns all that loads, with each painting's strokes. */
export function loadUserData(device) {
  const { settings, progress, paintings } = createRepositories(device);
  return {
    settings: settings.getSnapshot(),
    entries: progress.getSnapshot().entries,
    matchStars: progress.getSnapshot().matchStars,
    paintings: paintings.getSnapshot().map(painting => ({
      ...painting,
      strokes: paintings.readStrokes(painting.id),
    })),
  };
}

/** Returns the raw painting values and files, orphans included. */
export function dumpPaintingStorage({ paintingStore, thumbnailFiles }) {
  return {
    values: paintingStore.getValues(),
    files: thumbnailFiles.getFiles(),
  };
}
