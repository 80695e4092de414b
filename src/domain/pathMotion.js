/** Returns the position at `fraction` (0 to 1) along evenly spaced points. */
export function getPointAtFraction(points, fraction) {
  'worklet';
  const position = fraction * (points.length - 1);
  const start = points[Math.floor(position)];
  const end = points[Math.ceil(position)];
  const remainder = position % 1;
  return {
    x: start.x + (end.x - start.x) * remainder,
    y: start.y + (end.y - start.y) * remainder,
  };
}
