import { MAX_BUTTON_SIZE, MIN_TARGET_SIZE } from '../constants/tokens';
import {
  ALIGN,
  alignRect,
  alignSquare,
  clamp,
  FLEX,
  fitSquare,
  getShortSide,
  insetRect,
  splitColumns,
  splitRows,
} from './rect';

// Controls keep their size up to the widest phone, then grow with the screen.
const LARGEST_PHONE_WIDTH = 480;
const SMALL_PHONE_WIDTH = 360;
const REGULAR_PHONE_WIDTH = 390;
const COUNTER_SIZE = { width: 96, height: 52 };
const BUTTON_SIZE_RATIO = 0.25;
const FOOTER_HEIGHT_RATIO = 0.17;
const MAX_FOOTER_HEIGHT = 120;

function getBaseSpacing(shortSide) {
  if (shortSide < SMALL_PHONE_WIDTH) {
    return 8;
  }
  return shortSide < REGULAR_PHONE_WIDTH ? 12 : 16;
}

/**
 * Describes the measured screen. `content` is the safe area less a margin, and
 * splits into `header`, which holds `backButton` and `starCounter`, and `body`.
 * `scale` is 1 on a phone and more on a tablet. `spacing` is the gap between rects.
 */
export function createViewport({ width, height }, insets) {
  const safeArea = {
    left: insets.left,
    top: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
  const shortSide = getShortSide(safeArea);
  const scale = Math.max(1, shortSide / LARGEST_PHONE_WIDTH);
  const spacing = getBaseSpacing(shortSide) * scale;
  const content = insetRect(safeArea, spacing);
  const [header, body] = splitRows(
    content,
    [MIN_TARGET_SIZE * scale, FLEX],
    spacing,
  );
  const counterSize = {
    width: COUNTER_SIZE.width * scale,
    height: COUNTER_SIZE.height * scale,
  };

  return {
    width,
    height,
    isLandscape: width > height,
    scale,
    spacing,
    content,
    header,
    body,
    backButton: fitSquare(header, ALIGN.left),
    starCounter: alignRect(header, counterSize, ALIGN.right),
  };
}

function getButtonSize({ content, scale }) {
  return clamp(
    getShortSide(content) * BUTTON_SIZE_RATIO,
    MIN_TARGET_SIZE,
    MAX_BUTTON_SIZE * scale,
  );
}

function getPortraitCardLayout(viewport) {
  const { body, scale, spacing } = viewport;
  const buttonSize = getButtonSize(viewport);
  const footerHeight = clamp(
    body.height * FOOTER_HEIGHT_RATIO,
    buttonSize,
    MAX_FOOTER_HEIGHT * scale,
  );
  const [card, footer] = splitRows(body, [FLEX, footerHeight], spacing);
  return {
    card,
    leftButton: alignSquare(footer, buttonSize, ALIGN.left),
    rightButton: alignSquare(footer, buttonSize, ALIGN.right),
    mascot: fitSquare(footer),
  };
}

function getLandscapeCardLayout(viewport) {
  const { content, spacing, starCounter } = viewport;
  const buttonSize = getButtonSize(viewport);
  const [leftColumn, card, rightColumn] = splitColumns(
    content,
    [buttonSize, FLEX, starCounter.width],
    spacing,
  );
  return {
    card,
    leftButton: alignSquare(leftColumn, buttonSize),
    rightButton: alignSquare(rightColumn, buttonSize),
    mascot: fitSquare(rightColumn, ALIGN.bottom),
  };
}

/** Returns the rects of a screen with one card, two buttons and the mascot. */
export function getCardLayout(viewport) {
  return viewport.isLandscape
    ? getLandscapeCardLayout(viewport)
    : getPortraitCardLayout(viewport);
}

/**
 * Lays out a scrolling grid of square cells from the top of `area` to the
 * screen's bottom edge. `tile` is a cell less half the spacing on every side.
 */
export function getScrollGridLayout(
  { height, scale, spacing },
  area,
  preferredCellSize,
) {
  const { left, top, width } = insetRect(area, -spacing / 2);
  const columnCount = Math.max(
    1,
    Math.round(width / (preferredCellSize * scale)),
  );
  const cellSize = width / columnCount;
  const cell = { left: 0, top: 0, width: cellSize, height: cellSize };
  return {
    rect: { left, top, width, height: height - top },
    columnCount,
    cellSize,
    tile: insetRect(cell, spacing / 2),
    bottomPadding: height - area.top - area.height,
  };
}
