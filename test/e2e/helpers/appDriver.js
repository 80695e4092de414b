import { expect } from '@playwright/test';
import { resamplePoints } from '../../../src/domain/geometry';
import { getGlyph } from '../../../src/domain/glyphGeometry';
import { createDevice } from './device';
import { scrollToTile } from './pickerGrid';
import { createTouchscreen } from './touchscreen';

// Outlasts the 300 ms in which a new screen or a tapped control ignores taps.
const TAP_INTERVAL = 350;
const DRAG_STEP = 16;

/** Outlasts the 3-second hold of a grown-up control. */
export const HOLD_DURATION = 3300;

/** Returns touch positions along straight lines through `corners`. */
export const createDragPath = corners => resamplePoints(corners, DRAG_STEP);

/** Returns an element's DOMRect fields, without scrolling it into view. */
export const getRect = locator =>
  locator.evaluate(element => element.getBoundingClientRect().toJSON());

/** Plays the preview by touch, finding controls by their accessibility labels. */
export function createAppDriver(page, session) {
  const touchscreen = createTouchscreen(page, session);
  const device = createDevice(page, session);

  // Screens lower in the stack stay mounted but hidden.
  const findByLabel = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const findByTestId = testId =>
    page.getByTestId(testId).filter({ visible: true });
  const findByText = text => page.getByText(text).filter({ visible: true });

  function getCenter(label) {
    return findByLabel(label)
      .first()
      .evaluate(element => {
        element.scrollIntoView({ block: 'nearest' });
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      });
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
    await device.waitForRender();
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
    await device.waitForDuration(duration);
  }

  async function holdControl(label, duration = HOLD_DURATION) {
    await startHold(label, duration);
    await touchscreen.liftFinger();
    await waitForTapGuard();
  }

  /** Scrolls the open Picker to a tile and taps it. */
  async function openTile(tileLabel) {
    await scrollToTile(findByTestId('picker-grid'), tileLabel);
    await tapControl(tileLabel);
    await expect(findByTestId('picker-grid')).toBeHidden();
  }

  async function openItem(activityLabel, tileLabel) {
    await tapControl(activityLabel);
    await openTile(tileLabel);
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

  return {
    ...touchscreen,
    ...device,
    page,
    session,
    findByLabel,
    findByTestId,
    findByText,
    getCenter,
    getCanvasPoints,
    getStrokePath,
    getChoicePath,
    waitForTapGuard,
    launchApp,
    tapControl,
    startHold,
    holdControl,
    openTile,
    openItem,
    traceStroke,
    paintLine,
    dropChoice,
  };
}
