/** Corrects the phones that the voice model articulates weakly. */
import {
  amplifySpectrum,
  equalizeSpectrum,
  shiftFormants,
} from './spectrum.mjs';
import { FRAME_MS, VOICED_CUTOFF_HZ, isVoiced } from './vocoder.mjs';
import { isStressedVowel, isVowel } from './voiceModel.mjs';

/** Reduces the model's first harmonic, which masks its formants. */
export const BASS_CUT = [
  [200, -6],
  [450, -3],
  [800, 0],
];

/** Removes the rumble that noise makes in the band of the first harmonic. */
export const RUMBLE_CUT = [
  [150, -35],
  [600, 0],
];

const CONSONANT_GAINS_DB = {
  b: 7,
  ch: 6,
  f: 10,
  hh: 6,
  jh: 3,
  k: 9,
  p: 9,
  s: 7,
  sh: 7,
  t: 6,
  th: 10,
  v: 3,
  z: 4,
};
// A voiced frame gets this fraction of its consonant's gain.
const VOICED_GAIN_SCALE = 0.3;

const VOICED_FRICATIVES = ['dh', 'jh', 'v', 'z'];
/** A voiced fricative is periodic below this frequency and noise above it. */
export const FRICATIVE_CUTOFF_HZ = 1200;

// [fromHz, toHz] for the vowels that the model makes too open.
const FIRST_FORMANT_SHIFTS = {
  ao: [780, 680],
  eh: [780, 670],
  ih: [530, 455],
  iy: [470, 320],
};
const UNSHIFTED_FROM_HZ = 1600;

// Added before a stressed vowel. The model starts voicing so soon after these
// bursts that they approach /g/ and /b/.
const ASPIRATION_MS = { k: 30, p: 60 };
/** Turns a vowel's spectrum into aspiration, which has no first formant. */
export const ASPIRATION_EQUALIZER = [
  [200, -45],
  [800, -20],
  [1500, -4],
];

function correctVoicing(frame) {
  // The model starts a vowel with noise, which resembles the burst of a stop.
  if (isVowel(frame.segment)) {
    return { ...frame, voicingCutoffHz: VOICED_CUTOFF_HZ };
  }
  if (VOICED_FRICATIVES.includes(frame.segment.phone)) {
    return { ...frame, voicingCutoffHz: FRICATIVE_CUTOFF_HZ };
  }
  return frame;
}

function lowerFirstFormant(frame) {
  const shift = FIRST_FORMANT_SHIFTS[frame.segment.phone];
  if (!shift) {
    return frame;
  }
  const formantShifts = [shift, [UNSHIFTED_FROM_HZ, UNSHIFTED_FROM_HZ]];
  return { ...frame, spectrum: shiftFormants(frame.spectrum, formantShifts) };
}

function getAspirationMs(previousSegment, segment) {
  if (previousSegment?.word !== segment.word || !isStressedVowel(segment)) {
    return 0;
  }
  return ASPIRATION_MS[previousSegment.phone] ?? 0;
}

function insertAspiration(frames) {
  return frames.flatMap((frame, index) => {
    const aspirationMs = getAspirationMs(
      frames[index - 1]?.segment,
      frame.segment,
    );
    if (aspirationMs === 0) {
      return [frame];
    }
    const aspirationFrames = Array(aspirationMs / FRAME_MS).fill({
      ...frame,
      spectrum: equalizeSpectrum(frame.spectrum, ASPIRATION_EQUALIZER),
      voicingCutoffHz: 0,
    });
    return [...aspirationFrames, frame];
  });
}

function balanceFrame(frame) {
  const gainDb = CONSONANT_GAINS_DB[frame.segment.phone] ?? 0;
  const gainScale = isVoiced(frame) ? VOICED_GAIN_SCALE : 1;
  const equalizer = isVoiced(frame) ? BASS_CUT : RUMBLE_CUT;
  const amplified = amplifySpectrum(frame.spectrum, gainDb * gainScale);
  return { ...frame, spectrum: equalizeSpectrum(amplified, equalizer) };
}

export function enhanceArticulation(frames) {
  const balancedFrames = frames
    .map(lowerFirstFormant)
    .map(correctVoicing)
    .map(balanceFrame);
  return insertAspiration(balancedFrames);
}
