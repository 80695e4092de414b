/** Renders a tune of tunes.mjs as a loop that starts and ends in silence. */
import { renderNotes } from './instruments.mjs';
import {
  applySoxEffects,
  fadeSignal,
  mixSignals,
  setRmsLevel,
} from './signal.mjs';

const MELODY = { velocity: 64, levelDb: -32 };
const ACCOMPANIMENT = { velocity: 48, levelDb: -39 };

// Softens the mallet attacks and adds a little room.
const TONE_EFFECTS = 'lowpass 5000 reverb 35';

// Players leave a short gap when they loop, so both ends must be silent.
const LEAD_IN_SECONDS = 0.05;
const FINAL_REST_SECONDS = 0.5;
const FADE_OUT_MS = 1000;

function getBeatSeconds(tune) {
  return 60 / tune.beatsPerMinute;
}

function getBarSeconds(tune) {
  return getBeatSeconds(tune) * tune.beatsPerBar;
}

function getChordNames(tune) {
  return tune.phrases.flatMap(phrase => phrase.chords.split(' '));
}

function createMelodyNotes(tune) {
  const tokens = tune.phrases.flatMap(phrase => phrase.melody.split(/[ |]+/));
  const notes = [];
  let startSeconds = 0;
  for (const token of tokens) {
    const [pitch, beatCount = 1] = token.split(':');
    const durationSeconds = Number(beatCount) * getBeatSeconds(tune);
    if (pitch !== '-') {
      notes.push({ pitch, startSeconds, durationSeconds });
    }
    startSeconds += durationSeconds;
  }
  return notes;
}

function createAccompanimentNotes(tune) {
  const pitches = getChordNames(tune).flatMap(chordName => {
    const voicing = tune.voicings[chordName].split(' ');
    return tune.arpeggio.map(noteIndex => voicing[noteIndex]);
  });
  const durationSeconds = getBarSeconds(tune) / tune.arpeggio.length;
  return pitches.map((pitch, index) => ({
    pitch,
    startSeconds: index * durationSeconds,
    durationSeconds,
  }));
}

function renderLayer(instrument, notes, { velocity, levelDb }) {
  const signal = renderNotes(
    instrument,
    notes.map(note => ({ ...note, velocity })),
  );
  return {
    signal: setRmsLevel(signal, levelDb),
    startSeconds: LEAD_IN_SECONDS,
  };
}

export function renderTune(tune) {
  const mixed = mixSignals([
    renderLayer(tune.instrument, createMelodyNotes(tune), MELODY),
    renderLayer(
      tune.accompanimentInstrument,
      createAccompanimentNotes(tune),
      ACCOMPANIMENT,
    ),
  ]);
  const tuneSeconds = getChordNames(tune).length * getBarSeconds(tune);
  return fadeSignal(applySoxEffects(mixed, TONE_EFFECTS), {
    durationSeconds: tuneSeconds + FINAL_REST_SECONDS,
    fadeOutMs: FADE_OUT_MS,
  });
}
