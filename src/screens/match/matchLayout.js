import { CARD_PADDING_RATIO, TILE_RADIUS_RATIO } from '../../constants/tokens';
import {
  ALIGN,
  alignRect,
  alignSquare,
  fitSquare,
  FLEX,
  getShortSide,
  insetRect,
  splitColumns,
  splitRows,
} from '../../domain/rect';

const SLOT_LENGTHS = [FLEX, FLEX, FLEX];
const MAX_CHOICE_SIZE = 112;
const MIN_GROUND_HEIGHT_RATIO = 0.25;

function getChoiceSize(availableLength, { scale, spacing }) {
  return Math.min(
    MAX_CHOICE_SIZE * scale,
    (availableLength - 2 * spacing) / SLOT_LENGTHS.length,
  );
}

/** `splitArea` is splitRows or splitColumns. */
function splitCard(card, choiceSize, splitArea) {
  const padding = getShortSide(card) * CARD_PADDING_RATIO;
  const [pictureArea, answerArea] = splitArea(
    insetRect(card, padding),
    [FLEX, choiceSize],
    padding / 2,
  );
  return {
    card,
    pictureArea,
    answerSlot: alignSquare(answerArea, choiceSize),
    choiceRadius: choiceSize * TILE_RADIUS_RATIO,
  };
}

function getPortraitLayout(viewport) {
  const { body, header, spacing } = viewport;
  const choiceSize = getChoiceSize(body.width, viewport);
  const [card, ground] = splitRows(
    body,
    [
      FLEX,
      Math.max(choiceSize + spacing, body.height * MIN_GROUND_HEIGHT_RATIO),
    ],
    spacing,
  );
  const choiceArea = alignRect(ground, {
    width: ground.width,
    height: choiceSize,
  });
  const mascot = alignSquare(header, header.height + spacing, ALIGN.top);
  return {
    ...splitCard(card, choiceSize, splitRows),
    slots: splitColumns(choiceArea, SLOT_LENGTHS, spacing).map(slot =>
      fitSquare(slot),
    ),
    mascot,
    horizonY: ground.top - choiceSize / 2,
  };
}

function getLandscapeLayout(viewport) {
  const { backButton, content, spacing, starCounter } = viewport;
  const choiceSize = getChoiceSize(content.height, viewport);
  const [, card, choiceArea, rightColumn] = splitColumns(
    content,
    [backButton.width, FLEX, choiceSize, starCounter.width],
    spacing,
  );
  const isCardWide = card.width > card.height;
  return {
    ...splitCard(card, choiceSize, isCardWide ? splitColumns : splitRows),
    slots: splitRows(choiceArea, SLOT_LENGTHS, spacing).map(slot =>
      fitSquare(slot),
    ),
    mascot: fitSquare(rightColumn, ALIGN.bottom),
  };
}

/** Returns screen rects. Choices start in `slots`; the correct one ends in `answerSlot`. */
export function getMatchLayout(viewport) {
  return viewport.isLandscape
    ? getLandscapeLayout(viewport)
    : getPortraitLayout(viewport);
}
