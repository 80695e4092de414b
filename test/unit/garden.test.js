import { getFlowerCount, getFlowerRects } from '../../src/domain/garden';
import { getDistance } from '../../src/domain/geometry';
import { containsPoint, getCenter } from '../../src/domain/rect';

const GARDEN = {
  area: { left: 20, top: 600, width: 360, height: 200 },
  obstacles: [{ left: 20, top: 650, width: 150, height: 150 }],
  flowerSize: 50,
};

function getFlowerCenters(flowerCount) {
  return getFlowerRects({ ...GARDEN, flowerCount }).map(getCenter);
}

test.each([
  [0, 0],
  [1, 1],
  [9, 9],
  [11, 9],
  [12, 10],
  [100_000, 20],
])('%i stars give %i flowers', (starTotal, flowerCount) => {
  expect(getFlowerCount(starTotal)).toBe(flowerCount);
});

test('all 20 flowers are centred inside the area', () => {
  const centers = getFlowerCenters(20);

  expect(
    centers.filter(center => containsPoint(GARDEN.area, center)),
  ).toHaveLength(20);
});

test('no flower is centred on an obstacle', () => {
  const [obstacle] = GARDEN.obstacles;
  const centers = getFlowerCenters(20);

  expect(centers.filter(center => containsPoint(obstacle, center))).toEqual([]);
});

test('a new flower moves no earlier flower', () => {
  expect(getFlowerCenters(6).slice(0, 5)).toEqual(getFlowerCenters(5));
});

test('the fifth flower is clear of the first four', () => {
  const centers = getFlowerCenters(5);
  const lastCenter = centers.pop();

  const distances = centers.map(center => getDistance(center, lastCenter));

  expect(Math.min(...distances)).toBeGreaterThan(GARDEN.flowerSize);
});

test('an area that obstacles cover has no flowers', () => {
  const garden = { ...GARDEN, obstacles: [GARDEN.area], flowerCount: 3 };

  expect(getFlowerRects(garden)).toEqual([]);
});
