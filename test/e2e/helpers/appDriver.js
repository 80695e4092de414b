import { resamplePoints } from '../../../src/domain/geometry';
import { getGlyph } from '../../../src/domain/glyphGeometry';
import { scrollToTile } from './pickerGrid';
import { createTouchscreen } from './touchscreen';

// Outlasts the 300 ms in which a new screen or a tapped control ignores taps.
const TAP_INTERVAL = 450;
const HOLD_DURATION = 3300;
const DRAG_STEP = 16;

/** Returns touch positions along straight lines through `corners`. */
export const createDragPath = corners => resamplePoints(corners, DRAG_STEP);

/** Plays the preview by touch, finding controls by their accessibility labels. */
export function createAppDriver(page, session) {
  const touchscreen = createTouchscreen(page, session);

  // Screens lower in the stack stay mounted but hidden.
  const findByLabel = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const findByTestId = testId =>
    page.getByTestId(testId).filter({ visible: true });
  const findByText = text => page.getByText(text).filter({ visible: true });

  async function getCenter(label) {
    const element = findByLabel(label).first();
    await element.evaluate(node => node.scrollIntoView({ block: 'nearest' }));
    const { x, y, width, height } = await element.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Converts points in the 0-1 box of the Trace or Paint canvas to the screen. */
  async function getCanvasPoints(boxPoints) {
    const box = await findByTestId(/glyph-box|paint-box/)
      .first()
      .boundingBox();
    return boxPoints.map(({ x, y }) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
  }

  async function waitForTapGuard() {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(TAP_INTERVAL);
  }

  async function launchApp(scenario) {
    await page.goto(scenario ? `/?scenario=${scenario}` : '/');
    await findByLabel('Gallery').waitFor();
    await waitForTapGuard();
  }

  async function tapControl(label, fingerId) {
    await touchscreen.tapPoint(await getCenter(label), fingerId);
    await waitForTapGuard();
  }

  async function startHold(label, duration) {
    await touchscreen.pressFinger(await getCenter(label));
    await page.waitForTimeout(duration);
  }

  async function holdControl(label, duration = HOLD_DURATION) {
    await startHold(label, duration);
    await touchscreen.liftFinger();
    await waitForTapGuard();
  }

  /** Opens an activity's Picker, scrolls to a tile and taps it. */
  async function openItem(activityLabel, tileLabel) {
    await tapControl(activityLabel);
    await scrollToTile(findByTestId('picker-grid'), tileLabel);
    await tapControl(tileLabel);
    await findByTestId('picker-grid').waitFor({ state: 'hidden' });
  }

  async function getStrokePath(itemId, strokeIndex) {
    return createDragPath(
      await getCanvasPoints(getGlyph(itemId).strokes[strokeIndex].points),
    );
  }

  async function traceStroke(itemId, strokeIndex, fingerId) {
    await touchscreen.dragThrough(
      await getStrokePath(itemId, strokeIndex),
      fingerId,
    );
  }

  /** Paints a horizontal line at `y`, from the box's centre to both of its sides. */
  async function paintLine(y, fingerId) {
    const corners = await getCanvasPoints(
      [0.5, 0.05, 0.95].map(x => ({ x, y })),
    );
    await touchscreen.dragThrough(createDragPath(corners), fingerId);
  }

  async function getChoicePath(itemId) {
    return createDragPath([
      await getCenter(`Choice ${itemId}`),
      await getCenter(/^Find the match/),
    ]);
  }

  async function dropChoice(itemId, fingerId) {
    await touchscreen.dragThrough(await getChoicePath(itemId), fingerId);
  }

  async function setScreen({ width, height, insets = {} }) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  return {
    ...touchscreen,
    page,
    session,
    findByLabel,
    findByTestId,
    findByText,
    getCenter,
    getCanvasPoints,
    getStrokePath,
    getChoicePath,
    launchApp,
    tapControl,
    startHold,
    holdControl,
    openItem,
    traceStroke,
    paintLine,
    dropChoice,
    setScreen,
  };
}
