import { Path } from 'react-native-svg';

/** A line with round caps and joins. */
const StrokePath = ({ path, color, width, ...pathProps }) => (
  <Path
    d={path}
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    fill="none"
    {...pathProps}
  />
);

export default StrokePath;
