/**
 * Edits spectral envelopes. A spectrum is a Float32Array of BIN_COUNT levels in
 * dB, from 0 Hz to NYQUIST_HZ. A curve is an array of [x, y] in ascending x.
 */
import { SAMPLE_RATE } from './signal.mjs';

export const FFT_SIZE = 1024;
export const BIN_COUNT = FFT_SIZE / 2 + 1;
export const BIN_HZ = SAMPLE_RATE / FFT_SIZE;

const NYQUIST_HZ = SAMPLE_RATE / 2;

function interpolateValues(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Interpolates curve linearly at x, holding its end values outside it. */
export function evaluateCurve(curve, x) {
  const nextIndex = curve.findIndex(([pointX]) => pointX > x);
  if (nextIndex === 0 || nextIndex === -1) {
    return curve.at(nextIndex)[1];
  }
  const [startX, startY] = curve[nextIndex - 1];
  const [endX, endY] = curve[nextIndex];
  return interpolateValues(startY, endY, (x - startX) / (endX - startX));
}

export function blendSpectra(first, second, fraction) {
  return first.map((levelDb, bin) =>
    interpolateValues(levelDb, second[bin], fraction),
  );
}

export function amplifySpectrum(spectrum, gainDb) {
  return spectrum.map(levelDb => levelDb + gainDb);
}

/** equalizer is a curve of [frequencyHz, gainDb]. */
export function equalizeSpectrum(spectrum, equalizer) {
  return spectrum.map(
    (levelDb, bin) => levelDb + evaluateCurve(equalizer, bin * BIN_HZ),
  );
}

/** Warps the frequency axis. formantShifts is a curve of [fromHz, toHz]. */
export function shiftFormants(spectrum, formantShifts) {
  const sourceCurve = [
    [0, 0],
    ...formantShifts.map(([fromHz, toHz]) => [toHz, fromHz]),
    [NYQUIST_HZ, NYQUIST_HZ],
  ];
  return spectrum.map((_, bin) => {
    const sourceBin = evaluateCurve(sourceCurve, bin * BIN_HZ) / BIN_HZ;
    return interpolateValues(
      spectrum[Math.floor(sourceBin)],
      spectrum[Math.ceil(sourceBin)],
      sourceBin % 1,
    );
  });
}
