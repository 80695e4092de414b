import { screen } from '@testing-library/react-native';
import { Circle, ClipPath, G, Path } from 'react-native-svg';
import { findAncestor } from './screenQueries';

function getStrokeShapes() {
  return screen
    .queryAllByTestId('paint-stroke')
    .map(element =>
      findAncestor(element, ({ type }) => type === Path || type === Circle),
    );
}

/** Returns the colour of each visible paint stroke, from bottom to top. */
export function getPaintColors() {
  return getStrokeShapes().map(({ props }) => props.stroke ?? props.fill);
}

/** Returns 'dot' or 'line' for each visible paint stroke. */
export function getPaintShapes() {
  return getStrokeShapes().map(({ type }) =>
    type === Circle ? 'dot' : 'line',
  );
}

/** Returns the SVG path data of each visible line of paint. */
export function getPaintPaths() {
  return getStrokeShapes().map(({ props }) => props.d);
}

/** Returns the SVG path data that clips each visible paint stroke. */
export function getPaintClipPaths() {
  return getStrokeShapes().map(shape => {
    const group = findAncestor(shape, ({ type }) => type === G);
    const clipPath = screen
      .UNSAFE_getAllByType(ClipPath)
      .find(({ props }) => group.props.clipPath === `url(#${props.id})`);
    return clipPath?.findByType(Path).props.d;
  });
}
