import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { CRAYON_COLORS } from '../../constants/tokens';
import AnimatedFrame from '../motion/AnimatedFrame';

const COLOR_NAMES = ['red', 'yellow', 'blue', 'pink', 'green'];
const SHAPES = [
  { width: 18, height: 11, borderRadius: 4 },
  { width: 13, height: 13, borderRadius: 7 },
  { width: 9, height: 20, borderRadius: 5 },
];

const OPACITY_TIMES = [0, 0.04, 0.85, 1];
const OPACITY_VALUES = [0, 1, 1, 0];
const BURST_EASING_EXPONENT = 7;
// The `position` that stays at the centre. Most pieces are above it, and rise.
const BURST_ORIGIN = { x: 0.5, y: 0.65 };
// Shares of the screen's height.
const BURST_HEIGHT = 0.75;
const FALL_HEIGHT = 0.45;
// Radians per screen width of horizontal travel.
const ROTATION_RATE = 16;

/** Bursts from the screen's centre to `position` (0-1 on each axis), then falls. */
const ConfettiPiece = ({ index, position, progress, viewport }) => {
  const { width, height, scale } = viewport;
  const backgroundColor =
    CRAYON_COLORS[COLOR_NAMES[index % COLOR_NAMES.length]];
  const burstX = position.x - BURST_ORIGIN.x;
  const burstY = BURST_HEIGHT * (position.y - BURST_ORIGIN.y);

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** BURST_EASING_EXPONENT;
    const fall = FALL_HEIGHT * time ** 2;
    return {
      opacity: interpolate(time, OPACITY_TIMES, OPACITY_VALUES),
      transform: [
        { translateX: width * burstX * burst },
        { translateY: height * (burstY * burst + fall) },
        { rotate: `${index + ROTATION_RATE * burstX * time}rad` },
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
