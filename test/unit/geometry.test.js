import {
  getDirection,
  getDistance,
  getDistanceToPolyline,
  getDotProduct,
  interpolatePoints,
  resamplePoints,
} from '../../src/domain/geometry';

const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

test('getDistance returns the Euclidean distance', () => {
  expect(getDistance({ x: 1, y: 1 }, { x: 4, y: 5 })).toBe(5);
});

test('getDotProduct sums the products of the coordinates', () => {
  expect(getDotProduct({ x: 2, y: 3 }, { x: 4, y: -1 })).toBe(5);
});

test('interpolatePoints returns the point at the given fraction', () => {
  expect(interpolatePoints({ x: 2, y: 0 }, { x: 6, y: 8 }, 0.25)).toEqual({
    x: 3,
    y: 2,
  });
});

describe('getDirection', () => {
  test('returns a unit vector', () => {
    expect(getDirection({ x: 1, y: 1 }, { x: 4, y: 5 })).toEqual({
      x: 0.6,
      y: 0.8,
    });
  });

  test('returns the zero vector for equal points', () => {
    expect(getDirection({ x: 1, y: 1 }, { x: 1, y: 1 })).toEqual({
      x: 0,
      y: 0,
    });
  });
});

describe('resamplePoints', () => {
  test('measures the spacing along the polyline, around a corner', () => {
    const points = createPoints([0, 0], [3, 0], [3, 3]);

    expect(resamplePoints(points, 2)).toEqual(
      createPoints([0, 0], [2, 0], [3, 1], [3, 3]),
    );
  });

  test('adjusts a spacing that does not divide the length', () => {
    const points = createPoints([0, 0], [9, 0]);

    expect(resamplePoints(points, 4)).toEqual(
      createPoints([0, 0], [4.5, 0], [9, 0]),
    );
  });

  test('keeps both ends of a polyline shorter than the spacing', () => {
    const points = createPoints([0, 0], [1, 0]);

    expect(resamplePoints(points, 10)).toEqual(createPoints([0, 0], [1, 0]));
  });

  test('ignores duplicate points', () => {
    const points = createPoints([0, 0], [0, 0], [1, 0], [1, 0], [2, 0]);

    expect(resamplePoints(points, 1)).toEqual(
      createPoints([0, 0], [1, 0], [2, 0]),
    );
  });

  test('returns one sample for a single point', () => {
    expect(resamplePoints([{ x: 2, y: 3 }], 1)).toEqual([{ x: 2, y: 3 }]);
  });

  test('returns no samples for no points', () => {
    expect(resamplePoints([], 1)).toEqual([]);
  });
});

describe('getDistanceToPolyline', () => {
  const corner = createPoints([0, 0], [10, 0], [10, 10]);

  test('measures to the interior of the nearest segment', () => {
    expect(getDistanceToPolyline({ x: 8, y: 5 }, corner)).toBe(2);
  });

  test('measures to the first point from before the start', () => {
    expect(getDistanceToPolyline({ x: -3, y: 4 }, corner)).toBe(5);
  });

  test('measures to the last point from beyond the end', () => {
    expect(getDistanceToPolyline({ x: 13, y: 14 }, corner)).toBe(5);
  });

  test('accepts a single point', () => {
    expect(getDistanceToPolyline({ x: 3, y: 4 }, [{ x: 0, y: 0 }])).toBe(5);
  });

  test('accepts duplicate points', () => {
    const points = createPoints([0, 0], [0, 0]);

    expect(getDistanceToPolyline({ x: 3, y: 4 }, points)).toBe(5);
  });
});
