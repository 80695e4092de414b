/**
 * The clip table: every audio file of the app, keyed by file name.
 * A sentence takes its pitch accent on the word marked `*`, or else on its last
 * word. A question rises at its end unless it has a marked word. "thee" and
 * "too" select the unreduced vowels of "the" and "to".
 */
import {
  defineChime,
  defineEffect,
  defineMusic,
  definePhonic,
  defineSpeech,
} from './clipTypes.mjs';
import { renderCelebration, renderGiggle } from './effects.mjs';
import { BRAHMS_LULLABY, LIGHTLY_ROW, TWINKLE_TWINKLE } from './tunes.mjs';

// [letter, spelled letter name, key of PHONIC_RECIPES, word]
const LETTER_ROWS = [
  ['a', 'ay', 'a', 'apple'],
  ['b', 'bee', 'b', 'ball'],
  ['c', 'see', 'k', 'cat'],
  ['d', 'dee', 'd', 'dog'],
  ['e', 'ee', 'e', 'egg'],
  ['f', 'eff', 'f', 'fish'],
  ['g', 'gee', 'g', 'goat'],
  ['h', 'aitch', 'h', 'horse'],
  ['i', 'eye', 'i', 'insect'],
  ['j', 'jay', 'j', 'jellyfish'],
  ['k', 'kay', 'k', 'kite'],
  ['l', 'ell', 'l', 'lion'],
  ['m', 'em', 'm', 'monkey'],
  ['n', 'en', 'n', 'nest'],
  ['o', 'oh', 'o', 'octopus'],
  ['p', 'pea', 'p', 'pig'],
  ['q', 'cue', 'kw', 'queen'],
  ['r', 'ar', 'r', 'rabbit'],
  ['s', 'ess', 's', 'sun'],
  ['t', 'tea', 't', 'turtle'],
  ['u', 'yew', 'u', 'umbrella'],
  ['v', 'vee', 'v', 'violin'],
  ['w', 'double-you', 'w', 'watermelon'],
  ['x', 'ex', 'ks', 'x-ray'],
  ['y', 'wye', 'y', 'yo-yo'],
  ['z', 'zed', 'z', 'zebra'],
];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten';

const letterEntries = LETTER_ROWS.flatMap(([letter, name, sound, word]) => {
  const wordName = word.replace('-', '_');
  return [
    [`name_${letter}`, defineSpeech(`${name}.`)],
    [`sound_${letter}`, definePhonic(sound)],
    [`word_${wordName}`, defineSpeech(`${word}.`)],
    [`as_in_${wordName}`, defineSpeech(`as in ${word}.`)],
  ];
});

const numberEntries = NUMBER_WORDS.split(' ').map((word, index) => [
  `number_${index + 1}`,
  defineSpeech(`${word}.`),
]);

export const CLIPS = {
  ...Object.fromEntries(letterEntries),
  ...Object.fromEntries(numberEntries),

  activity_look: defineSpeech('Look and listen!'),
  activity_trace: defineSpeech('Trace!'),
  activity_paint: defineSpeech('Paint!'),
  activity_match: defineSpeech('Match!'),

  prompt_pick_item: defineSpeech('*Pick one!'),
  prompt_count_objects: defineSpeech("Let's count! Tap *each one."),
  prompt_tap_picture: defineSpeech('Tap the picture!'),
  prompt_tap_object: defineSpeech('Tap *this one!'),
  prompt_tap_arrow: defineSpeech('Tap thee arrow for more!'),
  prompt_watch_demo: defineSpeech('*Watch me!'),
  prompt_start_trace: defineSpeech('*Your turn! Start at the green dot.'),
  prompt_follow_arrows: defineSpeech('Follow thee arrows!'),
  prompt_paint_glyph: defineSpeech('*Colour it in!'),
  prompt_tap_tick: defineSpeech('All done? Tap the tick!'),
  prompt_match_letter: defineSpeech('Find the *letter for', 'continuing'),
  prompt_match_number: defineSpeech('How many can you *see?'),
  prompt_drag_choice: defineSpeech('Slide one to the picture!'),
  prompt_gallery: defineSpeech('Your paintings!'),
  prompt_empty_gallery: defineSpeech("Let's paint a picture!"),

  praise_look: defineSpeech('You *counted too', 'continuing'),
  praise_trace: defineSpeech('You wrote', 'continuing'),
  praise_paint: defineSpeech('You painted', 'continuing'),
  praise_match: defineSpeech('You found', 'continuing'),

  cheer_well_done: defineSpeech('Well done!', 'excited'),
  cheer_hooray: defineSpeech('Hooray!', 'excited'),
  cheer_you_did_it: defineSpeech('You *did it!', 'excited'),
  cheer_wonderful: defineSpeech('Wonderful!', 'excited'),
  cheer_great_job: defineSpeech('Great job!', 'excited'),
  cheer_fantastic: defineSpeech('Fantastic!', 'excited'),
  cheer_brilliant: defineSpeech('Brilliant!', 'excited'),
  cheer_amazing: defineSpeech('Amazing!', 'excited'),

  color_red: defineSpeech('Red.'),
  color_orange: defineSpeech('Orange.'),
  color_yellow: defineSpeech('Yellow.'),
  color_green: defineSpeech('Green.'),
  color_blue: defineSpeech('Blue.'),
  color_purple: defineSpeech('Purple.'),
  color_pink: defineSpeech('Pink.'),
  color_brown: defineSpeech('Brown.'),
  tool_eraser: defineSpeech('Eraser.'),

  // A chime is (instrument, pitches, durationSeconds).
  button_press: defineChime('marimba', 'G5', 0.18),
  choice_return: defineChime('marimba', 'G4 E4', 0.4),
  choice_snap: defineChime('marimba', 'G5 C6', 0.35),
  stroke_complete: defineChime('celesta', 'E5 G5', 0.55),
  star_award: defineChime('celesta', 'C6 E6 G6 C7', 1),
  celebration: defineEffect(renderCelebration),
  mascot_giggle: defineEffect(renderGiggle),

  musicbox: defineMusic(TWINKLE_TWINKLE),
  xylophone: defineMusic(LIGHTLY_ROW),
  kalimba: defineMusic(BRAHMS_LULLABY),
};
