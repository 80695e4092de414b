import { runNodeScript } from './commands.mjs';

/** Throws if a native module is installed in more than one version or location. */
export function verifyAutolinking() {
  // The command exits with 0 even when it finds duplicates.
  const { duplicates } = JSON.parse(
    runNodeScript('expo/bin/autolinking', ['verify', '--json']),
  );
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name);
    throw new Error(`Duplicate native modules: ${names.join(', ')}`);
  }
}

/** Throws if React Native's codegen rejects the spec of a native module. */
export function runCodegen(outputDirectory) {
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own output is written into node_modules.
    '--forceOutputPath',
  ]);
}
