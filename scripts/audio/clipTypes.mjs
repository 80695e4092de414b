/**
 * Constructors for the rows of clips.mjs. A clip is
 * { directory, loudnessLufs, render }, where render() returns its signal.
 */
import { renderChime } from './effects.mjs';
import { renderTune } from './music.mjs';
import { PHONIC_RECIPES } from './phonicRecipes.mjs';
import { renderPhonic } from './phonics.mjs';
import { appendSilence } from './signal.mjs';
import { renderSpeech } from './speech.mjs';

const SPEECH_LUFS = -19;
const EFFECT_LUFS = -20;
const MUSIC_LUFS = -23;

// The app chains voice clips, so this is the shortest pause between two.
const TRAILING_SILENCE_SECONDS = 0.08;

export function defineSpeech(text, intonation) {
  return {
    directory: 'voice',
    loudnessLufs: SPEECH_LUFS,
    render: () =>
      appendSilence(
        renderSpeech({ text, intonation }),
        TRAILING_SILENCE_SECONDS,
      ),
  };
}

/** Keeps the level of its recipe, because /f/ at SPEECH_LUFS is a loud hiss. */
export function definePhonic(sound) {
  return {
    directory: 'voice',
    loudnessLufs: null,
    render: () =>
      appendSilence(
        renderPhonic(PHONIC_RECIPES[sound]),
        TRAILING_SILENCE_SECONDS,
      ),
  };
}

export function defineEffect(render) {
  return { directory: 'effects', loudnessLufs: EFFECT_LUFS, render };
}

export function defineChime(instrument, pitches, durationSeconds) {
  return defineEffect(() =>
    renderChime({ instrument, pitches, durationSeconds }),
  );
}

export function defineMusic(tune) {
  return {
    directory: 'music',
    loudnessLufs: MUSIC_LUFS,
    render: () => renderTune(tune),
  };
}
