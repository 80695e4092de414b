/** Plays notes on General MIDI instruments with FluidSynth. */
import fs from 'node:fs';
import path from 'node:path';
import { writeMidi } from 'midi-file';
import {
  SOUND_FONT_PATH,
  decodeFloats,
  formatOptions,
  runInTemporaryDirectory,
  runProgram,
} from './programs.mjs';
import { SAMPLE_RATE } from './signal.mjs';

// Zero-based General MIDI program numbers.
const PROGRAM_NUMBERS = {
  celesta: 8,
  musicBox: 10,
  marimba: 12,
  xylophone: 13,
  kalimba: 108,
  applause: 126,
};

const PITCH_CLASSES = [
  'C',
  'C#',
  'D',
  'Eb',
  'E',
  'F',
  'F#',
  'G',
  'Ab',
  'A',
  'Bb',
  'B',
];

const TICKS_PER_BEAT = 500;
// A MIDI file without a tempo event plays two beats per second.
const TICKS_PER_SECOND = 2 * TICKS_PER_BEAT;
const DECAY_SECONDS = 3;
const SYNTH_GAIN = 0.5;

/** Converts scientific pitch notation to a MIDI note number: 'C4' is 60. */
function parsePitch(pitch) {
  const semitone = PITCH_CLASSES.indexOf(pitch.slice(0, -1));
  if (semitone === -1) {
    throw new Error(`Unknown pitch "${pitch}"`);
  }
  const octave = Number(pitch.at(-1));
  return (octave + 1) * PITCH_CLASSES.length + semitone;
}

function createNoteEvents({ pitch, startSeconds, durationSeconds, velocity }) {
  const note = { channel: 0, noteNumber: parsePitch(pitch), velocity };
  const startTick = Math.round(startSeconds * TICKS_PER_SECOND);
  const endTick = Math.round(
    (startSeconds + durationSeconds) * TICKS_PER_SECOND,
  );
  return [
    { ...note, type: 'noteOn', tick: startTick },
    // One tick early, so that it cannot end the next note of the same pitch.
    { ...note, type: 'noteOff', tick: endTick - 1 },
  ];
}

function createMidiFile(programNumber, notes) {
  const events = notes
    .flatMap(createNoteEvents)
    .sort((first, second) => first.tick - second.tick);
  const track = [
    { type: 'programChange', channel: 0, programNumber, deltaTime: 0 },
    ...events.map((event, index) => ({
      ...event,
      deltaTime: event.tick - (events[index - 1]?.tick ?? 0),
    })),
    { type: 'endOfTrack', deltaTime: DECAY_SECONDS * TICKS_PER_SECOND },
  ];
  const header = { format: 0, ticksPerBeat: TICKS_PER_BEAT };
  return Buffer.from(writeMidi({ header, tracks: [track] }));
}

function downmixStereo(samples) {
  return Float32Array.from(
    { length: samples.length / 2 },
    (_, index) => (samples[2 * index] + samples[2 * index + 1]) / 2,
  );
}

/** A note is { pitch, startSeconds, durationSeconds, velocity }. */
export function renderNotes(instrument, notes) {
  return runInTemporaryDirectory(directory => {
    const midiPath = path.join(directory, 'notes.mid');
    const outputPath = path.join(directory, 'notes.raw');
    fs.writeFileSync(
      midiPath,
      createMidiFile(PROGRAM_NUMBERS[instrument], notes),
    );
    runProgram('fluidsynth', [
      '--no-midi-in',
      '--no-shell',
      ...formatOptions({ g: SYNTH_GAIN, r: SAMPLE_RATE }),
      ...formatOptions({ T: 'raw', O: 'float', F: outputPath }),
      SOUND_FONT_PATH,
      midiPath,
    ]);
    return downmixStereo(decodeFloats(fs.readFileSync(outputPath)));
  });
}
