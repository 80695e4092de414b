import { fitGlyphBox } from './glyphGeometry';
import {
  alignRect,
  FLEX,
  getCenter,
  getLocalRect,
  getShortSide,
  insetRect,
  splitColumns,
  splitRows,
} from './rect';

const PANEL_RATIO = 0.38;
const PANEL_PADDING_RATIO = 0.07;
const MAX_PANEL_ASPECT_RATIO = 1.3;
const WORD_RATIO = 0.28;

/**
 * Divides a card between finished work and a panel with the item's picture and
 * word. `workTransform` moves the work from `box` into its part of the card.
 */
export function getRevealLayout(itemId, card, box) {
  const area = getLocalRect(card);
  const [workArea, panelArea] =
    card.width > card.height
      ? splitColumns(area, [FLEX, card.width * PANEL_RATIO])
      : splitRows(area, [FLEX, card.height * PANEL_RATIO]);
  const workBox = fitGlyphBox(itemId, workArea);

  const { width, height } = insetRect(
    panelArea,
    getShortSide(panelArea) * PANEL_PADDING_RATIO,
  );
  const panel = alignRect(panelArea, {
    width,
    height: Math.min(height, width * MAX_PANEL_ASPECT_RATIO),
  });
  const [picture, word] = splitRows(getLocalRect(panel), [
    FLEX,
    panel.height * WORD_RATIO,
  ]);

  const workTransform = {
    x: getCenter(workBox).x - getCenter(box).x,
    y: getCenter(workBox).y - getCenter(box).y,
    scale: workBox.width / box.width,
  };
  return { workTransform, panel, picture, word };
}
