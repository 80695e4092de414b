import { getObjectRects } from '../../src/domain/objectGrid';
import { containsPoint, getCenter } from '../../src/domain/rect';

const AREA = { left: 10, top: 20, width: 480, height: 360 };
const OBJECT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function getRowLengths(rects) {
  const rowTops = new Set(rects.map(rect => rect.top));
  return [...rowTops].map(top => rects.filter(rect => rect.top === top).length);
}

function areSquaresOverlapping(first, second) {
  return (
    Math.abs(first.left - second.left) < first.width &&
    Math.abs(first.top - second.top) < first.height
  );
}

function isInsideArea({ left, top, width, height }) {
  return (
    containsPoint(AREA, { x: left, y: top }) &&
    containsPoint(AREA, { x: left + width, y: top + height })
  );
}

test('one object is the largest centred square', () => {
  expect(getObjectRects(AREA, 1)).toEqual([
    { left: 70, top: 20, width: 360, height: 360 },
  ]);
});

test('ten objects form rows of 4, 3 and 3', () => {
  expect(getRowLengths(getObjectRects(AREA, 10))).toEqual([4, 3, 3]);
});

test('ten objects form two rows of 5 in a wide area', () => {
  const rects = getObjectRects({ ...AREA, height: 200 }, 10);

  expect(getRowLengths(rects)).toEqual([5, 5]);
});

test('a shorter row is centred', () => {
  const lastRect = getObjectRects(AREA, 3).at(-1);

  expect(getCenter(lastRect).x).toBe(250);
});

describe.each(OBJECT_COUNTS)('with objectCount %i', objectCount => {
  const rects = getObjectRects(AREA, objectCount);

  test('each object has a rect inside the area', () => {
    expect(rects.map(isInsideArea)).toEqual(Array(objectCount).fill(true));
  });

  test('no rects overlap', () => {
    const overlappingRects = rects.filter((rect, index) =>
      rects.slice(0, index).some(other => areSquaresOverlapping(rect, other)),
    );

    expect(overlappingRects).toEqual([]);
  });
});
