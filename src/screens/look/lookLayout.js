import { MIN_TARGET_SIZE } from '../../constants/tokens';
import { getObjectFrames } from '../../domain/objectGrid';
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

function splitStacked(area, padding) {
  const [glyphs, picture, word] = splitRows(
    insetRect(area, 0, padding / 2),
    [area.height * 0.27, FLEX, area.height * 0.125],
    padding / 2,
  );
  return { glyphs, picture, word };
}

function splitSideBySide(area, padding, item) {
  const minPictureWidth =
    item.kind === 'number' ? Math.max(MIN_OBJECTS_WIDTH, area.width * 0.62) : 0;
  const pictureWidth = Math.max(area.width / 2, minPictureWidth);
  const [column, picture] = splitColumns(
    area,
    [FLEX, pictureWidth],
    padding / 2,
  );
  const textArea = alignRect(column, {
    width: column.width,
    height: Math.min(column.height * 0.8, column.width * 1.5),
  });
  const [glyphs, word] = splitRows(textArea, [FLEX, textArea.height * 0.3]);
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
      ? getObjectFrames(picture, item.count)[objectIndex]
      : fitSquare(picture),
  );
}
