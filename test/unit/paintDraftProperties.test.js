import fc from 'fast-check';
import * as v from 'valibot';
import {
  applyPaintEvent,
  clearDraft,
  EMPTY_DRAFT,
  ERASER,
  getDraftStrokes,
  undoClear,
} from '../../src/domain/paintDraft';
import { StrokesSchema } from '../../src/domain/schemas';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };

// Mostly in and around the box, sometimes on its edge, rarely not a position.
const coordinateArbitrary = fc.oneof(
  {
    weight: 12,
    arbitrary: fc
      .integer({ min: -5000, max: 15_000 })
      .map(value => value / 10_000),
  },
  { weight: 3, arbitrary: fc.constantFrom(0, 1) },
  { weight: 1, arbitrary: fc.constantFrom(NaN, Infinity, -Infinity) },
);

const pointerEventArbitrary = fc.record({
  type: fc.constantFrom('down', 'move', 'up'),
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  tool: fc.constantFrom('red', 'blue', ERASER),
});

const eventsArbitrary = fc.array(
  fc.oneof(
    { weight: 10, arbitrary: pointerEventArbitrary },
    {
      weight: 1,
      arbitrary: fc.constantFrom({ type: 'clear' }, { type: 'undo' }),
    },
  ),
  { maxLength: 80, size: 'max' },
);

function applyEvent(draft, { tool, ...event }) {
  switch (event.type) {
    case 'clear':
      return clearDraft(draft);
    case 'undo':
      return undoClear(draft);
    default:
      return applyPaintEvent(draft, event, { tool, itemId: 'B' });
  }
}

test('any event sequence that paints gives strokes that pass StrokesSchema', () => {
  const property = fc.property(eventsArbitrary, events => {
    const draft = events.reduce(applyEvent, EMPTY_DRAFT);
    const strokes = getDraftStrokes(draft);
    fc.pre(draft.hasPaint || strokes.length > 0);

    expect(v.is(StrokesSchema, strokes)).toBe(true);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('pointCount equals the number of points after any event sequence', () => {
  const property = fc.property(eventsArbitrary, events => {
    const draft = events.reduce(applyEvent, EMPTY_DRAFT);
    const coordinates = getDraftStrokes(draft).flatMap(({ points }) => points);

    expect(draft.pointCount).toBe(coordinates.length / 2);
  });

  fc.assert(property, RUN_OPTIONS);
});
