import { MAX_BUTTON_SIZE, MIN_TARGET_SIZE } from '../../constants/tokens';
import {
  ALIGN,
  alignRect,
  alignSquare,
  clamp,
  fitSquare,
  FLEX,
  splitColumns,
  splitGrid,
  splitRows,
} from '../../domain/rect';

const TILE_ASPECT_RATIO = 1.18;
const MIN_GROUND_HEIGHT = 88;
const MIN_GROUND_HEIGHT_RATIO = 0.25;
const MIN_GALLERY_BUTTON_SIZE = MIN_TARGET_SIZE + 8;
const WORDMARK_ROW_HEIGHT = 56;
// A portrait screen with this much height to spare gives the wordmark a row.
const WORDMARK_ROW_THRESHOLD = 220;
// Shares of the ground's width and height.
const MAX_MASCOT_WIDTH_RATIO = 0.42;
const GALLERY_BUTTON_HEIGHT_RATIO = 0.7;

function getTileGridHeight({ body, spacing }, { columnCount, rowCount }) {
  const tileWidth = (body.width - spacing * (columnCount - 1)) / columnCount;
  return rowCount * tileWidth * TILE_ASPECT_RATIO + spacing * (rowCount - 1);
}

/** Returns the rects [wordmark, tiles, ground]. */
function splitBody(viewport, grid) {
  const { body, header, isLandscape, scale, spacing, starCounter } = viewport;
  const minGroundHeight = Math.max(
    MIN_GROUND_HEIGHT * scale,
    body.height * MIN_GROUND_HEIGHT_RATIO,
  );
  const tilesHeight = Math.min(
    getTileGridHeight(viewport, grid),
    body.height - minGroundHeight - spacing,
  );

  if (body.height - tilesHeight >= WORDMARK_ROW_THRESHOLD * scale) {
    const [row, ...otherRows] = splitRows(
      body,
      [WORDMARK_ROW_HEIGHT * scale, tilesHeight, FLEX],
      spacing,
    );
    const wordmark = {
      ...row,
      top: row.top - spacing,
      height: row.height + spacing,
    };
    return [wordmark, ...otherRows];
  }
  const [, wordmark] = splitColumns(
    header,
    [starCounter.width, FLEX, isLandscape ? starCounter.width : header.height],
    spacing / 2,
  );
  return [wordmark, ...splitRows(body, [tilesHeight, FLEX], spacing)];
}

export function getHomeLayout(viewport) {
  const { header, isLandscape, scale, spacing, starCounter } = viewport;
  const grid = isLandscape
    ? { columnCount: 4, rowCount: 1 }
    : { columnCount: 2, rowCount: 2 };
  const [wordmark, tiles, ground] = splitBody(viewport, grid);
  const mascotSize = Math.min(
    ground.height,
    ground.width * MAX_MASCOT_WIDTH_RATIO,
  );
  const galleryButtonSize = clamp(
    ground.height * GALLERY_BUTTON_HEIGHT_RATIO,
    MIN_GALLERY_BUTTON_SIZE,
    MAX_BUTTON_SIZE * scale,
  );

  return {
    starCounter: alignRect(header, starCounter, ALIGN.left),
    gateButton: fitSquare(header, ALIGN.right),
    wordmark,
    isHeaderFull: wordmark.top === header.top,
    tiles: splitGrid(tiles, grid, spacing),
    ground,
    horizonY: ground.top - spacing,
    mascot: alignSquare(ground, mascotSize, ALIGN.bottomLeft),
    galleryButton: alignSquare(ground, galleryButtonSize, ALIGN.bottomRight),
  };
}
