import fs from 'node:fs';
import path from 'node:path';
import { AUDIO_FILES } from '../../src/content/audioFiles';
import * as clipNameGroups from '../../src/content/clipNames';
import { ITEMS } from '../../src/content/items';

const AUDIO_DIRECTORY = path.join(__dirname, '../../assets/audio');
const SIZE_LIMIT_BYTES = 4_000_000;

function listAudioFilePaths() {
  return fs
    .readdirSync(AUDIO_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(entry.parentPath, entry.name));
}

function listRequestedClipNames() {
  const itemClipNames = ITEMS.flatMap(item => [
    item.nameAudio,
    item.soundAudio,
    item.wordAudio,
    item.phraseAudio,
  ]).filter(clipName => clipName !== null);
  const otherClipNames = Object.values(clipNameGroups).flatMap(Object.values);
  return [...new Set([...itemClipNames, ...otherClipNames])];
}

/** Mirrors how an Android release build names the raw resource of an asset. */
function getAndroidResourceName(filePath) {
  const { dir, name } = path.parse(path.relative(AUDIO_DIRECTORY, filePath));
  return [...dir.split(path.sep), name]
    .join('_')
    .toLowerCase()
    .replace(/[^a-z0-9_]/g, '');
}

describe('audio files', () => {
  test('every clip that the app can request has a file', () => {
    const missingNames = listRequestedClipNames().filter(
      clipName => AUDIO_FILES[clipName] === undefined,
    );

    expect(missingNames).toEqual([]);
  });

  test('no file is unused', () => {
    const fileNames = listAudioFilePaths().map(
      filePath => path.parse(filePath).name,
    );

    expect(fileNames.sort()).toEqual(listRequestedClipNames().sort());
  });

  test('file names stay unique as Android resources', () => {
    const resourceNames = listAudioFilePaths().map(getAndroidResourceName);

    const duplicateNames = resourceNames.filter(
      (name, index) => resourceNames.indexOf(name) !== index,
    );

    expect(duplicateNames).toEqual([]);
  });

  test('all audio totals under 4 MB', () => {
    const totalBytes = listAudioFilePaths().reduce(
      (sum, filePath) => sum + fs.statSync(filePath).size,
      0,
    );

    expect(totalBytes).toBeLessThan(SIZE_LIMIT_BYTES);
  });
});
