import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createRepositories } from '../../src/services/storage/createRepositories';
import {
  createDeviceWithPaintings,
  dumpPaintingStorage,
  loadUserData,
  PAINTING_DRAFT,
} from '../helpers/storageDevice';

let device;
let paintings;
let existingPainting;

beforeEach(async () => {
  device = await createDeviceWithPaintings(1);
  paintings = createRepositories(device).paintings;
  [existingPainting] = paintings.getSnapshot();

  // A file write settles after every store call, as it does on a phone.
  const writeFile = device.thumbnailFiles.write;
  device.thumbnailFiles.write = async (fileName, base64) => {
    await writeFile(fileName, base64);
    await waitForNextTask();
  };
});

test('overlapping saves are all indexed, in call order', async () => {
  await Promise.all([
    paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'A' }),
    paintings.savePainting({
      ...PAINTING_DRAFT,
      itemId: 'B',
      thumbnailBase64: null,
    }),
  ]);

  expect(loadUserData(device).paintings).toMatchObject([
    { itemId: 'B' },
    { itemId: 'A' },
    existingPainting,
  ]);
});

test('a save does not restore a painting deleted while it ran', async () => {
  await Promise.all([
    paintings.savePainting({ ...PAINTING_DRAFT, itemId: 'A' }),
    paintings.deletePainting(existingPainting.id),
  ]);

  expect(loadUserData(device).paintings).toMatchObject([{ itemId: 'A' }]);
});

test('deleting all paintings includes a save in progress', async () => {
  await Promise.all([
    paintings.savePainting(PAINTING_DRAFT),
    paintings.deleteAllPaintings(),
  ]);

  expect(dumpPaintingStorage(device)).toEqual({ values: {}, files: {} });
});

test('deleting all paintings keeps the thumbnail of a later save', async () => {
  await Promise.all([
    paintings.deleteAllPaintings(),
    paintings.savePainting(PAINTING_DRAFT),
  ]);

  const [{ id }] = paintings.getSnapshot();
  expect(await device.thumbnailFiles.list()).toEqual([`${id}.png`]);
});

test('a call with no draft does not block the next call', async () => {
  const results = await Promise.all([
    paintings.savePainting(),
    paintings.savePainting(PAINTING_DRAFT),
  ]);

  expect(results).toEqual([false, true]);
});
