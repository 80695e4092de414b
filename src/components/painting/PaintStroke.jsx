import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { getPointCount } from '../../domain/paintLayers';
import StrokePath from '../StrokePath';

const PaintStroke = ({ stroke }) => {
  const { color, width, points } = stroke;

  // Native renderers may draw no cap for a zero-length path.
  if (getPointCount(stroke) === 1) {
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
