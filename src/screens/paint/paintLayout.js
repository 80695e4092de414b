import { MIN_TARGET_SIZE } from '../../constants/tokens';
import { resamplePoints } from '../../domain/geometry';
import {
  convertFromBoxPoint,
  fitGlyphBox,
  getGlyph,
} from '../../domain/glyphGeometry';
import {
  ALIGN,
  alignRect,
  alignSquare,
  fitSquare,
  FLEX,
  getCenter,
  insetRect,
  splitColumns,
  splitRows,
} from '../../domain/rect';

const PALETTE_PADDING = 6;
const PALETTE_LINE_SIZE = 68;
const DONE_BUTTON_SIZE = 76;
const MIN_CARD_ASPECT_RATIO = 0.9;
// The hint's zigzag along the first stroke, in box widths.
const SCRIBBLE_STEP = 0.09;
const SCRIBBLE_AMPLITUDE = 0.05;
const SCRIBBLE_POINT_COUNT = 8;

/** Ten cells sit in two lines of five, or in three of four if five do not fit. */
function getPaletteShape(availableLength, scale) {
  const fitsFive = availableLength >= 5 * MIN_TARGET_SIZE + 2 * PALETTE_PADDING;
  const thickness = fitsFive
    ? 2 * PALETTE_LINE_SIZE * scale
    : 3 * MIN_TARGET_SIZE;
  return {
    lineCount: fitsFive ? 2 : 3,
    lineLength: fitsFive ? 5 : 4,
    thickness: thickness + 2 * PALETTE_PADDING,
  };
}

/** The crayons fill a 4 x 2 block; the eraser and the action sit beside it. */
function getPaletteCells(palette, { lineCount, lineLength }, isLandscape) {
  const area = insetRect(palette, PALETTE_PADDING);
  const [splitAcross, splitAlong] = isLandscape
    ? [splitColumns, splitRows]
    : [splitRows, splitColumns];
  const lines = splitAcross(area, Array(lineCount).fill(FLEX)).map(line =>
    splitAlong(line, Array(lineLength).fill(FLEX)),
  );
  const [eraserCell, actionCell] =
    lineCount === 2 ? [lines[0][4], lines[1][4]] : [lines[2][1], lines[2][2]];
  return {
    palette,
    crayonCells: [...lines[0].slice(0, 4), ...lines[1].slice(0, 4)],
    eraserCell,
    actionCell,
  };
}

function getPortraitLayout({ body, header, scale, spacing, starCounter }) {
  const shape = getPaletteShape(body.width, scale);
  const [card, palette] = splitRows(body, [FLEX, shape.thickness], spacing);
  const doneButtonSize = Math.min(
    DONE_BUTTON_SIZE * scale,
    header.height + spacing,
  );
  return {
    ...getPaletteCells(palette, shape, false),
    card,
    starCounter: alignRect(header, starCounter),
    doneButton: alignSquare(header, doneButtonSize, ALIGN.right),
    mascot: null,
  };
}

/** Back and the mascot are on the left; the counter and the tick on the right. */
function getWideLandscapeLayout({ content, scale, spacing, starCounter }) {
  const shape = getPaletteShape(content.height, scale);
  const buttonSize = DONE_BUTTON_SIZE * scale;
  const [leftColumn, card, palette, rightColumn] = splitColumns(
    content,
    [buttonSize, FLEX, shape.thickness, starCounter.width],
    spacing,
  );
  return {
    ...getPaletteCells(palette, shape, true),
    card,
    starCounter,
    doneButton: alignSquare(rightColumn, buttonSize + spacing),
    mascot: fitSquare(leftColumn, ALIGN.bottom),
  };
}

/** Back, the tick and the counter share one column, which widens the canvas. */
function getNarrowLandscapeLayout({ content, scale, spacing, starCounter }) {
  const shape = getPaletteShape(content.height, scale);
  const [column, card, palette] = splitColumns(
    content,
    [starCounter.width, FLEX, shape.thickness],
    spacing,
  );
  return {
    ...getPaletteCells(palette, shape, true),
    card,
    starCounter: alignRect(column, starCounter, ALIGN.bottom),
    doneButton: fitSquare(column),
    mascot: null,
  };
}

function getLandscapeLayout(viewport) {
  const wideLayout = getWideLandscapeLayout(viewport);
  const { width, height } = wideLayout.card;
  return width >= height * MIN_CARD_ASPECT_RATIO
    ? wideLayout
    : getNarrowLandscapeLayout(viewport);
}

export function getPaintLayout(viewport) {
  return viewport.isLandscape
    ? getLandscapeLayout(viewport)
    : getPortraitLayout(viewport);
}

/** Returns a tap on the tick once there is paint, and a scribble before that. */
export function getHintPoints(itemId, layout, hasPaint) {
  if (hasPaint) {
    return [getCenter(layout.doneButton)];
  }
  const box = fitGlyphBox(itemId, layout.card);
  return resamplePoints(getGlyph(itemId).strokes[0].points, SCRIBBLE_STEP)
    .slice(0, SCRIBBLE_POINT_COUNT)
    .map(({ x, y }, index) => {
      const offset = index % 2 === 0 ? -SCRIBBLE_AMPLITUDE : SCRIBBLE_AMPLITUDE;
      return convertFromBoxPoint({ x: x + offset, y }, box);
    });
}
