/** Reads the rendered tree. A label or testID matches only the visible screen. */
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getCenter } from '../../src/domain/rect';

/** Returns the labels inside `container` that match `pattern`, in tree order. */
export function getLabels(container, pattern = /./) {
  return within(container)
    .queryAllByLabelText(pattern)
    .map(element => element.props['aria-label']);
}

/** Returns the nearest of `element` and its ancestors that isMatch, or null. */
export function findAncestor(element, isMatch) {
  return element === null || isMatch(element)
    ? element
    : findAncestor(element.parent, isMatch);
}

export function countElements(testId) {
  return screen.queryAllByTestId(testId).length;
}

export function isHomeVisible() {
  return screen.queryByRole('heading', { name: 'Alphapea' }) !== null;
}

/** Returns the rect of an absolutely positioned element within its parent. */
export function getRect(element) {
  const { left, top, width, height } =
    StyleSheet.flatten(element.props.style) ?? {};
  return { left, top, width, height };
}

/** Returns the centre of an absolutely positioned element on the screen. */
export function getScreenCenter(element) {
  const center = getCenter(getRect(element));
  for (let node = element.parent; node !== null; node = node.parent) {
    if (node.type === 'View') {
      const { left = 0, top = 0 } = getRect(node);
      center.x += left;
      center.y += top;
    }
  }
  return center;
}

/** A control without a size of its own fills its nearest sized ancestor. */
export function getControlCenter(label) {
  const sizedView = findAncestor(
    screen.getByLabelText(label),
    node => node.type === 'View' && getRect(node).width !== undefined,
  );
  return getScreenCenter(sizedView);
}

/** Returns the current transform of `container` and of each animated view in it. */
export function getAnimatedTransforms(container) {
  return container
    .findAll(node => node.type === 'View' && node.props.jestAnimatedStyle)
    .map(view =>
      Object.assign({}, ...(getAnimatedStyle(view).transform ?? [])),
    );
}

/** Returns the current props of each SVG shape that an animation is drawing. */
export function getDashAnimations() {
  return screen.root
    .findAll(({ props }) => props.jestAnimatedProps && props.strokeDasharray, {
      deep: false,
    })
    .map(({ props }) => ({ ...props, ...props.jestAnimatedProps.value }));
}

export function getHintPosition() {
  const [{ translateX, translateY }] = getAnimatedTransforms(
    screen.getByTestId('hint-hand'),
  );
  return { x: translateX, y: translateY };
}

/** Returns a matcher for points within half a dp of `point` on each axis. */
export function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}
