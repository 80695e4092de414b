import fc from 'fast-check';
import { getStarTotal } from '../../src/domain/starTotal';
import { createRepositories } from '../../src/services/storage/createRepositories';
import { createDevice } from '../helpers/storageDevice';

const RUN_PARAMETERS = { seed: 20270110, numRuns: 200 };

// Few items, so that a sequence often repeats one.
const itemIdArbitrary = fc.constantFrom('A', 'a', 'Q', 'q', '1', '10');

const playArbitrary = fc.record({
  method: fc.constantFrom('recordOpenedCard', 'awardStar', 'recordMatch'),
  itemId: itemIdArbitrary,
  activity: fc.constantFrom('look', 'trace', 'paint'),
});

const callsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: playArbitrary, weight: 30 },
    { arbitrary: fc.constant({ method: 'resetProgress' }), weight: 1 },
  ),
  { maxLength: 60, size: 'max' },
);

/** Counts the stars that `calls` earn, without the repository. */
function getExpectedStarTotal(calls) {
  const resetIndex = calls.findLastIndex(
    call => call.method === 'resetProgress',
  );
  const laterCalls = calls.slice(resetIndex + 1);
  const matchCalls = laterCalls.filter(call => call.method === 'recordMatch');
  const starIds = laterCalls
    .filter(call => call.method === 'awardStar')
    .map(({ activity, itemId }) =>
      activity === 'look'
        ? `look ${itemId.toUpperCase()}`
        : `${activity} ${itemId}`,
    );
  return new Set(starIds).size + matchCalls.length;
}

function applyCalls(progress, calls) {
  for (const { method, itemId, activity } of calls) {
    progress[method](itemId, activity);
  }
}

test('the star total equals starred entries plus matchStars after any play', () => {
  const property = fc.property(callsArbitrary, calls => {
    const { progress } = createRepositories(createDevice());

    applyCalls(progress, calls);

    expect(getStarTotal(progress.getSnapshot())).toBe(
      getExpectedStarTotal(calls),
    );
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('the star total equals starred entries plus matchStars after a relaunch', () => {
  const property = fc.property(callsArbitrary, calls => {
    const device = createDevice();
    applyCalls(createRepositories(device).progress, calls);

    const { progress } = createRepositories(device);

    expect(getStarTotal(progress.getSnapshot())).toBe(
      getExpectedStarTotal(calls),
    );
  });

  fc.assert(property, RUN_PARAMETERS);
});
