import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { CRAYON_COLORS } from '../../constants/tokens';
import AnimatedFrame from '../motion/AnimatedFrame';

const COLOR_NAMES = ['red', 'yellow', 'blue', 'pink', 'green'];
const SHAPES = [
  { width: 18, height: 11, borderRadius: 4 },
  { width: 13, height: 13, borderRadius: 7 },
  { width: 9, height: 20, borderRadius: 5 },
];

/** Bursts from the screen's centre to `position` (0-1 on each axis), then falls. */
const ConfettiPiece = ({ index, position, progress, viewport }) => {
  const { width, height, scale } = viewport;
  const backgroundColor =
    CRAYON_COLORS[COLOR_NAMES[index % COLOR_NAMES.length]];

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 7;
    const fall = 0.45 * time ** 2;
    return {
      opacity: interpolate(time, [0, 0.04, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: width * (position.x - 0.5) * burst },
        { translateY: height * (0.75 * (position.y - 0.65) * burst + fall) },
        { rotate: `${index + 16 * (position.x - 0.5) * time}rad` },
        { scale },
      ],
    };
  });

  return (
    <AnimatedFrame
      rect={{
        left: width / 2,
        top: height / 2,
        ...SHAPES[index % SHAPES.length],
      }}
      style={[{ backgroundColor }, motionStyle]}
    />
  );
};

export default ConfettiPiece;
