/** Renders the sound effects. */
import { renderNotes } from './instruments.mjs';
import { UNVOICED, VOICED } from './phonicRecipes.mjs';
import { renderPhonic } from './phonics.mjs';
import {
  applySoxEffects,
  concatenateSignals,
  fadeSignal,
  mixSignals,
  setRmsLevel,
  trimSilence,
} from './signal.mjs';
import { renderSpeech } from './speech.mjs';

const CHIME_STEP_SECONDS = 0.08;
const CHIME_FADE_FRACTION = 0.5;
const CHIME_VELOCITY = 72;

// A speed above 1 raises pitch and formants together, as in a child's voice.
const CROWD_VOICES = [
  { text: 'Yay!', speed: 1.2, startSeconds: 0 },
  { text: 'Yay!', speed: 1.1, startSeconds: 0.05 },
  { text: 'Hooray!', speed: 1.26, startSeconds: 0.09 },
  { text: 'Yay!', speed: 1.16, startSeconds: 0.2 },
  { text: 'Hooray!', speed: 1.12, startSeconds: 0.31 },
  { text: 'Yay!', speed: 1.28, startSeconds: 0.44 },
  { text: 'Hooray!', speed: 1.22, startSeconds: 0.62 },
  { text: 'Yay!', speed: 1.14, startSeconds: 0.85 },
  { text: 'Hooray!', speed: 1.18, startSeconds: 0.97 },
  { text: 'Yay!', speed: 1.24, startSeconds: 1.16 },
];
// Sets the crowd behind the spoken cheer that the app plays over it.
const CROWD_EFFECTS = 'gain -6 pad 0 1 lowpass 3500 reverb 60';
const CROWD_LEVEL_DB = -28;
const APPLAUSE_LEVEL_DB = -32;
const APPLAUSE_NOTE = {
  pitch: 'C4',
  startSeconds: 0,
  durationSeconds: 4,
  velocity: 120,
};
// The applause instrument swells slowly, so its start is skipped.
const APPLAUSE_EFFECTS = 'trim 1.5 2.5 fade t 0.08';
const CELEBRATION_LENGTH = { durationSeconds: 2.1, fadeOutMs: 700 };

const GIGGLE_PITCHES_HZ = [390, 430, 390, 350];
const GIGGLE_SPEED = 1.25;
const GIGGLE_SYLLABLE = {
  carrier: 'hh iy',
  slices: [
    { phone: 'hh', range: [0.4, 1], durationMs: 70, ...UNVOICED },
    { phone: 'iy', range: [0, 0.4], durationMs: 110, ...VOICED },
  ],
  envelope: { levelDb: -22, fadeInMs: 30, fadeOutMs: 60 },
};

/** Plays the space-separated pitches in quick succession. */
export function renderChime({ instrument, pitches, durationSeconds }) {
  const notes = pitches.split(' ').map((pitch, index) => ({
    pitch,
    startSeconds: index * CHIME_STEP_SECONDS,
    durationSeconds,
    velocity: CHIME_VELOCITY,
  }));
  return fadeSignal(trimSilence(renderNotes(instrument, notes)), {
    durationSeconds,
    fadeOutMs: durationSeconds * 1000 * CHIME_FADE_FRACTION,
  });
}

function renderCrowd() {
  const layers = CROWD_VOICES.map(({ text, speed, startSeconds }) => {
    const speech = renderSpeech({ text, intonation: 'excited' });
    return { signal: applySoxEffects(speech, `speed ${speed}`), startSeconds };
  });
  return applySoxEffects(mixSignals(layers), CROWD_EFFECTS);
}

function renderApplause() {
  const signal = renderNotes('applause', [APPLAUSE_NOTE]);
  return applySoxEffects(signal, APPLAUSE_EFFECTS);
}

export function renderCelebration() {
  const mixed = mixSignals([
    { signal: setRmsLevel(renderCrowd(), CROWD_LEVEL_DB) },
    { signal: setRmsLevel(renderApplause(), APPLAUSE_LEVEL_DB) },
  ]);
  return fadeSignal(mixed, CELEBRATION_LENGTH);
}

export function renderGiggle() {
  const syllables = GIGGLE_PITCHES_HZ.map(pitchHz =>
    renderPhonic({ ...GIGGLE_SYLLABLE, pitchHz }),
  );
  return applySoxEffects(
    concatenateSignals(syllables),
    `speed ${GIGGLE_SPEED}`,
  );
}
