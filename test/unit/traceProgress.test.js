import {
  applyTraceEvent,
  createTraceState,
} from '../../src/domain/traceProgress';
import {
  applyTraceEvents,
  createContactEvents,
  createDragEvents,
  traceStrokes,
} from '../helpers/traceEvents';

const createPoints = pairs => pairs.map(([x, y]) => ({ x, y }));
const createDrag = (...pairs) => createDragEvents(createPoints(pairs));
const createContact = (...pairs) => createContactEvents(createPoints(pairs));

// 100 samples along y = 0, so sample n is at x = n / 100.
const LINE = {
  points: createPoints([
    [0, 0],
    [0.99, 0],
  ]),
};

const traceLine = (...eventLists) => traceStrokes([LINE], eventLists.flat());

/** A contact that leaves LINE at 0.205 and follows it from returnX to endX. */
function createDetour(returnX, endX) {
  return createContact(
    [0, 0],
    [0.205, 0],
    [0.205, 0.3],
    [returnX, 0.3],
    [returnX, 0],
    [endX, 0],
  );
}

describe('createTraceState', () => {
  test('samples a stroke every 0.01', () => {
    expect(createTraceState([LINE]).strokeSamples[0]).toHaveLength(100);
  });

  test('gives every sample a unit tangent', () => {
    const [samples] = createTraceState([LINE]).strokeSamples;

    expect(samples.map(sample => sample.tangent)).toEqual(
      Array(100).fill({ x: 1, y: 0 }),
    );
  });
});

describe('START_RADIUS', () => {
  test('a contact 14.9% from the start makes progress', () => {
    expect(traceLine(createDrag([-0.149, 0], [0.3, 0])).progressIndex).toBe(30);
  });

  test('a contact 15.1% from the start makes no progress', () => {
    expect(traceLine(createDrag([-0.151, 0], [0.3, 0])).progressIndex).toBe(0);
  });

  test('a contact 14.9% along the stroke loses no coverage', () => {
    expect(traceLine(createDrag([0.149, 0], [0.84, 0])).strokeIndex).toBe(1);
  });
});

describe('PATH_TOLERANCE', () => {
  test('a drag 11.9% from the path makes progress', () => {
    expect(traceLine(createDrag([0, 0.119], [0.3, 0.119])).progressIndex).toBe(
      30,
    );
  });

  test('a drag 12.1% from the path makes no progress', () => {
    expect(traceLine(createDrag([0, 0.121], [0.3, 0.121])).progressIndex).toBe(
      0,
    );
  });
});

describe('REQUIRED_COVERAGE', () => {
  test('a drag over 85 of 100 samples finishes the stroke', () => {
    expect(traceLine(createDrag([0, 0], [0.84, 0])).strokeIndex).toBe(1);
  });

  test('a drag over 84 of 100 samples does not finish the stroke', () => {
    expect(traceLine(createDrag([0, 0], [0.83, 0])).strokeIndex).toBe(0);
  });

  test('a lift with 85 samples inside the tolerance finishes the stroke', () => {
    expect(traceLine(createContact([0, 0], [0.725, 0])).strokeIndex).toBe(1);
  });

  test('a lift with 84 samples inside the tolerance does not finish the stroke', () => {
    expect(traceLine(createContact([0, 0], [0.715, 0])).strokeIndex).toBe(0);
  });

  test('a detour around 15 of 100 samples finishes the stroke', () => {
    expect(traceLine(createDetour(0.572, 1)).strokeIndex).toBe(1);
  });

  test('a detour around 16 of 100 samples leaves progress where it began', () => {
    expect(traceLine(createDetour(0.582, 1)).progressIndex).toBe(20);
  });
});

describe('contacts', () => {
  const firstHalf = createContact([0, 0], [0.5, 0]);

  test('a lift keeps progress', () => {
    expect(traceLine(firstHalf).progressIndex).toBe(50);
  });

  test('a contact at the resume point finishes the stroke', () => {
    expect(traceLine(firstHalf, createDrag([0.5, 0], [1, 0])).strokeIndex).toBe(
      1,
    );
  });

  test('a contact earlier on the traced part finishes the stroke', () => {
    expect(
      traceLine(firstHalf, createDrag([0.25, 0], [1, 0])).strokeIndex,
    ).toBe(1);
  });

  test('a contact far ahead of the traced part is ignored', () => {
    expect(
      traceLine(firstHalf, createDrag([0.66, 0], [1, 0])).progressIndex,
    ).toBe(50);
  });

  test("a 'down' after a lost 'up' replaces the contact", () => {
    const state = traceLine(
      createDrag([0, 0], [0.5, 0]),
      createDrag([0.66, 0], [1, 0]),
    );

    expect(state.progressIndex).toBe(50);
  });

  test("a 'move' after an 'up' is ignored", () => {
    expect(
      traceLine(firstHalf, [{ type: 'move', x: 0.7, y: 0 }]).progressIndex,
    ).toBe(50);
  });

  test('moving backwards keeps progress', () => {
    expect(
      traceLine(createDrag([0, 0], [0.5, 0], [0.1, 0])).progressIndex,
    ).toBe(50);
  });

  test('moving across the stroke makes no progress', () => {
    expect(traceLine(createDrag([0.1, -0.1], [0.1, 0.1])).progressIndex).toBe(
      0,
    );
  });
});

test('the last 2% can be finished after 15% was bypassed', () => {
  const edgeOfTolerance = createContact([0.85, 0.1199], [0.97, 0.1199]);
  const state = traceLine(createDetour(0.572, 0.855), edgeOfTolerance);
  expect(state).toMatchObject({ strokeIndex: 0, progressIndex: 97 });

  const finalState = applyTraceEvents(
    state,
    createContact([0.97, 0], [0.99, 0]),
  );

  expect(finalState.strokeIndex).toBe(1);
});

describe('applyTraceEvent', () => {
  test('does not mutate its state argument', () => {
    const state = createTraceState([LINE]);

    applyTraceEvents(state, createContact([0, 0], [1, 0]));

    expect(state).toEqual(createTraceState([LINE]));
  });

  test('returns the same state once the character is complete', () => {
    const events = createContact([0, 0], [1, 0]);
    const state = traceLine(events);

    expect(applyTraceEvents(state, events)).toBe(state);
  });

  test('throws on an unknown event type', () => {
    const state = createTraceState([LINE]);

    expect(() => applyTraceEvent(state, { type: 'hover' })).toThrow(
      'Unknown trace event type: hover',
    );
  });
});
