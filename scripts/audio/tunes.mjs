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
  melody: 'D5 B4 B4:2 | C5 A4 A4:2 | G4 B4 D5 D5 | G4:4',
  chords: 'G D G G',
};

export const LIGHTLY_ROW = {
  instrument: 'xylophone',
  accompanimentInstrument: 'marimba',
  beatsPerMinute: 84,
  beatsPerBar: 4,
  arpeggio: [0, 2, 1, 2, 0, 2, 1, 2],
  voicings: { G: 'G3 B3 D4', D: 'F#3 A3 D4' },
  phrases: [
    {
      melody: 'D5 B4 B4:2 | C5 A4 A4:2 | G4 A4 B4 C5 | D5 D5 D5:2',
      chords: 'G D G G',
    },
    LIGHTLY_ROW_REFRAIN,
    {
      melody: 'A4 A4 A4 A4 | A4 B4 C5:2 | B4 B4 B4 B4 | B4 C5 D5:2',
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
  voicings: { F: 'F3 A3 C4', C7: 'G3 Bb3 E4', Bb: 'F3 Bb3 D4' },
  phrases: [
    {
      melody: '-:2 A4:0.5 A4:0.5 | C5:1.5 A4:0.5 A4 | C5:2 A4:0.5 C5:0.5',
      chords: 'F F F',
    },
    {
      melody: 'F5 E5:1.5 D5:0.5 | D5 C5 G4:0.5 A4:0.5 | Bb4 G4 G4:0.5 A4:0.5',
      chords: 'F C7 C7',
    },
    {
      melody: 'Bb4:2 G4:0.5 Bb4:0.5 | E5:0.5 D5:0.5 C5 E5 | F5:2 F4:0.5 F4:0.5',
      chords: 'C7 C7 F',
    },
    {
      melody: 'F5:2 D5:0.5 Bb4:0.5 | C5:2 A4:0.5 F4:0.5 | Bb4 C5 D5',
      chords: 'Bb F C7',
    },
    {
      melody: 'C5:2 F4:0.5 F4:0.5 | F5:2 D5:0.5 Bb4:0.5 | C5:2 A4:0.5 F4:0.5',
      chords: 'F Bb F',
    },
    { melody: 'Bb4 A4 G4 | F4:3', chords: 'C7 F' },
  ],
};
