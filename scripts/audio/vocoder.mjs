/**
 * A mixed-excitation vocoder built from SPTK commands. A frame lasts FRAME_MS
 * and is { spectrum, pitchHz, voicingCutoffHz }. Its excitation is a pulse
 * train below voicingCutoffHz and noise above it, so 0 means unvoiced.
 */
import fs from 'node:fs';
import path from 'node:path';
import {
  decodeFloats,
  formatOptions,
  runInTemporaryDirectory,
  runProgram,
} from './programs.mjs';
import {
  SAMPLE_RATE,
  applySoxEffects,
  fadeSignal,
  setRmsLevel,
} from './signal.mjs';
import { BIN_COUNT, BIN_HZ, FFT_SIZE } from './spectrum.mjs';

export const FRAME_MS = 5;
export const VOICED_CUTOFF_HZ = 5500;

const FRAME_SAMPLE_COUNT = (SAMPLE_RATE * FRAME_MS) / 1000;
const CEPSTRUM_ORDER = 255;
const FILTER_ORDER = 511;
const CROSSOVER_EXPONENT = 6;
const CROSSOVER_FLOOR_DB = -60;
const DC_CUTOFF_HZ = 70;
const NOISE_SEED = 1;
const MCEP_INPUT_FORMAT_DB = 1;

// excite puts pulses on whole samples, which is audible jitter at SAMPLE_RATE.
const PULSE_OVERSAMPLING = 8;
// Low enough that SoX does not clip the pulses while it downsamples them.
const OVERSAMPLED_PULSE_LEVEL_DB = -40;

export function runSptk(command, options, input, filePaths = []) {
  const sptkArguments = [command, ...formatOptions(options), ...filePaths];
  return decodeFloats(runProgram('sptk', sptkArguments, input).stdout);
}

export function isVoiced(frame) {
  return frame.voicingCutoffHz > 0;
}

function createPulseTrain(frames) {
  const pulseRate = SAMPLE_RATE * PULSE_OVERSAMPLING;
  const periods = Float32Array.from(frames, frame => pulseRate / frame.pitchHz);
  const frameLength = FRAME_SAMPLE_COUNT * PULSE_OVERSAMPLING;
  const pulses = runSptk('excite', { p: frameLength }, periods);
  const quietPulses = setRmsLevel(pulses, OVERSAMPLED_PULSE_LEVEL_DB);
  const effects = `rate ${SAMPLE_RATE} highpass ${DC_CUTOFF_HZ}`;
  const downsampled = applySoxEffects(quietPulses, effects, pulseRate);
  return setRmsLevel(downsampled, 0);
}

/** Returns the share of the power at frequencyHz that is periodic, 0 to 1. */
function getPeriodicShare({ voicingCutoffHz }, frequencyHz) {
  if (voicingCutoffHz === 0) {
    return 0;
  }
  return 1 / (1 + (frequencyHz / voicingCutoffHz) ** CROSSOVER_EXPONENT);
}

function getNoiseShare(frame, frequencyHz) {
  return 1 - getPeriodicShare(frame, frequencyHz);
}

/** Returns one minimum-phase impulse response per frame, concatenated. */
function createFilters(frames, getShare) {
  const spectra = new Float32Array(frames.length * BIN_COUNT);
  frames.forEach((frame, frameIndex) => {
    const spectrum = frame.spectrum.map((levelDb, bin) => {
      const shareDb = 10 * Math.log10(getShare(frame, bin * BIN_HZ));
      return levelDb + Math.max(shareDb, CROSSOVER_FLOOR_DB);
    });
    spectra.set(spectrum, frameIndex * BIN_COUNT);
  });
  // With no warping (a) and no iterations (j), mcep returns a plain cepstrum.
  const cepstra = runSptk(
    'mcep',
    { a: 0, j: 0, m: CEPSTRUM_ORDER, l: FFT_SIZE, q: MCEP_INPUT_FORMAT_DB },
    spectra,
  );
  return runSptk('c2ir', { m: CEPSTRUM_ORDER, M: FILTER_ORDER }, cepstra);
}

function applyFilters(excitation, filters) {
  return runInTemporaryDirectory(directory => {
    const filterPath = path.join(directory, 'filters');
    fs.writeFileSync(filterPath, filters);
    const options = { m: FILTER_ORDER, p: FRAME_SAMPLE_COUNT };
    return runSptk('zerodf', options, excitation, [filterPath]);
  });
}

/** Returns the signal of frames, at the RMS level levelDb before its fades. */
export function renderFrames(frames, { levelDb, fadeInMs, fadeOutMs }) {
  const pulses = createPulseTrain(frames);
  const noise = runSptk('nrand', { l: pulses.length, s: NOISE_SEED });
  const voiced = applyFilters(pulses, createFilters(frames, getPeriodicShare));
  const unvoiced = applyFilters(noise, createFilters(frames, getNoiseShare));
  const mixed = voiced.map((sample, index) => sample + unvoiced[index]);
  return fadeSignal(setRmsLevel(mixed, levelDb), { fadeInMs, fadeOutMs });
}
