import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

/**
 * PNG files in one private directory. iOS changes the directory's path on
 * update, so callers persist fileName and never the result of getUri.
 *
 * @typedef {object} ThumbnailFiles
 * @property {(fileName: string, base64: string) => Promise<void>} write
 *   Rejects if the write fails, and leaves no partial file.
 * @property {(fileName: string) => Promise<void>} remove Ignores a missing file.
 * @property {() => Promise<string[]>} list Resolves to the file names.
 * @property {(fileName: string) => string} getUri Returns a URI for Image.
 */

export const THUMBNAIL_DIRECTORY = `${DocumentDirectoryPath}/thumbnails`;

const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

// unlink is recursive, so a fileName of '' or '..' would delete a directory.
function getValidatedPath(fileName) {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`Invalid thumbnail fileName "${fileName}"`);
  }
  return `${THUMBNAIL_DIRECTORY}/${fileName}`;
}

async function remove(fileName) {
  const filePath = getValidatedPath(fileName);
  if (await exists(filePath)) {
    await unlink(filePath);
  }
}

async function write(fileName, base64) {
  const filePath = getValidatedPath(fileName);
  await mkdir(THUMBNAIL_DIRECTORY);
  try {
    await writeFile(filePath, base64, 'base64');
  } catch (error) {
    // Android keeps the bytes that were written before the disk filled.
    await remove(fileName);
    throw error;
  }
}

async function list() {
  await mkdir(THUMBNAIL_DIRECTORY);
  return readdir(THUMBNAIL_DIRECTORY);
}

function getUri(fileName) {
  return `file://${THUMBNAIL_DIRECTORY}/${fileName}`;
}

/** @returns {ThumbnailFiles} */
export function createThumbnailFiles() {
  return { write, remove, list, getUri };
}
