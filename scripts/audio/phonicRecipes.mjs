/**
 * A recipe is { carrier, slices, envelope }. carrier is one syllable in
 * Festival's phones. Each slice stretches `range`, two fractions of the
 * carrier's `phone`, to durationMs. It can also set gainDb, equalizer,
 * formantShifts and voicingCutoffHz.
 */
import { VOICED_CUTOFF_HZ } from './vocoder.mjs';

export const VOICED = { voicingCutoffHz: VOICED_CUTOFF_HZ };
export const UNVOICED = {
  voicingCutoffHz: 0,
  equalizer: [
    [150, -35],
    [600, 0],
  ],
};

function createVowel(carrier, phone, options) {
  return {
    carrier,
    slices: [
      { phone, range: [0.2, 0.55], durationMs: 220, ...VOICED, ...options },
    ],
    envelope: { levelDb: -18, fadeInMs: 15, fadeOutMs: 70 },
  };
}

function createContinuant(carrier, phone, { levelDb, ...options }) {
  return {
    carrier,
    slices: [
      { phone, range: [0.4, 0.65], durationMs: 450, ...VOICED, ...options },
    ],
    envelope: { levelDb, fadeInMs: 50, fadeOutMs: 100 },
  };
}

function createVoicedOnset(phone, durationMs) {
  return {
    carrier: `${phone} ah n`,
    slices: [
      { phone, range: [0.3, 1], durationMs },
      { phone: 'ah', range: [0, 0.3], durationMs: 70, ...VOICED },
    ],
    envelope: { levelDb: -20, fadeInMs: 5, fadeOutMs: 40 },
  };
}

function createVoicelessStop(phone) {
  return {
    carrier: `${phone} ah d`,
    slices: [{ phone, range: [0.3, 1], durationMs: 130, ...UNVOICED }],
    envelope: { levelDb: -27, fadeInMs: 5, fadeOutMs: 50 },
  };
}

export const PHONIC_RECIPES = {
  a: createVowel('hh ae d', 'ae'),
  e: createVowel('d eh d', 'eh'),
  i: createVowel('d ih d', 'ih'),
  o: createVowel('hh aa t', 'aa'),
  u: createVowel('b ah b', 'ah'),
  b: createVoicedOnset('b', 60),
  d: createVoicedOnset('d', 60),
  g: createVoicedOnset('g', 60),
  j: createVoicedOnset('jh', 100),
  w: createVoicedOnset('w', 200),
  y: createVoicedOnset('y', 200),
  k: createVoicelessStop('k'),
  p: createVoicelessStop('p'),
  t: createVoicelessStop('t'),
  f: createContinuant('f ah n', 'f', { levelDb: -32, ...UNVOICED }),
  s: createContinuant('s ah n', 's', { levelDb: -26, ...UNVOICED }),
  h: createContinuant('hh ah t', 'hh', {
    levelDb: -30,
    durationMs: 260,
    ...UNVOICED,
  }),
  v: createContinuant('ah v ah', 'v', { levelDb: -24, voicingCutoffHz: 1200 }),
  z: createContinuant('ah z ah', 'z', { levelDb: -23, voicingCutoffHz: 1200 }),
  l: createContinuant('l ah t', 'l', { levelDb: -19 }),
  r: createContinuant('r ah t', 'r', { levelDb: -19 }),
  m: createContinuant('ah m ah', 'm', { levelDb: -21 }),
  n: createContinuant('ah n ah', 'n', { levelDb: -21 }),
  kw: {
    carrier: 'k w ah d',
    slices: [
      { phone: 'k', range: [0.3, 1], durationMs: 100, gainDb: 12, ...UNVOICED },
      { phone: 'w', range: [0, 1], durationMs: 100 },
      { phone: 'ah', range: [0, 0.3], durationMs: 50, ...VOICED },
    ],
    envelope: { levelDb: -21, fadeInMs: 5, fadeOutMs: 60 },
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
