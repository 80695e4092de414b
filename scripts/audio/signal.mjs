/** Operations on signals. A signal is a mono Float32Array at SAMPLE_RATE. */
import { decodeFloats, formatOptions, runProgram } from './programs.mjs';

export const SAMPLE_RATE = 32000;

const SILENCE_THRESHOLD_DB = -48;

function convertDbToGain(levelDb) {
  return 10 ** (levelDb / 20);
}

function getSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

function scaleSignal(signal, gain) {
  return signal.map(sample => sample * gain);
}

function getPeak(signal) {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Scales signal so that its RMS level is levelDb relative to full scale. */
export function setRmsLevel(signal, levelDb) {
  const energy = signal.reduce((sum, sample) => sum + sample ** 2, 0);
  const rms = Math.sqrt(energy / signal.length);
  return scaleSignal(signal, convertDbToGain(levelDb) / rms);
}

/** Sums layers of { signal, startSeconds }. */
export function mixSignals(layers) {
  const offsets = layers.map(layer => getSampleCount(layer.startSeconds ?? 0));
  const ends = layers.map(
    ({ signal }, index) => offsets[index] + signal.length,
  );
  const output = new Float32Array(Math.max(...ends));
  layers.forEach(({ signal }, layerIndex) => {
    signal.forEach((sample, index) => {
      output[offsets[layerIndex] + index] += sample;
    });
  });
  return output;
}

export function concatenateSignals(signals) {
  return Float32Array.from(signals.flatMap(signal => Array.from(signal)));
}

export function appendSilence(signal, seconds) {
  const silence = new Float32Array(getSampleCount(seconds));
  return concatenateSignals([signal, silence]);
}

/** Removes both ends that are under SILENCE_THRESHOLD_DB relative to the peak. */
export function trimSilence(signal) {
  const threshold = getPeak(signal) * convertDbToGain(SILENCE_THRESHOLD_DB);
  const isAudible = sample => Math.abs(sample) > threshold;
  return signal.slice(
    signal.findIndex(isAudible),
    signal.findLastIndex(isAudible) + 1,
  );
}

/** Applies a SoX effect chain, such as 'lowpass 4000'. SoX clips at ±1. */
export function applySoxEffects(signal, effects, inputRate = SAMPLE_RATE) {
  const soxArguments = [
    '-R', // Repeatable mode: the same input gives the same output.
    ...formatOptions({ t: 'f32', c: 1, r: inputRate }),
    '-',
    ...formatOptions({ t: 'f32', c: 1, r: SAMPLE_RATE }),
    '-',
    ...effects.split(' '),
  ];
  return decodeFloats(runProgram('sox', soxArguments, signal).stdout);
}

/** Fades both ends of signal, after cutting it to durationSeconds if given. */
export function fadeSignal(signal, options) {
  const {
    fadeInMs = 0,
    fadeOutMs,
    durationSeconds = signal.length / SAMPLE_RATE,
  } = options;
  const times = [fadeInMs / 1000, durationSeconds, fadeOutMs / 1000];
  return applySoxEffects(signal, `fade t ${times.join(' ')}`);
}
