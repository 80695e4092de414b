import { getDistance } from './geometry';
import { containsPoint, createSquareAt, insetRect } from './rect';
import { getScatterPoints } from './scatter';

const ONE_FLOWER_PER_STAR_LIMIT = 8;
const MAX_FLOWER_COUNT = 20;
const CANDIDATE_POSITIONS = getScatterPoints(160);
// The least distance from a flower's centre, as shares of its size.
const EDGE_CLEARANCE = { x: 1 / 4, y: 1 / 2 };
const OBSTACLE_CLEARANCE = 1 / 3;

/** One flower for each of the first stars; each later flower takes more stars. */
export function getFlowerCount(starTotal) {
  if (starTotal <= ONE_FLOWER_PER_STAR_LIMIT) {
    return starTotal;
  }
  const laterFlowerCount = Math.floor(
    Math.sqrt(starTotal - ONE_FLOWER_PER_STAR_LIMIT),
  );
  return Math.min(
    ONE_FLOWER_PER_STAR_LIMIT + laterFlowerCount,
    MAX_FLOWER_COUNT,
  );
}

/** Selects each point as far as possible from the points selected before it. */
function selectSpreadPoints(points, count) {
  const clearances = points.map(() => Infinity);
  const selectedPoints = [];
  while (selectedPoints.length < Math.min(count, points.length)) {
    const selectedPoint = points[clearances.indexOf(Math.max(...clearances))];
    selectedPoints.push(selectedPoint);
    points.forEach((point, index) => {
      clearances[index] = Math.min(
        clearances[index],
        getDistance(point, selectedPoint),
      );
    });
  }
  return selectedPoints;
}

/** Returns a square per flower in `area`, in growth order, clear of `obstacles`. */
export function getFlowerRects({ area, obstacles, flowerSize, flowerCount }) {
  const { left, top, width, height } = insetRect(
    area,
    flowerSize * EDGE_CLEARANCE.x,
    flowerSize * EDGE_CLEARANCE.y,
  );
  const paddedObstacles = obstacles.map(rect =>
    insetRect(rect, -flowerSize * OBSTACLE_CLEARANCE),
  );
  const candidates = CANDIDATE_POSITIONS.map(({ x, y }) => ({
    x: left + x * width,
    y: top + y * height,
  }));
  const centers = candidates.filter(
    center => !paddedObstacles.some(rect => containsPoint(rect, center)),
  );
  return selectSpreadPoints(centers, flowerCount).map(center =>
    createSquareAt(center, flowerSize),
  );
}
