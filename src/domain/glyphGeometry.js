import { CARD_PADDING_RATIO } from '../constants/tokens';
import GLYPHS from '../content/glyphs.json';
import { alignSquare, getShortSide, insetRect } from './rect';

/** Glyph paths and paint strokes use a square box of this many units. */
export const BOX_UNITS = 1000;

/** Width of the limbs of a glyph's svgPath, in box units. */
export const OUTLINE_LIMB_WIDTH = 180;

/** Stroke width of a glyph on a tile or card, as a share of the cap height. */
const TEXT_STROKE_RATIO = 0.19;

// Covers half of the widest limb and its outline.
const INK_MARGIN = 100;

/** Returns { strokes, svgPath, bounds, writingLines }; see docs/letterforms.md. */
export function getGlyph(itemId) {
  return GLYPHS[itemId];
}

function expandBounds({ x, y, width, height }, margin) {
  return insetRect({ left: x, top: y, width, height }, -margin);
}

/** Returns the rect, in box units, that Trace and Paint draw within. */
export function getInkRect(itemId) {
  return expandBounds(getGlyph(itemId).bounds, INK_MARGIN);
}

/** Returns the rect, in box units, that one stroke of a glyph draws within. */
export function getStrokeInkRect({ points }) {
  const xValues = points.map(point => point.x * BOX_UNITS);
  const yValues = points.map(point => point.y * BOX_UNITS);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  const width = Math.max(...xValues) - x;
  const height = Math.max(...yValues) - y;
  return expandBounds({ x, y, width, height }, INK_MARGIN);
}

/**
 * Returns the glyph's box, centred on `card` and sized so that its ink fills
 * the card. The empty sides of a narrow glyph's box overflow the card.
 */
export function fitGlyphBox(itemId, card) {
  const area = insetRect(card, getShortSide(card) * CARD_PADDING_RATIO);
  const inkRect = getInkRect(itemId);
  const unitSize = Math.min(
    area.width / inkRect.width,
    area.height / inkRect.height,
  );
  return alignSquare(area, unitSize * BOX_UNITS);
}

/** Converts a point in dp to the 0-1 range of `box`. */
export function convertToBoxPoint({ x, y }, box) {
  return { x: (x - box.left) / box.width, y: (y - box.top) / box.height };
}

/** Converts a point in the 0-1 range of `box` to dp. */
export function convertFromBoxPoint({ x, y }, box) {
  return { x: box.left + x * box.width, y: box.top + y * box.height };
}

/**
 * Measures a glyph as drawn on tiles and cards. `inkRect` and `strokeWidth` are
 * in box units; `width`, `height` and `topOffset` are multiples of the cap height.
 */
export function getTextMetrics(itemId) {
  const { bounds, writingLines } = getGlyph(itemId);
  const capHeight = writingLines.baseline - writingLines.headline;
  const strokeWidth = capHeight * TEXT_STROKE_RATIO;
  // The margin exceeds half the stroke width so that antialiasing is not cut.
  const inkRect = expandBounds(bounds, strokeWidth * 0.75);
  return {
    inkRect,
    strokeWidth,
    width: inkRect.width / capHeight,
    height: inkRect.height / capHeight,
    topOffset: (bounds.y - writingLines.headline) / capHeight,
  };
}

/** Returns the largest cap height at which itemIds fit side by side in a rect. */
export function fitCapHeight(itemIds, { width, height }) {
  const metrics = itemIds.map(getTextMetrics);
  const rowWidth = metrics.reduce((sum, glyph) => sum + glyph.width, 0);
  const rowHeight = Math.max(
    ...metrics.map(glyph => glyph.topOffset + glyph.height),
  );
  return Math.min(width / rowWidth, height / rowHeight);
}

export function formatViewBox({ left, top, width, height }) {
  return `${left} ${top} ${width} ${height}`;
}

export function joinStrokePaths(strokes) {
  return strokes.map(stroke => stroke.path).join('');
}
