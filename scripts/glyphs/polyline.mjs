import simplify from 'simplify-js';
import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';

const SAMPLES_PER_SEGMENT = 100;

function sampleSegment(segment) {
  return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, index) =>
    segment.getPointAtLength(
      (segment.length * (index + 1)) / SAMPLES_PER_SEGMENT,
    ),
  );
}

/**
 * Returns a polyline that stays within tolerance of the SVG path. A path with
 * only a move command gives one point.
 */
export function flattenPath(path, tolerance) {
  const properties = new SvgPathProperties(path);
  const points = [
    properties.getPointAtLength(0),
    ...properties.getParts().flatMap(sampleSegment),
  ];
  return simplify(points, tolerance, true);
}
