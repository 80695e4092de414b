import { MIN_TARGET_SIZE } from '../../constants/tokens';
import { getObjectRects } from '../../domain/objectGrid';
import {
  alignRect,
  fitSquare,
  FLEX,
  getCenter,
  getShortSide,
  insetRect,
  splitColumns,
  splitRows,
} from '../../domain/rect';

const SIDE_BY_SIDE_ASPECT_RATIO = 1.1;
const PADDING_RATIO = 0.04;
// Ten objects need four targets in a row.
const MIN_OBJECTS_WIDTH = 4 * MIN_TARGET_SIZE;
const OBJECTS_WIDTH_RATIO = 0.62;
const STACKED_HEIGHT_RATIOS = { glyphs: 0.27, word: 0.125 };
// Side by side, the glyphs and the word form a text area in the left column.
const TEXT_AREA_HEIGHT_RATIO = 0.8;
const MAX_TEXT_AREA_ASPECT_RATIO = 1.5;
const TEXT_AREA_WORD_RATIO = 0.3;

function splitStacked(area, padding) {
  const [glyphs, picture, word] = splitRows(
    insetRect(area, 0, padding / 2),
    [
      area.height * STACKED_HEIGHT_RATIOS.glyphs,
      FLEX,
      area.height * STACKED_HEIGHT_RATIOS.word,
    ],
    padding / 2,
  );
  return { glyphs, picture, word };
}

function splitSideBySide(area, padding, item) {
  const pictureWidth =
    item.kind === 'number'
      ? Math.max(MIN_OBJECTS_WIDTH, area.width * OBJECTS_WIDTH_RATIO)
      : area.width / 2;
  const [column, picture] = splitColumns(
    area,
    [FLEX, pictureWidth],
    padding / 2,
  );
  const textArea = alignRect(column, {
    width: column.width,
    height: Math.min(
      column.height * TEXT_AREA_HEIGHT_RATIO,
      column.width * MAX_TEXT_AREA_ASPECT_RATIO,
    ),
  });
  const [glyphs, word] = splitRows(textArea, [
    FLEX,
    textArea.height * TEXT_AREA_WORD_RATIO,
  ]);
  return { glyphs, picture, word };
}

/** Returns the rects { glyphs, picture, word } in the coordinates of `card`. */
export function getCardParts(item, card) {
  const padding = getShortSide(card) * PADDING_RATIO;
  const area = insetRect(card, padding);
  return card.width > card.height * SIDE_BY_SIDE_ASPECT_RATIO
    ? splitSideBySide(area, padding, item)
    : splitStacked(area, padding);
}

/** Returns the screen position of a hint from getCardHint. */
export function getHintPoint({ target, objectIndex }, item, layout) {
  if (target === 'nextButton') {
    return getCenter(layout.rightButton);
  }
  const { picture } = getCardParts(item, layout.card);
  return getCenter(
    target === 'object'
      ? getObjectRects(picture, item.count)[objectIndex]
      : fitSquare(picture),
  );
}
