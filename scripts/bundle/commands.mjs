import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const OPTIONS = {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

/** Runs a package's script and returns its stdout. Throws on a non-zero exit code. */
export function runNodeScript(moduleName, scriptArguments) {
  const scriptPath = require.resolve(moduleName);
  return execFileSync(
    process.execPath,
    [scriptPath, ...scriptArguments],
    OPTIONS,
  );
}

export function runHermesCompiler(compilerArguments) {
  const compilerPath = require.resolve(HERMESC_PATHS[process.platform]);
  execFileSync(compilerPath, compilerArguments, OPTIONS);
}
