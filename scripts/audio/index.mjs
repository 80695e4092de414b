/**
 * Usage: npm run generate:audio [-- CLIP_NAME...]
 * Writes the named clips, or all of them, and src/content/audioFiles.js.
 */
import { CLIPS } from './clips.mjs';
import { isReplaced, writeClip, writeManifest } from './outputs.mjs';
import { assertDependenciesInstalled } from './programs.mjs';

function selectClipNames(requestedNames) {
  const unknownNames = requestedNames.filter(
    name => !Object.hasOwn(CLIPS, name),
  );
  if (unknownNames.length > 0) {
    throw new Error(`Not in clips.mjs: ${unknownNames.join(', ')}`);
  }
  return requestedNames.length > 0 ? requestedNames : Object.keys(CLIPS);
}

const clipNames = selectClipNames(process.argv.slice(2));
assertDependenciesInstalled();

for (const clipName of clipNames) {
  if (isReplaced(clipName)) {
    console.warn(
      `Kept ${clipName}: the file was replaced. Delete it to regenerate it.`,
    );
  } else {
    console.log(`Generating ${clipName}`);
    writeClip(clipName);
  }
}
writeManifest();
