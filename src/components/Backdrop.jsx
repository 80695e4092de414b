import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Cloud from '../../assets/images/cloud.svg';
import Hills from '../../assets/images/hills.svg';
import { COLORS } from '../constants/tokens';
import { createSquareAt } from '../domain/rect';
import { useViewport } from '../hooks/useViewport';
import Frame from './Frame';
import Overlay from './Overlay';

// x is a share of the screen's width; y, from the content's top, and size are in dp.
const CLOUDS = [
  { x: 0.42, y: 6, size: 64 },
  { x: 0.98, y: 112, size: 104 },
  { x: 0.01, y: 150, size: 88 },
];

/** The sky, in a screen's tint, above hills whose highest point is at horizonY. */
const Backdrop = ({ tint, horizonY }) => {
  const { width, height, content, scale } = useViewport();

  return (
    <Overlay>
      <LinearGradient
        colors={[tint, COLORS.cream]}
        locations={[0.1, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      {CLOUDS.map(({ x, y, size }) => (
        <Frame
          key={x}
          rect={createSquareAt(
            { x: x * width, y: content.top + y * scale },
            size * scale,
          )}
        >
          <Cloud width="100%" height="100%" />
        </Frame>
      ))}
      <View className="absolute inset-x-0 bottom-0">
        <Hills width="100%" height={height - horizonY} />
      </View>
    </Overlay>
  );
};

export default memo(Backdrop);
