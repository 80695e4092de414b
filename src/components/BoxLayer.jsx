import Svg from 'react-native-svg';
import { BOX_UNITS, formatViewBox } from '../domain/glyphGeometry';
import Frame from './Frame';

const formatPercentage = units => `${(100 * units) / BOX_UNITS}%`;

/**
 * An Svg, in box units, over the `inkRect` part of a glyph's square box. Android
 * redraws a whole Svg on any change, so layers are separate and cropped.
 */
const BoxLayer = ({ inkRect, children }) => {
  const rect = {
    left: formatPercentage(inkRect.left),
    top: formatPercentage(inkRect.top),
    width: formatPercentage(inkRect.width),
    height: formatPercentage(inkRect.height),
  };

  return (
    <Frame rect={rect}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(inkRect)}>
        {children}
      </Svg>
    </Frame>
  );
};

export default BoxLayer;
