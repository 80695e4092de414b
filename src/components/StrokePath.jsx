import { Path } from 'react-native-svg';
import { ROUND_STROKE_PROPS } from '../constants/tokens';

/** A line with round caps and joins. */
const StrokePath = ({ path, color, width, ...pathProps }) => (
  <Path
    d={path}
    stroke={color}
    strokeWidth={width}
    {...ROUND_STROKE_PROPS}
    {...pathProps}
  />
);

export default StrokePath;
