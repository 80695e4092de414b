import clipPolyline from 'lineclip';
import { getDistance, getDistanceToPolyline, resamplePoints } from './geometry';
import { BOX_UNITS, getGlyph, OUTLINE_LIMB_WIDTH } from './glyphGeometry';

/** Lengths and points here are in box units. */
export const MIN_POINT_SPACING = 20;

// Paint must reach this far into the letter to show beside the outline.
const MIN_VISIBLE_OVERLAP = 15;
const BOX_BOUNDS = [0, 0, BOX_UNITS, BOX_UNITS];

/** Returns the part of a segment inside the box: two points, one point or none. */
export function clipSegment(start, end) {
  const segment = [start, end].map(({ x, y }) => [x, y]);
  const [clippedSegment] = clipPolyline(segment, BOX_BOUNDS);
  if (!clippedSegment) {
    return [];
  }
  const points = clippedSegment.map(([x, y]) => ({
    x: Math.round(x),
    y: Math.round(y),
  }));
  return getDistance(points[0], points.at(-1)) < MIN_POINT_SPACING
    ? [points.at(-1)]
    : points;
}

export function isTouchingGlyph(points, strokeWidth, itemId) {
  const maxDistance =
    (OUTLINE_LIMB_WIDTH + strokeWidth) / 2 - MIN_VISIBLE_OVERLAP;
  return resamplePoints(points, MIN_POINT_SPACING).some(({ x, y }) => {
    const boxPoint = { x: x / BOX_UNITS, y: y / BOX_UNITS };
    return getGlyph(itemId).strokes.some(
      stroke =>
        getDistanceToPolyline(boxPoint, stroke.points) * BOX_UNITS <=
        maxDistance,
    );
  });
}
