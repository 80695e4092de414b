/** Renders an isolated speech sound from slices of a carrier syllable. */
import { BASS_CUT } from './articulation.mjs';
import { transposePitch } from './intonation.mjs';
import { trimSilence } from './signal.mjs';
import {
  amplifySpectrum,
  blendSpectra,
  equalizeSpectrum,
  evaluateCurve,
  shiftFormants,
} from './spectrum.mjs';
import { FRAME_MS, renderFrames } from './vocoder.mjs';
import { analyzeText, generateFrames } from './voiceModel.mjs';

const DEFAULT_PITCH_HZ = 210;

// [fraction of the duration, semitones]. A constant pitch makes a buzz.
const PITCH_CONTOUR = [
  [0, 1],
  [0.25, 2],
  [1, -2],
];

function resampleFrames(frames, [startFraction, endFraction], durationMs) {
  const frameCount = durationMs / FRAME_MS;
  const fractionCurve = [
    [0, startFraction],
    [frameCount - 1, endFraction],
  ];
  return Array.from({ length: frameCount }, (_, index) => {
    const position = evaluateCurve(fractionCurve, index) * (frames.length - 1);
    const previous = frames[Math.floor(position)];
    const next = frames[Math.ceil(position)];
    const spectrum = blendSpectra(
      previous.spectrum,
      next.spectrum,
      position % 1,
    );
    return { ...previous, spectrum };
  });
}

function createSliceFrames(slice, carrierFrames) {
  const { gainDb = 0, equalizer = BASS_CUT, formantShifts = [] } = slice;
  const phoneFrames = carrierFrames.filter(
    frame => frame.segment.phone === slice.phone,
  );
  const frames = resampleFrames(phoneFrames, slice.range, slice.durationMs);
  return frames.map(frame => {
    const shifted = shiftFormants(frame.spectrum, formantShifts);
    return {
      spectrum: amplifySpectrum(equalizeSpectrum(shifted, equalizer), gainDb),
      voicingCutoffHz: slice.voicingCutoffHz ?? frame.voicingCutoffHz,
    };
  });
}

/** phonicRecipes.mjs describes the fields of recipe. */
export function renderPhonic(recipe) {
  const { carrier, slices, envelope, pitchHz = DEFAULT_PITCH_HZ } = recipe;
  const segments = analyzeText('carrier.', { carrier: `'${carrier}` });
  const carrierFrames = generateFrames(segments);
  const frames = slices.flatMap(slice =>
    createSliceFrames(slice, carrierFrames),
  );
  const pitchedFrames = frames.map((frame, index) => {
    const semitones = evaluateCurve(PITCH_CONTOUR, index / frames.length);
    return { ...frame, pitchHz: transposePitch(pitchHz, semitones) };
  });
  return trimSilence(renderFrames(pitchedFrames, envelope));
}
