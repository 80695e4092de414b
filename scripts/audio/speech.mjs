/** Renders text as slow, clearly articulated speech. */
import { INTONATIONS, applyIntonation, smoothValues } from './intonation.mjs';
import { appendSilence, concatenateSignals, trimSilence } from './signal.mjs';
import {
  amplifySpectrum,
  blendSpectra,
  equalizeSpectrum,
  shiftFormants,
} from './spectrum.mjs';
import { FRAME_MS, renderFrames } from './vocoder.mjs';
import {
  analyzeText,
  generateFrames,
  isSpoken,
  isVowel,
} from './voiceModel.mjs';

/** Reduces the model's first harmonic, which masks its formants. */
export const BASS_CUT = [
  [200, -6],
  [450, -3],
  [800, 0],
];

const SENTENCE_ENVELOPE = { levelDb: -22, fadeInMs: 15, fadeOutMs: 40 };
const SENTENCE_PAUSE_SECONDS = 0.28;

const DURATION_SCALE = 1.15;
const STRESSED_VOWEL_SCALE = 1.32;
const LAX_VOWELS = ['ih', 'eh', 'ah', 'uh'];

// For the stressed vowel of a word that is spoken alone.
const MINIMUM_VOWEL_MS = {
  lax: 120,
  polysyllable: 150,
  closedSyllable: 200,
  openSyllable: 380,
};

// minimumMs applies in full to a monosyllable, and gainDb to unvoiced frames.
const WEAK_CONSONANTS = {
  ch: { minimumMs: 170, gainDb: 6 },
  f: { minimumMs: 170, gainDb: 10 },
  hh: { minimumMs: 110, gainDb: 6 },
  jh: { minimumMs: 130, gainDb: 3 },
  k: { minimumMs: 150, gainDb: 9 },
  l: { minimumMs: 110, gainDb: 0 },
  m: { minimumMs: 120, gainDb: 0 },
  n: { minimumMs: 120, gainDb: 0 },
  p: { minimumMs: 140, gainDb: 9 },
  s: { minimumMs: 190, gainDb: 7 },
  sh: { minimumMs: 190, gainDb: 7 },
  t: { minimumMs: 140, gainDb: 6 },
  th: { minimumMs: 150, gainDb: 10 },
  v: { minimumMs: 120, gainDb: 3 },
  z: { minimumMs: 150, gainDb: 4 },
};
const POLYSYLLABLE_CONSONANT_SCALE = 0.7;
const VOICED_GAIN_SCALE = 0.3;

// The model's /ih/ and /eh/ are too open, so their first formant is lowered.
const RAISED_VOWELS = ['ih', 'eh'];
const RAISED_VOWEL_SHIFTS = [
  [800, 690],
  [1700, 1700],
];
const RAISED_VOWEL_SMOOTHING_RADIUS = 3;

function getMinimumVowelMs(vowel, spokenSegments) {
  if (spokenSegments.some(segment => segment.word !== vowel.word)) {
    return 0;
  }
  if (LAX_VOWELS.includes(vowel.phone)) {
    return MINIMUM_VOWEL_MS.lax;
  }
  if (spokenSegments.filter(isVowel).length > 1) {
    return MINIMUM_VOWEL_MS.polysyllable;
  }
  return vowel === spokenSegments.at(-1)
    ? MINIMUM_VOWEL_MS.openSyllable
    : MINIMUM_VOWEL_MS.closedSyllable;
}

function getMinimumConsonantMs({ phone }, spokenSegments) {
  const minimumMs = WEAK_CONSONANTS[phone]?.minimumMs ?? 0;
  const isPolysyllable = spokenSegments.filter(isVowel).length > 1;
  return isPolysyllable ? minimumMs * POLYSYLLABLE_CONSONANT_SCALE : minimumMs;
}

function getDurationMs(segment, modelMs, spokenSegments) {
  if (isVowel(segment) && segment.isStressed) {
    // A lengthened lax vowel is confused with its tense neighbour.
    const scale = LAX_VOWELS.includes(segment.phone) ? 1 : STRESSED_VOWEL_SCALE;
    return Math.max(
      modelMs * scale,
      getMinimumVowelMs(segment, spokenSegments),
    );
  }
  return Math.max(
    modelMs * DURATION_SCALE,
    getMinimumConsonantMs(segment, spokenSegments),
  );
}

/** Keeps only as much of the pause at each end as its fade covers. */
function trimPauses(frames) {
  const { fadeInMs, fadeOutMs } = SENTENCE_ENVELOPE;
  const firstIndex = frames.findIndex(frame => isSpoken(frame.segment));
  const lastIndex = frames.findLastIndex(frame => isSpoken(frame.segment));
  return frames.slice(
    Math.max(0, firstIndex - fadeInMs / FRAME_MS),
    lastIndex + 1 + fadeOutMs / FRAME_MS,
  );
}

function getConsonantGainDb({ segment, voicingCutoffHz }) {
  const gainDb = WEAK_CONSONANTS[segment.phone]?.gainDb ?? 0;
  return voicingCutoffHz > 0 ? gainDb * VOICED_GAIN_SCALE : gainDb;
}

function enhanceArticulation(frames) {
  const raisedFractions = smoothValues(
    frames.map(frame => Number(RAISED_VOWELS.includes(frame.segment.phone))),
    RAISED_VOWEL_SMOOTHING_RADIUS,
  );
  return frames.map((frame, index) => {
    const raised = shiftFormants(frame.spectrum, RAISED_VOWEL_SHIFTS);
    const blended = blendSpectra(
      frame.spectrum,
      raised,
      raisedFractions[index],
    );
    const amplified = amplifySpectrum(blended, getConsonantGainDb(frame));
    return { ...frame, spectrum: equalizeSpectrum(amplified, BASS_CUT) };
  });
}

function renderSentence(sentence, defaultIntonation) {
  // Festival would split a hyphenated word into two stressed words.
  const segments = analyzeText(sentence.replaceAll(/[*-]/g, ''));
  const spokenSegments = segments.filter(isSpoken);
  const modelFrames = generateFrames(segments, (segment, modelMs) =>
    getDurationMs(segment, modelMs, spokenSegments),
  );
  const markedWord = /\*(\w+)/.exec(sentence)?.[1];
  const frames = applyIntonation(
    enhanceArticulation(trimPauses(modelFrames)),
    INTONATIONS[
      sentence.endsWith('?') && !markedWord ? 'question' : defaultIntonation
    ],
    markedWord ?? spokenSegments.at(-1).word,
  );
  return trimSilence(renderFrames(frames, SENTENCE_ENVELOPE));
}

/** intonation is a key of INTONATIONS. clips.mjs describes the text markup. */
export function renderSpeech({ text, intonation = 'statement' }) {
  const signals = text
    .split(/(?<=[.!?]) /)
    .map(sentence => renderSentence(sentence, intonation))
    .map(signal => appendSilence(signal, SENTENCE_PAUSE_SECONDS));
  return trimSilence(concatenateSignals(signals));
}
