import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const AUDIO_DIRECTORY = 'assets/audio';

// Source maps hold paths from the project root, with a leading separator.
const DEVELOPMENT_MODULE_PATTERN = /^[\\/](benchmarks|dev|scripts|test)[\\/]/;

function listAudioPaths() {
  return readdirSync(AUDIO_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(entry.parentPath, entry.name));
}

function getBundledAssetPath(platform, sourcePath) {
  if (platform === 'android') {
    return path.join('raw', sourcePath.replaceAll(path.sep, '_'));
  }
  return path.join('assets', sourcePath);
}

function assertEmpty(filePaths, message) {
  if (filePaths.length > 0) {
    throw new Error([message, ...filePaths].join('\n  '));
  }
}

/** Throws unless outputDirectory contains every file of AUDIO_DIRECTORY. */
export function assertAudioIsBundled(platform, outputDirectory) {
  const missingPaths = listAudioPaths().filter(sourcePath => {
    const bundledPath = getBundledAssetPath(platform, sourcePath);
    return !existsSync(path.join(outputDirectory, bundledPath));
  });
  assertEmpty(missingPaths, `The ${platform} bundle lacks audio files:`);
}

export function assertNoDevelopmentModules(platform, sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertEmpty(
    sources.filter(source => DEVELOPMENT_MODULE_PATTERN.test(source)),
    `The ${platform} bundle contains development modules:`,
  );
}
