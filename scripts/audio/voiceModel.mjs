/**
 * Turns text into segments with Festival, and segments into frames with
 * hts_engine. A segment is one phone: { phone, word, isStressed, label }.
 */
import fs from 'node:fs';
import path from 'node:path';
import { PRONUNCIATIONS } from './lexicon.mjs';
import {
  HTS_VOICE_PATH,
  decodeFloats,
  formatOptions,
  runInTemporaryDirectory,
  runProgram,
} from './programs.mjs';
import { BIN_COUNT, FFT_SIZE } from './spectrum.mjs';
import { FRAME_MS, VOICED_CUTOFF_HZ, runSptk } from './vocoder.mjs';

// Fixed by the header of the voice file.
const MEL_CEPSTRUM_ORDER = 44;
const MEL_WARPING_ALPHA = 0.45;

const LABEL_TICKS_PER_MS = 10000;
const USE_LABEL_TIMES_FLAG = '-vp';

// hts_engine scales each utterance to the spectral variance of a sentence,
// which distorts a lone word. This text is appended and then discarded.
const CONTEXT_TEXT =
  'She said the children should choose five big yellow books for us.';

function formatLexiconEntry([word, pronunciation]) {
  const syllables = pronunciation.split(' . ').map(syllable => {
    const stress = syllable.startsWith("'") ? 1 : 0;
    return `((${syllable.replace("'", '')}) ${stress})`;
  });
  return `(lex.add.entry '("${word}" nil (${syllables.join(' ')})))`;
}

/** Returns the segments of text, with the pause at each end. */
export function analyzeText(text, pronunciations = PRONUNCIATIONS) {
  const script = `
    (voice_cmu_us_slt_arctic_hts)
    (Parameter.set 'Synth_Method (lambda (utterance) utterance))
    ${Object.entries(pronunciations).map(formatLexiconEntry).join('\n')}
    (mapcar
      (lambda (segment)
        (format t "%s %s %s %s"
          (item.name segment)
          (item.feat segment "R:SylStructure.parent.parent.name")
          (item.feat segment "R:SylStructure.parent.stress")
          (hts_feats_output_string segment)))
      (utt.relation.items (SynthText ${JSON.stringify(text)}) 'Segment))`;
  const { stdout, stderr } = runProgram('festival', ['--pipe'], script);
  // Festival exits with status 0 after a script error.
  if (stdout.length === 0) {
    throw new Error(`festival returned no segments for "${text}": ${stderr}`);
  }
  return splitRows(stdout).map(([phone, word, stress, ...labelFields]) => ({
    phone,
    word,
    isStressed: stress === '1',
    label: labelFields.at(-1),
  }));
}

function splitRows(buffer) {
  const lines = buffer.toString().trim().split('\n');
  return lines.map(line => line.trim().split(/\s+/));
}

function runEngine(labelLines, flags = []) {
  return runInTemporaryDirectory(directory => {
    const labelPath = path.join(directory, 'labels');
    const options = {
      m: HTS_VOICE_PATH,
      od: path.join(directory, 'timings'),
      om: path.join(directory, 'cepstra'),
      of: path.join(directory, 'pitches'),
    };
    fs.writeFileSync(labelPath, `${labelLines.join('\n')}\n`);
    runProgram('hts_engine', [...formatOptions(options), ...flags, labelPath]);
    return {
      timings: splitRows(fs.readFileSync(options.od)).map(([start, end]) => ({
        startMs: Number(start) / LABEL_TICKS_PER_MS,
        endMs: Number(end) / LABEL_TICKS_PER_MS,
      })),
      melCepstra: decodeFloats(fs.readFileSync(options.om)),
      logPitches: decodeFloats(fs.readFileSync(options.of)),
    };
  });
}

function createTimedLabels(segments, getDurationMs) {
  const { timings } = runEngine(segments.map(segment => segment.label));
  let endTick = 0;
  return segments.map((segment, index) => {
    const modelMs = timings[index].endMs - timings[index].startMs;
    const frameCount = Math.round(getDurationMs(segment, modelMs) / FRAME_MS);
    const startTick = endTick;
    endTick += frameCount * FRAME_MS * LABEL_TICKS_PER_MS;
    return `${startTick} ${endTick} ${segment.label}`;
  });
}

function createFrames({ melCepstra, logPitches }, frameCount) {
  const spectra = runSptk(
    'mgc2sp',
    { a: MEL_WARPING_ALPHA, m: MEL_CEPSTRUM_ORDER, l: FFT_SIZE },
    melCepstra.subarray(0, frameCount * (MEL_CEPSTRUM_ORDER + 1)),
  );
  // hts_engine marks an unvoiced frame with a negative log pitch.
  return Array.from(logPitches.subarray(0, frameCount), (logPitch, index) => ({
    spectrum: spectra.subarray(index * BIN_COUNT, (index + 1) * BIN_COUNT),
    pitchHz: Math.exp(logPitch),
    voicingCutoffHz: logPitch > 0 ? VOICED_CUTOFF_HZ : 0,
  }));
}

/**
 * Returns vocoder frames, each with its `segment`.
 * getDurationMs(segment, modelMs) can replace the model's phone durations.
 */
export function generateFrames(segments, getDurationMs = (_, ms) => ms) {
  const labelLines = [
    ...createTimedLabels(segments, getDurationMs),
    ...analyzeText(CONTEXT_TEXT).map(segment => segment.label),
  ];
  const output = runEngine(labelLines, [USE_LABEL_TIMES_FLAG]);
  const frameCount = output.timings[segments.length - 1].endMs / FRAME_MS;
  const frames = createFrames(output, frameCount);
  return segments.flatMap((segment, index) => {
    const { startMs, endMs } = output.timings[index];
    return frames
      .slice(startMs / FRAME_MS, endMs / FRAME_MS)
      .map(frame => ({ ...frame, segment }));
  });
}

export function isVowel({ phone }) {
  return /^[aeiou]/.test(phone);
}

export function isStressedVowel(segment) {
  return segment.isStressed && isVowel(segment);
}

export function isSpoken({ phone }) {
  return phone !== 'pau';
}
