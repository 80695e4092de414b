// The R2 low-discrepancy sequence: any prefix covers the unit square evenly.
const PLASTIC_RATIO = 1.324717957;

/** Returns `count` points in the unit square that look random and never clump. */
export function getScatterPoints(count) {
  return Array.from({ length: count }, (_, index) => ({
    x: (0.5 + index / PLASTIC_RATIO) % 1,
    y: (0.5 + index / PLASTIC_RATIO ** 2) % 1,
  }));
}
