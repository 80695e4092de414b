/**
 * Progress along one stroke. Distances are in box widths. A progress object has:
 * - progressIndex: the sample that the pointer has reached.
 * - coveredIndex: the last sample, in order, that has been within
 *   PATH_TOLERANCE of the pointer or was skipped. At least progressIndex.
 * - skippedCount: the samples passed while farther than PATH_TOLERANCE.
 * None of the three ever decreases.
 */
import {
  getDirection,
  getDistance,
  getDotProduct,
  resamplePoints,
} from './geometry';

export const PATH_TOLERANCE = 0.12;
export const REQUIRED_COVERAGE = 0.85;

const SAMPLE_SPACING = 0.01;
// Motion counts when it is within 60 degrees of the stroke's direction.
const MIN_DIRECTION_COSINE = 0.5;
// In samples. Keeps a backward wobble on a retraced stem (b, h, m) from
// jumping to the return pass.
const MAX_ADVANCE_PER_STEP = 6;
// PATH_TOLERANCE alone covers most of a short stroke, such as the bar of t.
const MIN_TRAVERSED_FRACTION = 0.6;

export const INITIAL_PROGRESS = {
  progressIndex: 0,
  coveredIndex: 0,
  skippedCount: 0,
};

/** Returns { x, y, tangent } every SAMPLE_SPACING along stroke.points. */
export function sampleStroke(stroke) {
  const points = resamplePoints(stroke.points, SAMPLE_SPACING);
  return points.map(({ x, y }, index) => {
    const endIndex = Math.min(index + 1, points.length - 1);
    const startIndex = Math.max(endIndex - 1, 0);
    const tangent = getDirection(points[startIndex], points[endIndex]);
    return { x, y, tangent };
  });
}

function getRequiredCount(samples) {
  return Math.ceil(samples.length * REQUIRED_COVERAGE);
}

function extendCoverage(samples, coveredIndex, point) {
  let nextIndex = coveredIndex + 1;
  while (
    nextIndex < samples.length &&
    getDistance(point, samples[nextIndex]) <= PATH_TOLERANCE
  ) {
    nextIndex++;
  }
  return nextIndex - 1;
}

/**
 * Returns the index in [firstIndex, lastIndex] of the nearest sample that is
 * within PATH_TOLERANCE of step.point and runs along step.direction, or null.
 */
function findMatchingIndex(samples, firstIndex, lastIndex, step) {
  let matchingIndex = null;
  let minDistance = PATH_TOLERANCE;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const sample = samples[index];
    const distance = getDistance(step.point, sample);
    if (
      distance <= minDistance &&
      getDotProduct(step.direction, sample.tangent) >= MIN_DIRECTION_COSINE
    ) {
      matchingIndex = index;
      minDistance = distance;
    }
  }
  return matchingIndex;
}

/**
 * Applies one short pointer movement, step = { point, direction }. Returns the
 * next progress, and whether the step followed the stroke.
 */
export function advanceProgress(samples, progress, step) {
  const coveredIndex = extendCoverage(
    samples,
    progress.coveredIndex,
    step.point,
  );
  // Skipping is capped so that REQUIRED_COVERAGE always stays attainable.
  const skipAllowance =
    samples.length - getRequiredCount(samples) - progress.skippedCount;
  const matchingIndex = findMatchingIndex(
    samples,
    progress.progressIndex,
    Math.min(coveredIndex + skipAllowance, samples.length - 1),
    step,
  );
  const progressIndex = Math.min(
    matchingIndex ?? progress.progressIndex,
    progress.progressIndex + MAX_ADVANCE_PER_STEP,
  );
  const newlySkippedCount = Math.max(progressIndex - coveredIndex, 0);
  return {
    isFollowing: matchingIndex !== null,
    progress: {
      progressIndex,
      coveredIndex: coveredIndex + newlySkippedCount,
      skippedCount: progress.skippedCount + newlySkippedCount,
    },
  };
}

/**
 * Covered samples ahead of progressIndex count only when isFollowing is false,
 * so that a stroke does not finish early under a pointer that still draws it.
 */
export function isStrokeComplete(samples, progress, { isFollowing }) {
  const { progressIndex, coveredIndex, skippedCount } = progress;
  const lastCountedIndex = isFollowing ? progressIndex : coveredIndex;
  return (
    lastCountedIndex + 1 - skippedCount >= getRequiredCount(samples) &&
    progressIndex >= samples.length * MIN_TRAVERSED_FRACTION
  );
}
