import fc from 'fast-check';
import { CARD_ITEMS, getCardId, getItem } from '../../src/content/items';
import { CASE_MODES } from '../../src/domain/schemas';
import {
  createMatchRounds,
  randomStreamArbitrary,
} from '../helpers/matchRounds';

const SEED = 20270110;
const GAME_COUNT = 500;
const ROUNDS_PER_GAME = 20;
const CARD_IDS = CARD_ITEMS.map(item => item.id);
const CONFUSABLE_CARD_IDS = ['B', 'C', 'D', 'K', 'P', 'Q', '6', '9'];

const gameArbitrary = fc.record({
  openedCardIds: fc.oneof(
    fc.shuffledSubarray(CARD_IDS),
    fc.shuffledSubarray(CONFUSABLE_CARD_IDS),
  ),
  caseMode: fc.constantFrom(...CASE_MODES),
  randomStream: randomStreamArbitrary,
});

/** Throws a counterexample if `isValid(round, previousRound)` is ever false. */
function assertEveryRound(isValid) {
  const property = fc.property(gameArbitrary, game => {
    const rounds = createMatchRounds({ ...game, roundCount: ROUNDS_PER_GAME });
    return rounds.every((round, index) => isValid(round, rounds[index - 1]));
  });
  fc.assert(property, { seed: SEED, numRuns: GAME_COUNT });
}

function getTargetSlotIndex({ targetId, choiceIds }) {
  return choiceIds.indexOf(targetId);
}

describe('over 10,000 rounds with any opened cards and caseMode', () => {
  test('a round has three distinct choices', () => {
    assertEveryRound(
      ({ choiceIds }) =>
        choiceIds.length === 3 && new Set(choiceIds).size === 3,
    );
  });

  test('exactly one choice is the right answer', () => {
    assertEveryRound(({ targetId, choiceIds }) => {
      const cardId = getCardId(targetId);
      const answerIds = choiceIds.filter(id => getCardId(id) === cardId);
      return answerIds.length === 1 && answerIds[0] === targetId;
    });
  });

  test('every choice has the kind of the target', () => {
    assertEveryRound(({ targetId, choiceIds }) =>
      choiceIds.every(id => getItem(id).kind === getItem(targetId).kind),
    );
  });

  test('the target is never in the same slot twice in a row', () => {
    assertEveryRound(
      (round, previousRound) =>
        !previousRound ||
        getTargetSlotIndex(round) !== getTargetSlotIndex(previousRound),
    );
  });

  test('the same card is never the target twice in a row', () => {
    assertEveryRound(
      (round, previousRound) =>
        !previousRound ||
        getCardId(round.targetId) !== getCardId(previousRound.targetId),
    );
  });

  test.each([
    [['C', 'K', 'Q', 'c', 'k', 'q']],
    [['b', 'd', 'p', 'q']],
    [['6', '9']],
  ])('no round offers two of %j', confusableIds => {
    assertEveryRound(
      ({ choiceIds }) =>
        choiceIds.filter(id => confusableIds.includes(id)).length <= 1,
    );
  });
});
