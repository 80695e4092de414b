import { PROMPT_CLIPS } from '../content/clipNames';

/**
 * The state of a Look & Listen card. `cue` is the step of getLetterCues that is
 * playing, and countedIndexes holds the objects tapped so far, in order.
 */
export function createCardState(item) {
  return { item, cue: null, countedIndexes: [], isComplete: false };
}

/**
 * Returns "<name>. <sound>. <sound> as in <word>" as voice steps, each with the
 * part of the card that it names. minDuration sets the pace, with or without sound.
 */
export function getLetterCues(item) {
  return [
    { clipName: item.nameAudio, minDuration: 1200, part: 'upper' },
    { clipName: item.soundAudio, minDuration: 1000, part: 'lower' },
    { clipName: item.soundAudio, minDuration: 650, part: 'lower' },
    { clipName: item.phraseAudio, minDuration: 1700, part: 'picture' },
  ];
}

/** Returns `card` itself if the object is already counted. */
export function addCountedObject(card, objectIndex) {
  if (card.countedIndexes.includes(objectIndex)) {
    return card;
  }
  const countedIndexes = [...card.countedIndexes, objectIndex];
  return {
    ...card,
    countedIndexes,
    isComplete: countedIndexes.length === card.item.count,
  };
}

/** Returns what an idle child should tap next: { target, objectIndex, clipName }. */
export function getCardHint({ item, countedIndexes, isComplete }) {
  if (item.kind !== 'number') {
    return { target: 'picture', clipName: PROMPT_CLIPS.tapPicture };
  }
  if (isComplete) {
    return { target: 'nextButton', clipName: PROMPT_CLIPS.tapArrow };
  }
  const objectIndexes = [...Array(item.count).keys()];
  const objectIndex = objectIndexes.find(
    index => !countedIndexes.includes(index),
  );
  return { target: 'object', objectIndex, clipName: PROMPT_CLIPS.tapObject };
}
