// Chromium drops the tap that follows a drag unless the finger stops first.
const FLING_SUPPRESSION_DELAY = 150;

/** Sends real multi-touch input. Points are { x, y }; `id` names a finger. */
export function createTouchscreen(page, session) {
  const fingers = new Map();

  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function pressFinger({ x, y }, id = 0) {
    fingers.set(id, { x, y, id });
    await dispatchTouch('touchStart', [...fingers.values()]);
  }

  async function moveFinger(points, id = 0) {
    for (const { x, y } of points) {
      fingers.set(id, { x, y, id });
      await dispatchTouch('touchMove', [...fingers.values()]);
    }
  }

  async function liftFinger(id = 0) {
    const finger = fingers.get(id);
    fingers.delete(id);
    await dispatchTouch('touchEnd', [finger]);
  }

  /** Lifts every finger in one event. */
  async function liftAllFingers() {
    fingers.clear();
    await dispatchTouch('touchEnd', []);
  }

  async function tapPoint(point, id = 0) {
    await pressFinger(point, id);
    await liftFinger(id);
  }

  /** Leaves the finger down on the last point. */
  async function startDrag([start, ...points], id = 0) {
    await pressFinger(start, id);
    await moveFinger(points, id);
  }

  async function dragThrough(points, id = 0) {
    await startDrag(points, id);
    await page.waitForTimeout(FLING_SUPPRESSION_DELAY);
    await liftFinger(id);
  }

  return {
    pressFinger,
    moveFinger,
    liftFinger,
    liftAllFingers,
    tapPoint,
    startDrag,
    dragThrough,
  };
}
