import fc from 'fast-check';
import GLYPHS from '../../src/content/glyphs.json';
import { getDistance, resamplePoints } from '../../src/domain/geometry';
import {
  applyTraceEvent,
  createTraceState,
} from '../../src/domain/traceProgress';
import {
  addOffset,
  createContactEvents,
  createDragEvents,
  createOffsetArbitrary,
  isComplete,
  traceStrokes,
} from '../helpers/traceEvents';

const SEED = 4;
const ITEM_IDS = Object.keys(GLYPHS);

/** Traces itemId with one contact per stroke, through getPoints(points). */
function traceGlyph(itemId, getPoints) {
  const { strokes } = GLYPHS[itemId];
  const events = strokes.flatMap(({ points }) =>
    createContactEvents(getPoints(points)),
  );
  return traceStrokes(strokes, events);
}

describe.each(ITEM_IDS)('%s', itemId => {
  test('completes when followed', () => {
    expect(isComplete(traceGlyph(itemId, points => points))).toBe(true);
  });

  test('completes with seeded wobble inside the tolerance', () => {
    const state = traceGlyph(itemId, points => {
      const samples = resamplePoints(points, 0.1);
      // 8% on both axes is 11.3% from the path.
      const offsets = fc.sample(createOffsetArbitrary(8), {
        seed: SEED,
        numRuns: samples.length,
      });
      return samples.map((sample, index) => addOffset(sample, offsets[index]));
    });

    expect(isComplete(state)).toBe(true);
  });

  test('does not accept its first stroke reversed', () => {
    const { strokes } = GLYPHS[itemId];
    const events = createContactEvents(strokes[0].points.toReversed());

    expect(traceStrokes(strokes, events).strokeIndex).toBe(0);
  });
});

test('taps along a stroke make no progress', () => {
  const { strokes } = GLYPHS.C;
  const events = strokes[0].points.flatMap(point =>
    createContactEvents([point]),
  );

  expect(traceStrokes(strokes, events)).toMatchObject({
    strokeIndex: 0,
    progressIndex: 0,
  });
});

test.each(['O', '8', 'a', 'b', 'h', 'm'])(
  'progress on %s stays within 3%% of the pointer',
  itemId => {
    const { strokes } = GLYPHS[itemId];
    const events = createDragEvents(resamplePoints(strokes[0].points, 0.005));
    const distances = [];
    let state = createTraceState(strokes);

    for (const event of events) {
      state = applyTraceEvent(state, event);
      if (!isComplete(state)) {
        distances.push(
          getDistance(event, state.strokeSamples[0][state.progressIndex]),
        );
      }
    }

    expect(Math.max(...distances)).toBeLessThan(0.03);
  },
);

test('a backward wobble on the stem of h does not jump to the return pass', () => {
  const { strokes } = GLYPHS.h;
  const top = strokes[0].startHint;
  const events = createDragEvents([
    top,
    addOffset(top, { y: 0.65 }),
    addOffset(top, { y: 0.62 }),
  ]);

  const { strokeSamples, progressIndex } = traceStrokes(strokes, events);

  expect(strokeSamples[0][progressIndex].tangent).toEqual({ x: 0, y: 1 });
});

test('a short drag in the middle of the bar of t does not finish it', () => {
  const bar = GLYPHS.t.strokes[1];
  const events = createContactEvents([
    addOffset(bar.startHint, { x: 0.14 }),
    addOffset(bar.startHint, { x: 0.24 }),
  ]);

  expect(traceStrokes([bar], events).strokeIndex).toBe(0);
});

describe('a contact that continues after the stem of L', () => {
  const { strokes } = GLYPHS.L;
  const [top, corner] = strokes[0].points;
  const end = strokes[1].points.at(-1);

  test('completes L in one movement', () => {
    const events = createDragEvents([top, corner, end]);

    expect(traceStrokes(strokes, events).strokeIndex).toBe(2);
  });

  test('completes L when it cuts the corner', () => {
    const events = createDragEvents([
      top,
      addOffset(corner, { y: -0.15 }),
      addOffset(corner, { x: 0.15, y: -0.08 }),
      end,
    ]);

    expect(traceStrokes(strokes, events).strokeIndex).toBe(2);
  });

  test('does not start the foot while it moves down', () => {
    const events = createDragEvents([top, addOffset(corner, { x: 0.1 })]);

    expect(traceStrokes(strokes, events)).toMatchObject({
      strokeIndex: 1,
      progressIndex: 0,
    });
  });
});

describe('the dot of i', () => {
  const { strokes } = GLYPHS.i;
  const [stem, dot] = strokes;

  function tapBesideDot(distance) {
    return traceStrokes(strokes, [
      ...createContactEvents(stem.points),
      ...createContactEvents([addOffset(dot.startHint, { x: distance })]),
    ]);
  }

  test('accepts a tap 11.9% away', () => {
    expect(tapBesideDot(0.119).strokeIndex).toBe(2);
  });

  test('ignores a tap 12.1% away', () => {
    expect(tapBesideDot(0.121).strokeIndex).toBe(1);
  });

  test('ignores the contact that drew the stem', () => {
    const events = createContactEvents([...stem.points, dot.startHint]);

    expect(traceStrokes(strokes, events).strokeIndex).toBe(1);
  });
});
