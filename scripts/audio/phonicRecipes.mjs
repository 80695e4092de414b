/**
 * A recipe is { carrier, slices, envelope }. carrier is one syllable in
 * Festival's phones. Each slice stretches `range`, two fractions of the
 * carrier's `phone`, to durationMs. It can also set gainDb, equalizer,
 * formantShifts and voicingCutoffHz (see spectrum.mjs and vocoder.mjs).
 */
import {
  ASPIRATION_EQUALIZER,
  FRICATIVE_CUTOFF_HZ,
  RUMBLE_CUT,
} from './articulation.mjs';
import { VOICED_CUTOFF_HZ } from './vocoder.mjs';

export const VOICED = { voicingCutoffHz: VOICED_CUTOFF_HZ };
export const UNVOICED = { voicingCutoffHz: 0, equalizer: RUMBLE_CUT };
const ASPIRATED = { voicingCutoffHz: 0, equalizer: ASPIRATION_EQUALIZER };
const VOICED_FRICATIVE = { voicingCutoffHz: FRICATIVE_CUTOFF_HZ };

// The model's nasals are nearly all first harmonic, which a phone cannot play.
const NASAL = {
  levelDb: -21,
  equalizer: [
    [250, -16],
    [800, 0],
  ],
};

// Just enough vowel to carry the formant transition of the consonant.
const RELEASE = { phone: 'ah', range: [0, 0.3], durationMs: 70, ...VOICED };

function createVowel(carrier, phone, formantShifts) {
  const slice = { phone, range: [0.2, 0.55], durationMs: 220, ...VOICED };
  return {
    carrier,
    slices: [{ ...slice, formantShifts }],
    envelope: { levelDb: -17, fadeInMs: 25, fadeOutMs: 70 },
  };
}

function createContinuant(carrier, phone, { levelDb, ...overrides }) {
  const slice = { phone, range: [0.4, 0.65], durationMs: 450, ...VOICED };
  return {
    carrier,
    slices: [{ ...slice, ...overrides }],
    envelope: { levelDb, fadeInMs: 50, fadeOutMs: 100 },
  };
}

function createVoicedStop(phone, { durationMs }) {
  return {
    carrier: `${phone} ah n`,
    slices: [{ phone, range: [0.3, 1], durationMs }, RELEASE],
    envelope: { levelDb: -18, fadeInMs: 5, fadeOutMs: 40 },
  };
}

function createVoicelessStop(phone, { aspirationGainDb }) {
  return {
    carrier: `${phone} ah d`,
    slices: [
      { phone, range: [0.3, 1], durationMs: 90, ...UNVOICED },
      { ...RELEASE, ...ASPIRATED, gainDb: aspirationGainDb },
    ],
    envelope: { levelDb: -27, fadeInMs: 5, fadeOutMs: 70 },
  };
}

function createGlide(phone) {
  return {
    carrier: `${phone} ah n`,
    slices: [{ phone, range: [0.4, 1], durationMs: 220, ...VOICED }, RELEASE],
    envelope: { levelDb: -19, fadeInMs: 30, fadeOutMs: 60 },
  };
}

// Formant shifts move the model's F1 towards that of a typical female speaker.
export const PHONIC_RECIPES = {
  a: createVowel('hh ae d', 'ae'),
  e: createVowel('d eh d', 'eh', [
    [780, 650],
    [2060, 2060],
  ]),
  i: createVowel('d ih d', 'ih', [
    [530, 430],
    [2090, 2090],
  ]),
  o: createVowel('hh aa t', 'aa'),
  u: createVowel('b ah b', 'ah'),

  b: createVoicedStop('b', { durationMs: 60 }),
  d: createVoicedStop('d', { durationMs: 60 }),
  g: createVoicedStop('g', { durationMs: 60 }),
  j: createVoicedStop('jh', { durationMs: 100 }),
  k: createVoicelessStop('k', { aspirationGainDb: -28 }),
  p: createVoicelessStop('p', { aspirationGainDb: -20 }),
  t: createVoicelessStop('t', { aspirationGainDb: -24 }),
  w: createGlide('w'),
  y: createGlide('y'),

  f: createContinuant('f ah n', 'f', { ...UNVOICED, levelDb: -30 }),
  s: createContinuant('s ah n', 's', { ...UNVOICED, levelDb: -26 }),
  h: createContinuant('hh ah t', 'hh', {
    ...UNVOICED,
    levelDb: -28,
    durationMs: 260,
  }),
  // The model's /v/ has almost no frication, so this adds voicing to its /f/.
  v: createContinuant('f ah n', 'f', {
    ...VOICED_FRICATIVE,
    levelDb: -26,
    equalizer: [
      [250, 28],
      [900, 0],
      [4000, 6],
    ],
  }),
  z: createContinuant('ah z ah', 'z', {
    ...VOICED_FRICATIVE,
    levelDb: -24,
    equalizer: [
      [250, -9],
      [900, 0],
    ],
  }),
  l: createContinuant('l uw', 'l', {
    levelDb: -20,
    formantShifts: [
      [490, 420],
      [1200, 1200],
    ],
    equalizer: [
      [200, -3],
      [450, 0],
      [800, -5],
      [2500, 0],
    ],
  }),
  r: createContinuant('r ah t', 'r', { levelDb: -19 }),
  m: createContinuant('ah m ah', 'm', NASAL),
  n: createContinuant('ah n ah', 'n', NASAL),

  kw: {
    carrier: 'k w ah d',
    slices: [
      { phone: 'k', range: [0.3, 1], durationMs: 100, gainDb: 12, ...UNVOICED },
      { phone: 'w', range: [0, 1], durationMs: 100 },
      RELEASE,
    ],
    envelope: { levelDb: -20, fadeInMs: 5, fadeOutMs: 70 },
  },
  ks: {
    carrier: 'b aa k s',
    slices: [
      { phone: 'k', range: [0.4, 1], durationMs: 60, gainDb: 6, ...UNVOICED },
      { phone: 's', range: [0.25, 0.6], durationMs: 260, ...UNVOICED },
    ],
    envelope: { levelDb: -27, fadeInMs: 5, fadeOutMs: 90 },
  },
};
