import { createThumbnailFiles } from '../../../src/adapters/thumbnailFiles';
import { disk, resetDisk } from '../helpers/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../helpers/fakeFileSystem'),
);

const BASE64 = Buffer.from('pixels').toString('base64');
const INVALID_FILE_NAMES = ['', '.', '..', '../mmkv', 'a/../../mmkv'];

const thumbnailFiles = createThumbnailFiles();

beforeEach(resetDisk);

test('write stores the decoded bytes under the document directory', async () => {
  await thumbnailFiles.write('a.png', BASE64);

  const content = disk.files.get('/container/Documents/thumbnails/a.png');
  expect(content.toString()).toBe('pixels');
});

test('write rejects when the disk is full', async () => {
  disk.isFull = true;

  await expect(thumbnailFiles.write('a.png', BASE64)).rejects.toThrow(
    'No space left',
  );
});

test('a failed write leaves no partial file', async () => {
  disk.isFull = true;

  await Promise.allSettled([thumbnailFiles.write('a.png', BASE64)]);

  expect(await thumbnailFiles.list()).toEqual([]);
});

test('list is empty on a fresh install', async () => {
  expect(await thumbnailFiles.list()).toEqual([]);
});

test('remove deletes only the named file', async () => {
  await thumbnailFiles.write('a.png', BASE64);
  await thumbnailFiles.write('b.png', BASE64);

  await thumbnailFiles.remove('a.png');

  expect(await thumbnailFiles.list()).toEqual(['b.png']);
});

test('remove ignores a missing file', async () => {
  await expect(thumbnailFiles.remove('a.png')).resolves.toBeUndefined();
});

test.each(INVALID_FILE_NAMES)(
  'write rejects the file name "%s"',
  async fileName => {
    await expect(thumbnailFiles.write(fileName, BASE64)).rejects.toThrow(
      'Invalid thumbnail fileName',
    );
  },
);

test.each(INVALID_FILE_NAMES)(
  'remove rejects the file name "%s"',
  async fileName => {
    await expect(thumbnailFiles.remove(fileName)).rejects.toThrow(
      'Invalid thumbnail fileName',
    );
  },
);

test('getUri resolves a file name against the current container path', () => {
  expect(thumbnailFiles.getUri('a.png')).toBe(
    'file:///container/Documents/thumbnails/a.png',
  );
});
