/** Runs the external programs that do the synthesis and signal processing. */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const HTS_VOICE_PATH =
  process.env.HTS_VOICE_PATH ??
  '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice';
export const SOUND_FONT_PATH =
  process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';

// Each program name or data file path, with the Debian package that has it.
const PACKAGES_BY_DEPENDENCY = {
  festival: 'festival',
  ffmpeg: 'ffmpeg',
  fluidsynth: 'fluidsynth',
  hts_engine: 'htsengine',
  sox: 'sox',
  sptk: 'sptk',
  [HTS_VOICE_PATH]: 'festvox-us-slt-hts',
  [SOUND_FONT_PATH]: 'fluid-soundfont-gm',
};

function isInstalled(dependency) {
  return process.env.PATH.split(path.delimiter).some(directory =>
    fs.existsSync(path.resolve(directory, dependency)),
  );
}

/** Throws an error that names every missing program and data file. */
export function assertDependenciesInstalled() {
  const lines = Object.entries(PACKAGES_BY_DEPENDENCY)
    .filter(([dependency]) => !isInstalled(dependency))
    .map(([dependency, name]) => `  ${dependency} (Debian package ${name})`);
  if (lines.length > 0) {
    throw new Error(`Missing dependencies:\n${lines.join('\n')}`);
  }
}

/** Returns { stdout, stderr } as Buffers. input is a string or typed array. */
export function runProgram(program, programArguments, input) {
  const result = spawnSync(program, programArguments.map(String), {
    input,
    maxBuffer: Infinity,
  });
  if (result.status !== 0) {
    throw new Error(`${program} failed: ${result.stderr ?? result.error}`);
  }
  return result;
}

/** Converts { m: 44 } to ['-m', 44]. */
export function formatOptions(options) {
  return Object.entries(options).flatMap(([key, value]) => [`-${key}`, value]);
}

export function decodeFloats(buffer) {
  // The copy gives the 4-byte alignment that Float32Array requires.
  return new Float32Array(Uint8Array.from(buffer).buffer);
}

/** Returns callback(directory) and then deletes the directory. */
export function runInTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'alphapea-audio-'));
  try {
    return callback(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
