/** Builds the paint outline. Lengths are in box units. */
import ClipperLib from 'clipper-lib';
import fitCurve from 'fit-curve';
import simplify from 'simplify-js';
import svgPath from 'svgpath';
import { flattenPath } from './polyline.mjs';

const OUTLINE_WIDTH = 180;
const FLATTENING_TOLERANCE = 0.01;
const MAX_SQUARED_FIT_ERROR = 0.3;
// Clipper computes in integers.
const CLIPPER_SCALE = 10_000;
// At FLATTENING_TOLERANCE, a curve's edges are shorter and turn less than these.
const MIN_LINE_LENGTH = 20;
const MIN_CORNER_RADIANS = 0.1;

/** Returns the boundary polygons of the union of the widened paths. */
function offsetPaths(paths) {
  const offsetter = new ClipperLib.ClipperOffset();
  offsetter.ArcTolerance = FLATTENING_TOLERANCE * CLIPPER_SCALE;
  for (const path of paths) {
    const vertices = flattenPath(path, FLATTENING_TOLERANCE).map(point => ({
      X: Math.round(point.x * CLIPPER_SCALE),
      Y: Math.round(point.y * CLIPPER_SCALE),
    }));
    offsetter.AddPath(
      vertices,
      ClipperLib.JoinType.jtRound,
      ClipperLib.EndType.etOpenRound,
    );
  }
  const polygons = [];
  offsetter.Execute(polygons, (OUTLINE_WIDTH / 2) * CLIPPER_SCALE);
  return polygons.map(polygon =>
    polygon.map(({ X, Y }) => ({ x: X / CLIPPER_SCALE, y: Y / CLIPPER_SCALE })),
  );
}

function getEdge(start, end) {
  const x = end.x - start.x;
  const y = end.y - start.y;
  return { x, y, length: Math.hypot(x, y), angle: Math.atan2(y, x) };
}

/** True at a corner, an end of a straight line, or an extremum of x or y. */
function isAnchorVertex(previous, vertex, next) {
  const incoming = getEdge(previous, vertex);
  const outgoing = getEdge(vertex, next);
  const isCorner =
    Math.cos(outgoing.angle - incoming.angle) < Math.cos(MIN_CORNER_RADIANS);
  const isLineEnd =
    Math.max(incoming.length, outgoing.length) >= MIN_LINE_LENGTH;
  const isExtremum = incoming.x * outgoing.x < 0 || incoming.y * outgoing.y < 0;
  return isCorner || isLineEnd || isExtremum;
}

function splitAtAnchors(points) {
  const sections = [];
  let startIndex = 0;
  for (let index = 1; index < points.length - 1; index++) {
    if (isAnchorVertex(points[index - 1], points[index], points[index + 1])) {
      sections.push(points.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return [...sections, points.slice(startIndex)];
}

function formatSection(points) {
  const coordinates = points.map(({ x, y }) => [x, y]);
  if (coordinates.length === 2) {
    return `L${coordinates[1].join(' ')}`;
  }
  return fitCurve(coordinates, MAX_SQUARED_FIT_ERROR)
    .map(curve => `C${curve.slice(1).flat().join(' ')}`)
    .join('');
}

function formatPolygon(polygon) {
  const [start] = polygon;
  const points = simplify([...polygon, start], FLATTENING_TOLERANCE, true);
  const commands = splitAtAnchors(points).map(formatSection).join('');
  return `M${start.x} ${start.y}${commands}Z`;
}

/**
 * Returns one overlap-free SVG path around the centre-line paths. It uses
 * curves because a polygon with integer vertices looks faceted on a tablet.
 */
export function createOutline(paths) {
  const outline = offsetPaths(paths).map(formatPolygon).join('');
  return svgPath(outline).round(0).toString();
}
