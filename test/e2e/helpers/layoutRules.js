const MIN_TARGET_SIZE = 64;
// The browser rounds lengths to 1/64 dp, and scroll extents to 1 dp.
const LENGTH_TOLERANCE = 0.05;
const SCROLL_TOLERANCE = 1;

function getSafeBounds({ width, height, insets = {} }) {
  const { left = 0, top = 0, right = 0, bottom = 0 } = insets;
  return { left, top, right: width - right, bottom: height - bottom };
}

function intersectBounds(first, second) {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the area that is inside safeBounds, or can be scrolled into them. */
function getReachableBounds({ scrollArea }, safeBounds) {
  if (!scrollArea) {
    return safeBounds;
  }
  const bounds = intersectBounds(scrollArea.rect, safeBounds);
  return {
    ...bounds,
    top: bounds.top - scrollArea.overflowTop - SCROLL_TOLERANCE,
    bottom: bounds.bottom + scrollArea.overflowBottom + SCROLL_TOLERANCE,
  };
}

function isInside(rect, bounds) {
  const overflow = Math.max(
    bounds.left - rect.left,
    bounds.top - rect.top,
    rect.right - bounds.right,
    rect.bottom - bounds.bottom,
  );
  return overflow <= LENGTH_TOLERANCE;
}

/** Beside a fixed target, a scrolling one can be at any height of its area. */
function getOccupiedBounds({ rect, scrollArea }, otherTarget) {
  if (!scrollArea || otherTarget.scrollArea) {
    return rect;
  }
  return { ...rect, top: scrollArea.rect.top, bottom: scrollArea.rect.bottom };
}

function areOverlapping(first, second) {
  const { left, top, right, bottom } = intersectBounds(
    getOccupiedBounds(first, second),
    getOccupiedBounds(second, first),
  );
  return Math.min(right - left, bottom - top) > LENGTH_TOLERANCE;
}

function formatTarget({ label, rect }) {
  const [left, top, width, height] = [
    rect.left,
    rect.top,
    rect.width,
    rect.height,
  ].map(length => length.toFixed(1));
  return `"${label}" (${width}x${height} at ${left},${top})`;
}

/** Returns a message for each rule that `targets`, from getTargets, break. */
export function findLayoutViolations(targets, screenSize) {
  const safeBounds = getSafeBounds(screenSize);
  const violations = [];
  for (const [index, target] of targets.entries()) {
    const { rect } = target;
    const name = formatTarget(target);
    if (
      Math.min(rect.width, rect.height) <
      MIN_TARGET_SIZE - LENGTH_TOLERANCE
    ) {
      violations.push(`${name} is smaller than ${MIN_TARGET_SIZE} dp`);
    }
    if (!isInside(rect, getReachableBounds(target, safeBounds))) {
      violations.push(`${name} is outside the safe area`);
    }
    for (const otherTarget of targets.slice(index + 1)) {
      if (areOverlapping(target, otherTarget)) {
        violations.push(`${name} overlaps ${formatTarget(otherTarget)}`);
      }
    }
  }
  return violations;
}
