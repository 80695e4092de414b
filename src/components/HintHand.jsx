import { View } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { HINT_DURATION } from '../constants/motion';
import { getPointAtFraction } from '../domain/geometry';
import { createSquareAt } from '../domain/rect';
import { useTimeline } from '../hooks/useTimeline';
import { useViewport } from '../hooks/useViewport';
import AnimatedFrame from './motion/AnimatedFrame';
import Overlay from './Overlay';
import Picture from './Picture';

const HAND_SIZE = 84;
const REPETITION_COUNT = 2;
// The fingertip's position in the picture, as shares of its size.
const FINGERTIP = { x: 0.41, y: 0.05 };
// Shares of one repetition at which the finger lands and lifts.
const CONTACT_START = 0.2;
const CONTACT_END = 0.85;

/** Demonstrates a drag along `points`, or a tap if there is only one point. */
const HintHand = ({ points }) => {
  const size = HAND_SIZE * useViewport().scale;
  const progress = useTimeline(HINT_DURATION, { isEssential: true });
  const phase = useDerivedValue(() => (progress.get() * REPETITION_COUNT) % 1);
  const contact = useDerivedValue(() =>
    interpolate(phase.get(), [0, CONTACT_START, CONTACT_END, 1], [0, 1, 1, 0]),
  );

  const positionStyle = useAnimatedStyle(() => {
    const fraction = interpolate(
      phase.get(),
      [CONTACT_START, CONTACT_END],
      [0, 1],
      'clamp',
    );
    const { x, y } = getPointAtFraction(points, fraction);
    return {
      opacity: Math.min(1, 2 * contact.get()),
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const rippleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: contact.get() }],
  }));
  const handStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (size / 4) * (1 - contact.get()) }],
  }));
  const handRect = {
    left: size * (0.5 - FINGERTIP.x),
    top: size * (0.5 - FINGERTIP.y),
    width: size,
    height: size,
  };

  return (
    <Overlay testID="hint-hand">
      <AnimatedFrame
        rect={createSquareAt({ x: 0, y: 0 }, size)}
        style={positionStyle}
      >
        <AnimatedFrame style={rippleStyle}>
          <View className="h-2/3 w-2/3 rounded-full border-4 border-white bg-ink/30" />
        </AnimatedFrame>
        <AnimatedFrame rect={handRect} style={handStyle}>
          <Picture name="hand" size={size} />
        </AnimatedFrame>
      </AnimatedFrame>
    </Overlay>
  );
};

export default HintHand;
