/** Builds and checks the Hermes release bundles. Needs no Android or iOS SDK. */
import { rmSync, statSync } from 'node:fs';
import {
  assertAudioIsBundled,
  assertNoDevelopmentModules,
} from './bundleContents.mjs';
import { runHermesCompiler, runNodeScript } from './commands.mjs';
import { runCodegen, verifyAutolinking } from './nativeModules.mjs';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MEGABYTE = 1_000_000;

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const scriptPath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertAudioIsBundled(platform, outputDirectory);
  assertNoDevelopmentModules(platform, sourceMapPath);

  runHermesCompiler([
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);
  return bytecodePath;
}

verifyAutolinking();
console.log('Autolinking: no duplicate native modules');

runCodegen('build/codegen');
console.log('Codegen: wrote build/codegen');

for (const platform of PLATFORMS) {
  const bytecodePath = buildBundle(platform);
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
}
