import { getObjectFrames } from '../../src/domain/objectGrid';
import { containsPoint, getCenter } from '../../src/domain/rect';

const AREA = { left: 10, top: 20, width: 480, height: 360 };
const OBJECT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function getRowLengths(frames) {
  const rowTops = new Set(frames.map(frame => frame.top));
  return [...rowTops].map(
    top => frames.filter(frame => frame.top === top).length,
  );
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
  expect(getObjectFrames(AREA, 1)).toEqual([
    { left: 70, top: 20, width: 360, height: 360 },
  ]);
});

test('ten objects form rows of 4, 3 and 3', () => {
  expect(getRowLengths(getObjectFrames(AREA, 10))).toEqual([4, 3, 3]);
});

test('ten objects form two rows of 5 in a wide area', () => {
  const frames = getObjectFrames({ ...AREA, height: 200 }, 10);

  expect(getRowLengths(frames)).toEqual([5, 5]);
});

test('a shorter row is centred', () => {
  const lastFrame = getObjectFrames(AREA, 3).at(-1);

  expect(getCenter(lastFrame).x).toBe(250);
});

describe.each(OBJECT_COUNTS)('with objectCount %i', objectCount => {
  const frames = getObjectFrames(AREA, objectCount);

  test('each object has a frame inside the area', () => {
    expect(frames.map(isInsideArea)).toEqual(Array(objectCount).fill(true));
  });

  test('no frames overlap', () => {
    const overlappingFrames = frames.filter((frame, index) =>
      frames.slice(0, index).some(other => areSquaresOverlapping(frame, other)),
    );

    expect(overlappingFrames).toEqual([]);
  });
});
