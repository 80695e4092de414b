import { memo } from 'react';
import { Circle } from 'react-native-svg';
import StrokePath from '../StrokePath';

const PaintStroke = ({ stroke: { color, width, points } }) => {
  // Native renderers may draw no cap for a zero-length path.
  if (points.length === 2) {
    return (
      <Circle
        cx={points[0]}
        cy={points[1]}
        r={width / 2}
        fill={color}
        testID="paint-stroke"
      />
    );
  }
  return (
    <StrokePath
      path={`M${points.join(' ')}`}
      color={color}
      width={width}
      testID="paint-stroke"
    />
  );
};

export default memo(PaintStroke);
