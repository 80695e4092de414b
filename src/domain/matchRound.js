import {
  CARD_ITEMS,
  getCardId,
  ITEMS,
  ITEMS_BY_KIND,
  KINDS_BY_CASE_MODE,
} from '../content/items';
import { selectRandomElement } from './random';

const SLOT_INDEXES = [0, 1, 2];
const DISTRACTOR_COUNT = SLOT_INDEXES.length - 1;
const MIN_OPENED_CARD_COUNT = 3;
const ALL_CARD_IDS = CARD_ITEMS.map(item => item.id);

// Items that share a sound or a shape. A round offers at most one per group.
const CONFUSABLE_ID_GROUPS = [
  ['C', 'K', 'Q'],
  ['c', 'k', 'q'],
  ['b', 'd', 'p', 'q'],
  ['6', '9'],
];

function selectTargetCardId(openedCardIds, previousRound, getRandomNumber) {
  const cardIds =
    openedCardIds.length >= MIN_OPENED_CARD_COUNT
      ? openedCardIds
      : ALL_CARD_IDS;
  const previousCardId = previousRound && getCardId(previousRound.targetId);
  const candidateIds = cardIds.filter(cardId => cardId !== previousCardId);
  return selectRandomElement(candidateIds, getRandomNumber);
}

function selectCardItem(cardId, caseMode, getRandomNumber) {
  const kinds = KINDS_BY_CASE_MODE[caseMode];
  const candidates = ITEMS.filter(
    item => getCardId(item.id) === cardId && kinds.includes(item.kind),
  );
  return selectRandomElement(candidates, getRandomNumber);
}

/** Returns the ids of `kind` that a round may offer beside `selectedIds`. */
function getCompatibleIds(kind, selectedIds) {
  const confusableIds = CONFUSABLE_ID_GROUPS.filter(group =>
    group.some(id => selectedIds.includes(id)),
  ).flat();
  return ITEMS_BY_KIND[kind]
    .map(item => item.id)
    .filter(id => !selectedIds.includes(id) && !confusableIds.includes(id));
}

function selectDistractorIds(target, openedCardIds, getRandomNumber) {
  const distractorIds = [];
  while (distractorIds.length < DISTRACTOR_COUNT) {
    const selectedIds = [target.id, ...distractorIds];
    const compatibleIds = getCompatibleIds(target.kind, selectedIds);
    const openedIds = compatibleIds.filter(id =>
      openedCardIds.includes(getCardId(id)),
    );
    const candidateIds = openedIds.length > 0 ? openedIds : compatibleIds;
    distractorIds.push(selectRandomElement(candidateIds, getRandomNumber));
  }
  return distractorIds;
}

function selectTargetSlotIndex(previousRound, getRandomNumber) {
  const previousIndex = previousRound?.choiceIds.indexOf(
    previousRound.targetId,
  );
  const slotIndexes = SLOT_INDEXES.filter(index => index !== previousIndex);
  return selectRandomElement(slotIndexes, getRandomNumber);
}

/**
 * Returns a round, `{ targetId, choiceIds }`: three item ids in slot order,
 * one of which is targetId. `openedCardIds` holds distinct card ids, and
 * `previousRound` is null for the first round.
 */
export function createMatchRound({
  openedCardIds,
  caseMode,
  previousRound,
  getRandomNumber,
}) {
  const cardId = selectTargetCardId(
    openedCardIds,
    previousRound,
    getRandomNumber,
  );
  const target = selectCardItem(cardId, caseMode, getRandomNumber);
  const choiceIds = selectDistractorIds(target, openedCardIds, getRandomNumber);
  const slotIndex = selectTargetSlotIndex(previousRound, getRandomNumber);
  choiceIds.splice(slotIndex, 0, target.id);
  return { targetId: target.id, choiceIds };
}
