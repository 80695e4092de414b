import { interpolatePoints } from '../../../src/domain/geometry';
import { selectRandomElement } from '../../../src/domain/random';
import { containsPoint, getCenter } from '../../../src/domain/rect';
import { getTargets } from './targets';

// The parameters of the Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

const DRAG_FRACTIONS = [0, 0.3, 0.7, 1];
const MASH_FINGER_IDS = [0, 1, 2, 3];
const TRACE_MARKER_TEST_IDS = ['start-dot', 'guide-arrow'];
// The last arrow precedes the end of its stroke by about one arrow interval.
const STROKE_END_FRACTION = 2;

/** Returns a function that returns the next number in (0, 1) for `seed`. */
export function createRandomGenerator(seed) {
  if (!Number.isInteger(seed) || seed < 1 || seed >= MODULUS) {
    throw new Error(`seed must be an integer in [1, ${MODULUS}), not ${seed}.`);
  }
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a function that performs one random action and lifts every finger. */
export function createRandomInput(app, getRandomNumber) {
  function selectScreenPoint() {
    const { width, height } = app.page.viewportSize();
    return { x: getRandomNumber() * width, y: getRandomNumber() * height };
  }

  // Only unaimed touches reach Back, or the run would seldom stay in an activity.
  async function getControlPoints() {
    const screen = { left: 0, top: 0, ...app.page.viewportSize() };
    const centers = (await getTargets(app.page))
      .filter(target => target.label !== 'Back')
      .map(target => getCenter(target.rect))
      .filter(center => containsPoint(screen, center));
    return [getCenter(screen), ...centers];
  }

  const selectControlPoint = async () =>
    selectRandomElement(await getControlPoints(), getRandomNumber);

  async function startRandomDrag(start, fingerId) {
    const end = selectScreenPoint();
    await app.startDrag(
      DRAG_FRACTIONS.map(fraction => interpolatePoints(start, end, fraction)),
      fingerId,
    );
  }

  const tapScreen = () => app.tapPoint(selectScreenPoint());
  const tapControl = async () => app.tapPoint(await selectControlPoint());

  async function doubleTapControl() {
    const point = await selectControlPoint();
    await app.tapPoint(point);
    await app.tapPoint(point);
  }

  async function dragScreen() {
    await startRandomDrag(selectScreenPoint());
    await app.liftFinger();
  }

  async function dragControl() {
    await startRandomDrag(await selectControlPoint());
    await app.liftFinger();
  }

  // An unaimed drag almost never finishes a stroke in Trace.
  async function followArrowsOrTap() {
    const fallbackPoint = selectScreenPoint();
    const points = [];
    for (const testId of TRACE_MARKER_TEST_IDS) {
      const rects = await app
        .findByTestId(testId)
        .evaluateAll(markers =>
          markers.map(marker => marker.getBoundingClientRect().toJSON()),
        );
      points.push(...rects.map(getCenter));
    }
    if (points.length > 1) {
      points.push(interpolatePoints(...points.slice(-2), STROKE_END_FRACTION));
    }
    await app.startDrag(points.length > 0 ? points : [fallbackPoint]);
    await app.liftFinger();
  }

  async function dragTwoFingers() {
    await startRandomDrag(await selectControlPoint(), 0);
    await startRandomDrag(selectScreenPoint(), 1);
    await app.liftAllFingers();
  }

  async function mashControls() {
    const points = await getControlPoints();
    for (const fingerId of MASH_FINGER_IDS) {
      const point = selectRandomElement(points, getRandomNumber);
      await app.pressFinger(point, fingerId);
    }
    await app.liftAllFingers();
  }

  async function rotateDuringDrag() {
    await startRandomDrag(await selectControlPoint());
    await app.rotateScreen();
    await app.liftFinger();
  }

  async function backgroundDuringDrag() {
    await startRandomDrag(await selectControlPoint());
    await app.enterBackground();
    await app.liftFinger();
    await app.enterForeground();
  }

  const weightedActions = [
    { weight: 8, action: tapControl },
    { weight: 4, action: tapScreen },
    { weight: 2, action: doubleTapControl },
    { weight: 4, action: dragScreen },
    { weight: 4, action: dragControl },
    { weight: 3, action: followArrowsOrTap },
    { weight: 2, action: dragTwoFingers },
    { weight: 2, action: mashControls },
    { weight: 1, action: rotateDuringDrag },
    { weight: 1, action: backgroundDuringDrag },
  ].flatMap(({ weight, action }) => Array(weight).fill(action));

  return function performRandomAction() {
    const performAction = selectRandomElement(weightedActions, getRandomNumber);
    return performAction();
  };
}
