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
const HEADER_CLOUDS = [
  { x: 0.41, y: 22, size: 62 },
  { x: 0.58, y: 46, size: 36 },
];
const SIDE_CLOUDS = [
  { x: 0.02, y: 92, size: 80 },
  { x: 0.98, y: 96, size: 96 },
];

/** The sky, in a screen's tint, above hills whose highest point is at horizonY. */
const Backdrop = ({ tint, horizonY, isHeaderFull }) => {
  const { width, height, content, isLandscape, scale } = useViewport();
  const headerClouds = isHeaderFull ? [] : HEADER_CLOUDS;
  const clouds = isLandscape ? SIDE_CLOUDS : headerClouds;

  return (
    <Overlay>
      <LinearGradient
        colors={[tint, COLORS.cream]}
        locations={[0.1, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      {clouds.map(({ x, y, size }) => (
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
