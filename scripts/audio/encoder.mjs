/** Sets the loudness of a signal and encodes it as MP3 with FFmpeg. */
import { formatOptions, runProgram } from './programs.mjs';
import { SAMPLE_RATE } from './signal.mjs';

const BIT_RATE = '64k';
const MAXIMUM_TRUE_PEAK_DB = -2;
// EBU R 128 measures in 400 ms blocks, so a shorter clip is padded first.
const MINIMUM_MEASURED_SECONDS = 0.5;

const INPUT_ARGUMENTS = formatOptions({
  f: 'f32le',
  ar: SAMPLE_RATE,
  ac: 1,
  i: '-',
});

function measureLevels(signal) {
  const filter = `apad=whole_dur=${MINIMUM_MEASURED_SECONDS},ebur128=peak=true`;
  const { stderr } = runProgram(
    'ffmpeg',
    [...INPUT_ARGUMENTS, ...formatOptions({ af: filter, f: 'null' }), '-'],
    signal,
  );
  const summary = stderr.toString().split('Summary:').at(-1);
  return {
    loudnessLufs: Number(/I:\s+(\S+)/.exec(summary)[1]),
    truePeakDb: Number(/Peak:\s+(\S+)/.exec(summary)[1]),
  };
}

/**
 * Applies the constant gain that reaches targetLufs, or less if the true peak
 * would pass MAXIMUM_TRUE_PEAK_DB. A null targetLufs keeps the signal's level.
 */
export function writeMp3(filePath, signal, targetLufs) {
  const { loudnessLufs, truePeakDb } = measureLevels(signal);
  const gainDb = Math.min(
    targetLufs === null ? 0 : targetLufs - loudnessLufs,
    MAXIMUM_TRUE_PEAK_DB - truePeakDb,
  );
  const outputArguments = formatOptions({
    af: `volume=${gainDb}dB`,
    'b:a': BIT_RATE,
    // These omit the FFmpeg version from the file.
    fflags: '+bitexact',
    'flags:a': '+bitexact',
  });
  runProgram(
    'ffmpeg',
    ['-y', ...INPUT_ARGUMENTS, ...outputArguments, filePath],
    signal,
  );
}
