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
const CRAYONS_PER_LINE = 4;
const DONE_BUTTON_SIZE = 76;
const MIN_CARD_ASPECT_RATIO = 0.9;
// The hint's zigzag along the first stroke, in box widths.
const SCRIBBLE_STEP = 0.09;
const SCRIBBLE_AMPLITUDE = 0.05;
const SCRIBBLE_POINT_COUNT = 8;

/** Ten cells sit in two lines of five, or in three of four if five do not fit. */
function getPaletteShape(availableLength, scale) {
  const padding = 2 * PALETTE_PADDING;
  const longShape = {
    lineCount: 2,
    lineLength: CRAYONS_PER_LINE + 1,
    thickness: 2 * PALETTE_LINE_SIZE * scale + padding,
  };
  const shortShape = {
    lineCount: 3,
    lineLength: CRAYONS_PER_LINE,
    thickness: 3 * MIN_TARGET_SIZE + padding,
  };
  const requiredLength = longShape.lineLength * MIN_TARGET_SIZE + padding;
  return availableLength >= requiredLength ? longShape : shortShape;
}

/** The eraser and the action end the two crayon lines, or are centred in a third. */
function getPaletteCells(palette, { lineCount, lineLength }, isLandscape) {
  const area = insetRect(palette, PALETTE_PADDING);
  const [splitAcross, splitAlong] = isLandscape
    ? [splitColumns, splitRows]
    : [splitRows, splitColumns];
  const lines = splitAcross(area, Array(lineCount).fill(FLEX)).map(line =>
    splitAlong(line, Array(lineLength).fill(FLEX)),
  );
  const [firstLine, secondLine, thirdLine] = lines;
  const crayonLines = [firstLine, secondLine];
  const [eraserCell, actionCell] = thirdLine
    ? thirdLine.slice(1, -1)
    : crayonLines.map(line => line.at(-1));
  return {
    palette,
    crayonCells: crayonLines.flatMap(line => line.slice(0, CRAYONS_PER_LINE)),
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
