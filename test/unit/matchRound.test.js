import fc from 'fast-check';
import { createMatchRound } from '../../src/domain/matchRound';
import {
  createMatchRounds,
  randomStreamArbitrary,
} from '../helpers/matchRounds';

const ROUND_COUNT = 900;

function sampleRounds(openedCardIds, caseMode) {
  const [randomStream] = fc.sample(randomStreamArbitrary, {
    seed: 1,
    numRuns: 1,
  });
  return createMatchRounds({
    openedCardIds,
    caseMode,
    randomStream,
    roundCount: ROUND_COUNT,
  });
}

function getDistinctTargetIds(rounds) {
  return new Set(rounds.map(round => round.targetId));
}

function getDistinctChoiceIds(rounds) {
  return new Set(rounds.flatMap(round => round.choiceIds));
}

test('with two opened cards, targets come from all 62 items', () => {
  const rounds = sampleRounds(['A', 'B'], 'both');

  expect(getDistinctTargetIds(rounds).size).toBe(62);
});

test.each([
  ['upper', ['A', 'M', '4']],
  ['lower', ['a', 'm', '4']],
  ['both', ['A', 'a', 'M', 'm', '4']],
])(
  'with cards A, M and 4 opened, caseMode %s targets %j',
  (caseMode, expectedIds) => {
    const rounds = sampleRounds(['A', 'M', '4'], caseMode);

    expect(getDistinctTargetIds(rounds)).toEqual(new Set(expectedIds));
  },
);

test('a letter card with two forms is targeted no more than a number card', () => {
  const rounds = sampleRounds(['A', 'M', '4'], 'both');

  const numberRounds = rounds.filter(round => round.targetId === '4');
  expect(numberRounds.length / ROUND_COUNT).toBeCloseTo(1 / 3, 1);
});

test('distractors come from opened cards when there are enough', () => {
  const rounds = sampleRounds(['A', 'M', 'S', 'T'], 'lower');

  expect(getDistinctChoiceIds(rounds)).toEqual(new Set(['a', 'm', 's', 't']));
});

test('the only other opened number is offered in every number round', () => {
  const rounds = sampleRounds(['A', '2', '5'], 'upper');

  const hasFiveByRound = rounds
    .filter(round => round.targetId === '2')
    .map(round => round.choiceIds.includes('5'));
  expect(new Set(hasFiveByRound)).toEqual(new Set([true]));
});

test('distractors come from all items when no opened card is compatible', () => {
  const rounds = sampleRounds(['C', 'K', 'Q'], 'upper');

  expect(getDistinctChoiceIds(rounds).size).toBe(26);
});

test('capital B, D and P can share a round', () => {
  const [round] = sampleRounds(['B', 'D', 'P'], 'upper');

  expect(new Set(round.choiceIds)).toEqual(new Set(['B', 'D', 'P']));
});

test.each([
  [0, 0],
  [1, 0.5],
  [2, 0.9],
])(
  'the first round can have its target in slot %i',
  (slotIndex, randomNumber) => {
    const round = createMatchRound({
      openedCardIds: [],
      caseMode: 'both',
      previousRound: null,
      getRandomNumber: () => randomNumber,
    });

    expect(round.choiceIds.indexOf(round.targetId)).toBe(slotIndex);
  },
);
