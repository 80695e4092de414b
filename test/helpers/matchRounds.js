import fc from 'fast-check';
import { createMatchRound } from '../../src/domain/matchRound';

const RANDOM_RESOLUTION = 1_000_000;

// fc.double is uniform over bit patterns, so most of its values are near 0.
const randomNumberArbitrary = fc
  .noBias(fc.nat(RANDOM_RESOLUTION - 1))
  .map(integer => integer / RANDOM_RESOLUTION);

/** Generates infinite iterators of numbers that are uniform in [0, 1). */
export const randomStreamArbitrary = fc.infiniteStream(randomNumberArbitrary);

/** Returns `roundCount` consecutive rounds. */
export function createMatchRounds({
  openedCardIds,
  caseMode,
  randomStream,
  roundCount,
}) {
  const rounds = [];
  while (rounds.length < roundCount) {
    const round = createMatchRound({
      openedCardIds,
      caseMode,
      previousRound: rounds.at(-1) ?? null,
      getRandomNumber: () => randomStream.next().value,
    });
    rounds.push(round);
  }
  return rounds;
}
