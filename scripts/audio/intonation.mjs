/** Gives the voice model's flat pitch the range of child-directed speech. */
import { evaluateCurve } from './spectrum.mjs';
import { FRAME_MS, isVoiced } from './vocoder.mjs';
import { isStressedVowel } from './voiceModel.mjs';

/**
 * Apart from medianHz, values are semitones added to the model's pitch: at the
 * start of a long sentence, before the accent, on the accent and at the end.
 */
export const INTONATIONS = {
  statement: { medianHz: 215, start: 2, preAccent: 0, accent: 7, end: 0 },
  excited: { medianHz: 245, start: 2, preAccent: 0, accent: 9, end: 0 },
  question: { medianHz: 225, start: 2, preAccent: 2, accent: 0, end: 9 },
  // The raised end cancels the model's final fall, so another clip can follow.
  continuing: { medianHz: 225, start: 0, preAccent: 0, accent: 4, end: 6 },
};

const ACCENT_RISE_FRAME_COUNT = 300 / FRAME_MS;
const ACCENT_POSITION_IN_VOWEL = 0.3;
const SEMITONES_PER_OCTAVE = 12;
const SMOOTHING_RADIUS = 6;

export function transposePitch(pitchHz, semitones) {
  return pitchHz * 2 ** (semitones / SEMITONES_PER_OCTAVE);
}

function computeMovingAverage(values) {
  return values.map((_, index) => {
    const startIndex = Math.max(0, index - SMOOTHING_RADIUS);
    const span = values.slice(startIndex, index + SMOOTHING_RADIUS + 1);
    return span.reduce((sum, value) => sum + value) / span.length;
  });
}

function getMedian(values) {
  const sorted = values.toSorted((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)];
}

function findAccentIndex(frames, accentWord) {
  const startIndex = frames.findIndex(
    ({ segment }) => segment.word === accentWord && isStressedVowel(segment),
  );
  if (startIndex === -1) {
    throw new Error(`accentWord "${accentWord}" has no stressed vowel`);
  }
  const vowel = frames[startIndex].segment;
  const frameCount = frames.filter(frame => frame.segment === vowel).length;
  return startIndex + frameCount * ACCENT_POSITION_IN_VOWEL;
}

function createContour(frames, intonation, accentWord) {
  const accentIndex = findAccentIndex(frames, accentWord);
  const riseIndex = accentIndex - ACCENT_RISE_FRAME_COUNT;
  return [
    [riseIndex - ACCENT_RISE_FRAME_COUNT, intonation.start],
    [riseIndex, intonation.preAccent],
    [accentIndex, intonation.accent],
    [frames.findLastIndex(isVoiced), intonation.end],
  ];
}

/** Sets pitchHz on every frame, with the pitch accent on accentWord. */
export function applyIntonation(frames, intonation, accentWord) {
  const contour = createContour(frames, intonation, accentWord);
  const modelCurve = frames.flatMap((frame, index) =>
    isVoiced(frame) ? [[index, frame.pitchHz]] : [],
  );
  const accentedPitches = frames.map((_, index) =>
    transposePitch(
      evaluateCurve(modelCurve, index),
      evaluateCurve(contour, index),
    ),
  );
  const pitches = computeMovingAverage(accentedPitches);
  const voicedPitches = pitches.filter((_, index) => isVoiced(frames[index]));
  const scale = intonation.medianHz / getMedian(voicedPitches);
  return frames.map((frame, index) => ({
    ...frame,
    pitchHz: pitches[index] * scale,
  }));
}
