import { COLORS, CRAYON_COLORS } from '../constants/tokens';
import { getDistance } from './geometry';
import { BOX_UNITS } from './glyphGeometry';
import { appendStroke, getPointCount } from './paintLayers';
import {
  clipSegment,
  isTouchingGlyph,
  MIN_POINT_SPACING,
} from './paintSegment';

export const ERASER = 'eraser';

const CRAYON_WIDTH = 100;
const ERASER_WIDTH = 140;
// A child's tap slides, so a stroke that stays this near its start is a tap.
const MIN_DRAG_DISTANCE = CRAYON_WIDTH;
// A move redraws the whole live stroke, so a long drag becomes several strokes.
const MAX_STROKE_POINT_COUNT = 200;
const MAX_POINT_COUNT = 100_000;
/**
 * An unsaved painting. A stroke is { color, width, points: [x0, y0, x1, ...] }
 * in integer box units. paintLayers.js describes `layers`.
 */
export const EMPTY_DRAFT = {
  layers: [],
  liveStroke: null,
  // The finger's last recorded position, which can be outside the box.
  pointer: null,
  pointCount: 0,
  // True once a crayon has touched the letter.
  hasPaint: false,
  // The draft that Undo restores.
  clearedDraft: null,
  isSaving: false,
};

export const isDraftFull = draft => draft.pointCount >= MAX_POINT_COUNT;

function finishStroke(draft) {
  if (!draft.liveStroke) {
    return draft;
  }
  return {
    ...draft,
    layers: appendStroke(draft.layers, draft.liveStroke),
    liveStroke: null,
  };
}

export function getDraftStrokes(draft) {
  return finishStroke(draft).layers.flatMap(layer => layer.strokes);
}

function createStroke(tool, points) {
  // The eraser paints the letter's fill colour, which needs no SVG mask.
  return tool === ERASER
    ? { color: COLORS.white, width: ERASER_WIDTH, points }
    : { color: CRAYON_COLORS[tool], width: CRAYON_WIDTH, points };
}

function canExtendStroke(stroke, nextStroke) {
  const [endX, endY] = stroke.points.slice(-2);
  const [startX, startY] = nextStroke.points;
  return (
    stroke.color === nextStroke.color &&
    getPointCount(stroke) < MAX_STROKE_POINT_COUNT &&
    endX === startX &&
    endY === startY
  );
}

/** Joins `stroke` to the live stroke if it continues it, or else replaces it. */
function addStroke(draft, stroke) {
  const { liveStroke, pointCount } = draft;
  if (liveStroke && canExtendStroke(liveStroke, stroke)) {
    const points = liveStroke.points.concat(stroke.points.slice(2));
    return {
      ...draft,
      liveStroke: { ...liveStroke, points },
      pointCount: pointCount + getPointCount(stroke) - 1,
    };
  }
  return {
    ...finishStroke(draft),
    liveStroke: stroke,
    pointCount: pointCount + getPointCount(stroke),
  };
}

function paintSegment(draft, start, end, { tool, itemId }) {
  const points = clipSegment(start, end);
  if (points.length === 0) {
    return { ...draft, pointer: end };
  }
  const stroke = createStroke(
    tool,
    points.flatMap(({ x, y }) => [x, y]),
  );
  const nextDraft = { ...addStroke(draft, stroke), pointer: end };

  const needsHitTest =
    tool !== ERASER && (!draft.hasPaint || draft.clearedDraft);
  if (needsHitTest && isTouchingGlyph(points, stroke.width, itemId)) {
    const [x, y] = nextDraft.liveStroke.points;
    const isDrag = getDistance({ x, y }, points.at(-1)) >= MIN_DRAG_DISTANCE;
    return {
      ...nextDraft,
      hasPaint: true,
      clearedDraft: isDrag ? null : draft.clearedDraft,
    };
  }
  return nextDraft;
}

/**
 * Applies a pointer event { type, x, y }, with x and y in the 0-1 box.
 * `context` is { tool, itemId }, where tool is a crayon name or ERASER.
 */
export function applyPaintEvent(draft, { type, x, y }, context) {
  if (type === 'up') {
    return { ...finishStroke(draft), pointer: null };
  }
  // A NaN in an SVG path throws natively on Android.
  if (draft.isSaving || isDraftFull(draft) || !Number.isFinite(x + y)) {
    return draft;
  }
  const point = { x: Math.round(x * BOX_UNITS), y: Math.round(y * BOX_UNITS) };
  if (type === 'down') {
    return paintSegment(finishStroke(draft), point, point, context);
  }
  if (!draft.pointer || getDistance(draft.pointer, point) < MIN_POINT_SPACING) {
    return draft;
  }
  return paintSegment(draft, draft.pointer, point, context);
}

export function clearDraft(draft) {
  if (draft.isSaving) {
    return draft;
  }
  return { ...EMPTY_DRAFT, clearedDraft: finishStroke(draft) };
}

/** Restores the cleared paint beneath anything painted since. */
export function undoClear(draft) {
  const { clearedDraft } = draft;
  if (draft.isSaving || !clearedDraft) {
    return draft;
  }
  return {
    ...EMPTY_DRAFT,
    layers: getDraftStrokes(draft).reduce(appendStroke, clearedDraft.layers),
    pointCount: clearedDraft.pointCount + draft.pointCount,
    hasPaint: clearedDraft.hasPaint || draft.hasPaint,
  };
}
