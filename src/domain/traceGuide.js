import { getDistance, getPolylineLength } from './geometry';
import { BOX_UNITS } from './glyphGeometry';
import { createSquareAt } from './rect';

/** Width of a traced stroke, in box units. */
export const TRACE_STROKE_WIDTH = 150;

const ARROW_SAMPLE_INTERVAL = 16;
// This many samples before the end marker have no arrow.
const END_CLEARANCE = ARROW_SAMPLE_INTERVAL * 0.8;
// Markers closer than this, in box widths, would overlap.
const MIN_MARKER_DISTANCE = 0.11;
const DEMO_DURATION_PER_SAMPLE = 13;
const MIN_DEMO_STROKE_DURATION = 500;

export function getDemoStrokeDuration(samples) {
  return Math.max(
    MIN_DEMO_STROKE_DURATION,
    samples.length * DEMO_DURATION_PER_SAMPLE,
  );
}

/** Returns the sample index of the first arrow that the green dot has not reached. */
export function getFirstArrowIndex(progressIndex) {
  return (
    (Math.round(progressIndex / ARROW_SAMPLE_INTERVAL) + 1) *
    ARROW_SAMPLE_INTERVAL
  );
}

/**
 * Returns the samples that show an arrow, and the one that shows the end star.
 * Where a stroke doubles back (b, h, m), later markers wait until the earlier
 * ones are passed, and `end` is null.
 */
export function getGuideMarkers(samples, firstArrowIndex) {
  const arrows = [];
  const isClear = sample =>
    arrows.every(arrow => getDistance(arrow, sample) >= MIN_MARKER_DISTANCE);
  const lastArrowIndex = samples.length - END_CLEARANCE;

  for (
    let index = firstArrowIndex;
    index < lastArrowIndex;
    index += ARROW_SAMPLE_INTERVAL
  ) {
    if (!isClear(samples[index])) {
      return { arrows, end: null };
    }
    arrows.push(samples[index]);
  }
  const lastSample = samples.at(-1);
  return { arrows, end: isClear(lastSample) ? lastSample : null };
}

/** Returns a square on `sample`, in dp, whose side is sizeRatio of the box. */
export function getMarkerRect({ x, y }, boxSize, sizeRatio) {
  return createSquareAt(
    { x: x * boxSize, y: y * boxSize },
    sizeRatio * boxSize,
  );
}

/** Returns an SVG path through `samples`, in box units. */
export function formatSamplePath(samples) {
  const formatCoordinate = value => (value * BOX_UNITS).toFixed(1);
  const pairs = samples.map(
    ({ x, y }) => `${formatCoordinate(x)} ${formatCoordinate(y)}`,
  );
  return `M${pairs.join(' ')}`;
}

/** Returns the length of the line through `samples`, in box units. */
export function getSamplePathLength(samples) {
  return getPolylineLength(samples) * BOX_UNITS;
}
