import { CRAYON_COLORS } from '../../src/constants/tokens';
import { getGlyph } from '../../src/domain/glyphGeometry';
import {
  applyPaintEvent,
  clearDraft,
  EMPTY_DRAFT,
  ERASER,
  getDraftStrokes,
  isDraftFull,
  undoClear,
} from '../../src/domain/paintDraft';
import { createContactEvents } from '../helpers/traceEvents';

const CONTEXT = { tool: 'red', itemId: 'A' };
const FIRST_LIMB = getGlyph('A').strokes[0].points;
const OUTSIDE_LETTER = [
  { x: 0.02, y: 0.02 },
  { x: 0.02, y: 0.2 },
];

function paintPoints(draft, points, tool = 'red') {
  return createContactEvents(points).reduce(
    (nextDraft, event) =>
      applyPaintEvent(nextDraft, event, { ...CONTEXT, tool }),
    draft,
  );
}

function createZigzag(pointCount) {
  return Array.from({ length: pointCount }, (element, index) => ({
    x: index % 2 === 0 ? 0.3 : 0.7,
    y: 0.5,
  }));
}

const getCoordinates = draft =>
  getDraftStrokes(draft).map(({ points }) => points);
const getColors = draft => getDraftStrokes(draft).map(({ color }) => color);

describe('the points of a stroke', () => {
  test('are one integer point for a tap', () => {
    const draft = paintPoints(EMPTY_DRAFT, [{ x: 0.5004, y: 0.2496 }]);

    expect(getCoordinates(draft)).toEqual([[500, 250]]);
  });

  test('are at least 20 units apart', () => {
    const points = [0.5, 0.519, 0.52, 0.53].map(x => ({ x, y: 0.5 }));

    expect(getCoordinates(paintPoints(EMPTY_DRAFT, points))).toEqual([
      [500, 500, 520, 500],
    ]);
  });

  test('end at the edge of the box and start anew on return', () => {
    const draft = paintPoints(EMPTY_DRAFT, [
      { x: 0.5, y: 0.2 },
      { x: 1.5, y: 0.2 },
      { x: 1.5, y: 0.8 },
      { x: 0.5, y: 0.8 },
    ]);

    expect(getCoordinates(draft)).toEqual([
      [500, 200, 1000, 200],
      [1000, 800, 500, 800],
    ]);
  });

  test('continue in a new stroke after 200, without a gap', () => {
    const [first, second] = getCoordinates(
      paintPoints(EMPTY_DRAFT, createZigzag(201)),
    );

    expect(first).toHaveLength(2 * 200);
    expect(second).toEqual([...first.slice(-2), 300, 500]);
  });

  test('ignore a move that follows no touch-down', () => {
    const event = { type: 'move', x: 0.5, y: 0.5 };

    expect(applyPaintEvent(EMPTY_DRAFT, event, CONTEXT)).toBe(EMPTY_DRAFT);
  });

  test('stop at 100,000 in a painting', () => {
    const draft = paintPoints(EMPTY_DRAFT, createZigzag(101_000));

    expect(getCoordinates(draft).flat().length / 2).toBe(100_000);
    expect(isDraftFull(draft)).toBe(true);
  });
});

test('a crayon stroke is at least 5% as wide as the box is high', () => {
  const [{ width }] = getDraftStrokes(paintPoints(EMPTY_DRAFT, FIRST_LIMB));

  expect(width).toBeGreaterThanOrEqual(50);
});

test("the eraser paints the letter's white fill", () => {
  expect(getColors(paintPoints(EMPTY_DRAFT, FIRST_LIMB, ERASER))).toEqual([
    '#FFFFFF',
  ]);
});

test.each([
  [true, 'a crayon inside the letter', FIRST_LIMB, 'red'],
  [
    true,
    'a crayon that crosses the letter between two events',
    [
      { x: 0, y: 0.3 },
      { x: 1, y: 0.3 },
    ],
    'red',
  ],
  [false, 'a crayon outside the letter', OUTSIDE_LETTER, 'red'],
  [false, 'the eraser inside the letter', FIRST_LIMB, ERASER],
])('hasPaint is %s after %s', (expected, description, points, tool) => {
  expect(paintPoints(EMPTY_DRAFT, points, tool).hasPaint).toBe(expected);
});

describe('after a clear', () => {
  const clearedDraft = clearDraft(paintPoints(EMPTY_DRAFT, FIRST_LIMB));

  test('hasPaint is false until the clear is undone', () => {
    expect(clearedDraft.hasPaint).toBe(false);
    expect(undoClear(clearedDraft).hasPaint).toBe(true);
  });

  test('undo restores the paint beneath a later dot', () => {
    const draft = paintPoints(clearedDraft, [FIRST_LIMB[0]], 'blue');

    expect(getColors(undoClear(draft))).toEqual([
      CRAYON_COLORS.red,
      CRAYON_COLORS.blue,
    ]);
  });

  test('a second undo changes nothing', () => {
    const draft = undoClear(clearedDraft);

    expect(undoClear(draft)).toBe(draft);
  });

  test.each([
    ['the eraser', FIRST_LIMB, ERASER],
    ['a crayon outside the letter', OUTSIDE_LETTER, 'blue'],
  ])('undo survives a drag of %s', (description, points, tool) => {
    const draft = paintPoints(clearedDraft, points, tool);

    expect(getColors(undoClear(draft))).toContain(CRAYON_COLORS.red);
  });

  test.each([
    [99, true],
    [100, false],
  ])('after a slide of %i units, undo is available: %s', (length, expected) => {
    const [start] = FIRST_LIMB;
    const end = { x: start.x, y: start.y + length / 1000 };

    const draft = paintPoints(clearedDraft, [start, end], 'blue');

    expect(getColors(undoClear(draft)).includes(CRAYON_COLORS.red)).toBe(
      expected,
    );
  });

  test('undo ends with a drag of a crayon inside the letter', () => {
    const draft = paintPoints(clearedDraft, FIRST_LIMB, 'blue');

    expect(getColors(undoClear(draft))).toEqual([CRAYON_COLORS.blue]);
  });
});

describe('while a draft is being saved', () => {
  const draft = { ...paintPoints(EMPTY_DRAFT, FIRST_LIMB), isSaving: true };

  test('no paint is added', () => {
    expect(getColors(paintPoints(draft, FIRST_LIMB, 'blue'))).toEqual([
      CRAYON_COLORS.red,
    ]);
  });

  test('it cannot be cleared', () => {
    expect(clearDraft(draft)).toBe(draft);
  });
});
