/** Renders text as slow, clearly articulated speech. */
import { enhanceArticulation } from './articulation.mjs';
import { INTONATIONS, applyIntonation } from './intonation.mjs';
import { appendSilence, concatenateSignals, trimSilence } from './signal.mjs';
import { FRAME_MS, renderFrames } from './vocoder.mjs';
import {
  analyzeText,
  generateFrames,
  isSpoken,
  isStressedVowel,
  isVowel,
} from './voiceModel.mjs';

const SENTENCE_ENVELOPE = { levelDb: -22, fadeInMs: 15, fadeOutMs: 40 };
// An abrupt vowel onset resembles the release of a stop.
const VOWEL_ONSET_MS = 50;
const SENTENCE_PAUSE_SECONDS = 0.28;

const DURATION_SCALE = 1.15;
const STRESSED_VOWEL_SCALE = 1.32;
const LAX_VOWELS = ['ih', 'eh', 'ah', 'uh'];

// For the stressed vowel of the accented word.
const MINIMUM_VOWEL_MS = {
  lax: 160,
  polysyllable: 150,
  closedSyllable: 200,
  openSyllable: 340,
};

// For a monosyllable. Longer text uses POLYSYLLABLE_CONSONANT_SCALE times these.
const MINIMUM_CONSONANT_MS = {
  ch: 170,
  f: 170,
  g: 120,
  hh: 110,
  jh: 130,
  k: 150,
  l: 110,
  m: 120,
  n: 120,
  p: 140,
  s: 190,
  sh: 190,
  t: 140,
  th: 150,
  v: 120,
  z: 150,
};
const POLYSYLLABLE_CONSONANT_SCALE = 0.7;

function getMinimumVowelMs(vowel, spokenSegments) {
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
  const minimumMs = MINIMUM_CONSONANT_MS[phone] ?? 0;
  const isPolysyllable = spokenSegments.filter(isVowel).length > 1;
  return isPolysyllable ? minimumMs * POLYSYLLABLE_CONSONANT_SCALE : minimumMs;
}

function getDurationMs(segment, modelMs, { spokenSegments, accentWord }) {
  if (!isStressedVowel(segment)) {
    const minimumMs = getMinimumConsonantMs(segment, spokenSegments);
    return Math.max(modelMs * DURATION_SCALE, minimumMs);
  }
  // A long lax vowel is confused with the nearest tense vowel.
  const scale = LAX_VOWELS.includes(segment.phone) ? 1 : STRESSED_VOWEL_SCALE;
  const isAccented = segment.word === accentWord;
  const minimumMs = isAccented ? getMinimumVowelMs(segment, spokenSegments) : 0;
  return Math.max(modelMs * scale, minimumMs);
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

function getEnvelope([firstSegment]) {
  return isVowel(firstSegment)
    ? { ...SENTENCE_ENVELOPE, fadeInMs: VOWEL_ONSET_MS }
    : SENTENCE_ENVELOPE;
}

function renderSentence(sentence, intonation) {
  const markedWord = /\*(\w+)/.exec(sentence)?.[1];
  const isRising = sentence.endsWith('?') && !markedWord;
  // Festival would stress each half of a hyphenated word as a separate word.
  const segments = analyzeText(sentence.replaceAll(/[*-]/g, ''));
  const spokenSegments = segments.filter(isSpoken);
  const accentWord = markedWord ?? spokenSegments.at(-1).word;
  const modelFrames = generateFrames(segments, (segment, modelMs) =>
    getDurationMs(segment, modelMs, { spokenSegments, accentWord }),
  );
  const pitchedFrames = applyIntonation(
    trimPauses(modelFrames),
    isRising ? INTONATIONS.question : INTONATIONS[intonation],
    accentWord,
  );
  const frames = enhanceArticulation(pitchedFrames);
  return trimSilence(renderFrames(frames, getEnvelope(spokenSegments)));
}

/** intonation is a key of INTONATIONS. clips.mjs describes the text markup. */
export function renderSpeech({ text, intonation = 'statement' }) {
  const signals = text
    .split(/(?<=[.!?]) /)
    .map(sentence => renderSentence(sentence, intonation))
    .map(signal => appendSilence(signal, SENTENCE_PAUSE_SECONDS));
  return trimSilence(concatenateSignals(signals));
}
