import { alignRect, FLEX, splitColumns, splitRows } from '../../domain/rect';
import { getScrollGridLayout } from '../../domain/viewport';

const PREFERRED_CELL_SIZE = 120;
const MAX_TAB_BAR_WIDTH = 400;

function splitScreen({
  backButton,
  body,
  header,
  isLandscape,
  scale,
  spacing,
  starCounter,
}) {
  if (!isLandscape) {
    return splitRows(body, [header.height, FLEX], spacing);
  }
  const [, tabBarArea] = splitColumns(
    header,
    [backButton.width, FLEX, starCounter.width],
    2 * spacing,
  );
  const width = Math.min(tabBarArea.width, MAX_TAB_BAR_WIDTH * scale);
  return [alignRect(tabBarArea, { width, height: header.height }), body];
}

export function getPickerLayout(viewport) {
  const [tabBar, gridArea] = splitScreen(viewport);
  return {
    tabBar,
    grid: getScrollGridLayout(viewport, gridArea, PREFERRED_CELL_SIZE),
  };
}
