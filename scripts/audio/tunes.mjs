/**
 * Three public-domain melodies. A melody note is `pitch` or `pitch:beats`, and
 * `-` is a rest. `chords` has one name per bar. In each bar the accompaniment
 * plays the notes of the chord's voicing at the indexes in `arpeggio`.
 */

const TWINKLE_VERSE = {
  melody: 'C5 C5 | G5 G5 | A5 A5 | G5:2 | F5 F5 | E5 E5 | D5 D5 | C5:2',
  chords: 'C C F C F C G C',
};
const TWINKLE_BRIDGE = {
  melody: 'G5 G5 | F5 F5 | E5 E5 | D5:2 | G5 G5 | F5 F5 | E5 E5 | D5:2',
  chords: 'C F C G C F C G',
};
const TWINKLE_PHRASES = [TWINKLE_VERSE, TWINKLE_BRIDGE, TWINKLE_VERSE];

export const TWINKLE_TWINKLE = {
  instrument: 'musicBox',
  accompanimentInstrument: 'musicBox',
  beatsPerMinute: 88,
  beatsPerBar: 2,
  arpeggio: [0, 2, 1, 2],
  voicings: { C: 'C4 E4 G4', F: 'C4 F4 A4', G: 'B3 D4 G4' },
  phrases: [...TWINKLE_PHRASES, ...TWINKLE_PHRASES],
};

const LIGHTLY_ROW_REFRAIN = {
  melody: 'D6 B5 B5:2 | C6 A5 A5:2 | G5 B5 D6 D6 | G5:4',
  chords: 'G D G G',
};

export const LIGHTLY_ROW = {
  instrument: 'xylophone',
  accompanimentInstrument: 'marimba',
  beatsPerMinute: 84,
  beatsPerBar: 4,
  arpeggio: [0, 2, 1, 2, 0, 2, 1, 2],
  voicings: { G: 'G4 B4 D5', D: 'F#4 A4 D5' },
  phrases: [
    {
      melody: 'D6 B5 B5:2 | C6 A5 A5:2 | G5 A5 B5 C6 | D6 D6 D6:2',
      chords: 'G D G G',
    },
    LIGHTLY_ROW_REFRAIN,
    {
      melody: 'A5 A5 A5 A5 | A5 B5 C6:2 | B5 B5 B5 B5 | B5 C6 D6:2',
      chords: 'D D G G',
    },
    LIGHTLY_ROW_REFRAIN,
  ],
};

export const BRAHMS_LULLABY = {
  instrument: 'kalimba',
  accompanimentInstrument: 'kalimba',
  beatsPerMinute: 66,
  beatsPerBar: 3,
  arpeggio: [0, 1, 2],
  voicings: { F: 'F4 A4 C5', C: 'G4 Bb4 E5', Bb: 'F4 Bb4 D5' },
  phrases: [
    {
      melody: '-:2 A5:0.5 A5:0.5 | C6:1.5 A5:0.5 A5 | C6:2 A5:0.5 C6:0.5',
      chords: 'F F F',
    },
    {
      melody: 'F6 E6:1.5 D6:0.5 | D6 C6 G5:0.5 A5:0.5 | Bb5 G5 G5:0.5 A5:0.5',
      chords: 'F C C',
    },
    {
      melody: 'Bb5:2 G5:0.5 Bb5:0.5 | E6:0.5 D6:0.5 C6 E6 | F6:2 F5:0.5 F5:0.5',
      chords: 'C C F',
    },
    {
      melody: 'F6:2 D6:0.5 Bb5:0.5 | C6:2 A5:0.5 F5:0.5 | Bb5 C6 D6',
      chords: 'Bb F C',
    },
    {
      melody: 'C6:2 F5:0.5 F5:0.5 | F6:2 D6:0.5 Bb5:0.5 | C6:2 A5:0.5 F5:0.5',
      chords: 'F Bb F',
    },
    { melody: 'Bb5 A5 G5 | F5:3', chords: 'C F' },
  ],
};
