import { PILL_BUTTON_SIZE } from '../../constants/tokens';
import {
  alignRect,
  createSquareAt,
  FLEX,
  insetRect,
  splitColumns,
  splitGrid,
  splitRows,
} from '../../domain/rect';
import { getCardLayout, getScrollGridLayout } from '../../domain/viewport';

export const PAINTING_RADIUS_RATIO = 0.17;

const PREFERRED_CELL_SIZE = 170;
const EASEL_ASPECT_RATIO = 2 / 3;
const MAX_EASEL_WIDTH_RATIO = 0.8;
// Shares of the easel's width.
const MASCOT_SIZE_RATIO = 0.46;
const MASCOT_CENTER_X_RATIO = 0.1;

export function getEmptyLayout({
  body,
  content,
  isLandscape,
  scale,
  spacing,
  starCounter,
}) {
  const [easelArea, button] = isLandscape
    ? splitColumns(insetRect(content, starCounter.width / 2, 0), [FLEX, FLEX])
    : splitRows(body, [FLEX, PILL_BUTTON_SIZE.height * scale + 3 * spacing]);
  const width = Math.min(
    easelArea.width * MAX_EASEL_WIDTH_RATIO,
    easelArea.height * EASEL_ASPECT_RATIO,
  );
  const easel = alignRect(easelArea, {
    width,
    height: width / EASEL_ASPECT_RATIO,
  });
  const mascotSize = width * MASCOT_SIZE_RATIO;
  const mascot = createSquareAt(
    {
      x: easel.left + width * MASCOT_CENTER_X_RATIO,
      y: easel.top + easel.height - mascotSize / 2,
    },
    mascotSize,
  );
  return { easel, mascot, button };
}

/** `firstTiles` are the screen rects of the tiles that leave room for the mascot. */
export function getGridLayout(viewport) {
  const grid = getScrollGridLayout(
    viewport,
    viewport.body,
    PREFERRED_CELL_SIZE,
  );
  const { rect, cellSize } = grid;
  const { mascot } = getCardLayout(viewport);
  const { columnCount, rowCount } = viewport.isLandscape
    ? {
        columnCount: Math.floor((mascot.left - rect.left) / cellSize),
        rowCount: 1,
      }
    : {
        columnCount: grid.columnCount,
        rowCount: Math.floor((mascot.top - rect.top) / cellSize),
      };
  const block = {
    ...rect,
    width: columnCount * cellSize,
    height: rowCount * cellSize,
  };
  const firstTiles = splitGrid(block, { columnCount, rowCount }).map(cell =>
    alignRect(cell, grid.tile),
  );
  return { grid, mascot, firstTiles };
}
