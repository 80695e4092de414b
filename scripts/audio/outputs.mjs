/** Writes the generator's files, and never overwrites a replaced clip. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { CLIPS } from './clips.mjs';
import { writeMp3 } from './encoder.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MANIFEST_PATH = path.join(PROJECT_DIRECTORY, 'src/content/audioFiles.js');
// Maps each clip name to the SHA-256 of the file that the generator last wrote.
const CHECKSUMS_PATH = path.join(import.meta.dirname, 'checksums.json');

function getRelativePath(clipName) {
  return `assets/audio/${CLIPS[clipName].directory}/${clipName}.mp3`;
}

function getFilePath(clipName) {
  return path.join(PROJECT_DIRECTORY, getRelativePath(clipName));
}

function computeChecksum(filePath) {
  return createHash('sha256').update(fs.readFileSync(filePath)).digest('hex');
}

function readChecksums() {
  return JSON.parse(fs.readFileSync(CHECKSUMS_PATH, 'utf8'));
}

/** Returns true if the clip has a file that the generator did not write. */
export function isReplaced(clipName) {
  const filePath = getFilePath(clipName);
  return (
    fs.existsSync(filePath) &&
    computeChecksum(filePath) !== readChecksums()[clipName]
  );
}

export function writeClip(clipName) {
  const { render, loudnessLufs } = CLIPS[clipName];
  const filePath = getFilePath(clipName);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  writeMp3(filePath, render(), loudnessLufs);

  const checksums = readChecksums();
  checksums[clipName] = computeChecksum(filePath);
  fs.writeFileSync(CHECKSUMS_PATH, `${JSON.stringify(checksums, null, 2)}\n`);
}

export function writeManifest() {
  const entries = Object.keys(CLIPS).map(
    name => `  ${name}: require('../../${getRelativePath(name)}'),`,
  );
  const lines = [
    '// Generated from scripts/audio/clips.mjs by `npm run generate:audio`.',
    'export const AUDIO_FILES = {',
    ...entries,
    '};',
  ];
  fs.writeFileSync(MANIFEST_PATH, `${lines.join('\n')}\n`);
}
