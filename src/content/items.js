/**
 * The 62 characters that the app teaches. An item is
 * { id, kind, name, soundText, word, pictureAsset, count } plus its clip names
 * { nameAudio, soundAudio, wordAudio, phraseAudio }. Fields that do not apply
 * to its kind are null. Its strokes are in glyphs.json under the same id.
 */

// [soundText, word], in alphabetical order.
const LETTER_ROWS = [
  ['a', 'apple'],
  ['b', 'ball'],
  ['k', 'cat'],
  ['d', 'dog'],
  ['e', 'egg'],
  ['fff', 'fish'],
  ['g', 'goat'],
  ['h', 'horse'],
  ['i', 'insect'],
  ['j', 'jellyfish'],
  ['k', 'kite'],
  ['lll', 'lion'],
  ['mmm', 'monkey'],
  ['nnn', 'nest'],
  ['o', 'octopus'],
  ['p', 'pig'],
  ['kw', 'queen'],
  ['rrr', 'rabbit'],
  ['sss', 'sun'],
  ['t', 'turtle'],
  ['u', 'umbrella'],
  ['vvv', 'violin'],
  ['w', 'watermelon'],
  ['ks', 'x-ray'],
  ['y', 'yo-yo'],
  ['zzz', 'zebra'],
];

// [word, pictureAsset], from 1 to 10.
const NUMBER_ROWS = [
  ['one', 'balloon'],
  ['two', 'duck'],
  ['three', 'strawberry'],
  ['four', 'car'],
  ['five', 'chick'],
  ['six', 'butterfly'],
  ['seven', 'teddy'],
  ['eight', 'flower'],
  ['nine', 'cookie'],
  ['ten', 'carrot'],
];

function createLetterItem([soundText, word], kind) {
  const letter = word[0];
  const id = kind === 'upper' ? letter.toUpperCase() : letter;
  const assetName = word.replace('-', '_');
  return {
    id,
    kind,
    name: id,
    soundText,
    word,
    pictureAsset: assetName,
    count: null,
    nameAudio: `name_${letter}`,
    soundAudio: `sound_${letter}`,
    wordAudio: `word_${assetName}`,
    phraseAudio: `as_in_${assetName}`,
  };
}

function createNumberItem([word, pictureAsset], index) {
  const count = index + 1;
  return {
    id: String(count),
    kind: 'number',
    name: String(count),
    soundText: null,
    word,
    pictureAsset,
    count,
    nameAudio: `number_${count}`,
    soundAudio: null,
    wordAudio: null,
    phraseAudio: null,
  };
}

export const ITEMS_BY_KIND = {
  upper: LETTER_ROWS.map(row => createLetterItem(row, 'upper')),
  lower: LETTER_ROWS.map(row => createLetterItem(row, 'lower')),
  number: NUMBER_ROWS.map(createNumberItem),
};

export const ITEMS = Object.values(ITEMS_BY_KIND).flat();

/** The 36 Look & Listen cards. A letter's card is its capital's item. */
export const CARD_ITEMS = [...ITEMS_BY_KIND.upper, ...ITEMS_BY_KIND.number];

/** The item kinds that Trace, Paint and Match offer under each caseMode. */
export const KINDS_BY_CASE_MODE = {
  upper: ['upper', 'number'],
  lower: ['lower', 'number'],
  both: ['upper', 'lower', 'number'],
};

const ITEMS_BY_ID = new Map(ITEMS.map(item => [item.id, item]));

export function getItem(itemId) {
  return ITEMS_BY_ID.get(itemId);
}

/** Returns the id of the Look & Listen card that shows itemId. */
export function getCardId(itemId) {
  return itemId.toUpperCase();
}
