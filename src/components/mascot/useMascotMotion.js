import { StyleSheet } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/motion';
import { useOscillation } from '../../hooks/useOscillation';

const BREATH_PERIOD = 3600;
const SYLLABLE_PERIOD = 280;
const JUMP_PERIOD = 560;
// The eyes close over this last part of each inhalation, about 200 ms in all.
const BLINK_RANGE = [0.992, 0.999];

/** Returns the style of each layer of MascotFigure. */
export function useMascotMotion({ size, isIdling, isSpeaking, isCheering }) {
  const breath = useOscillation(BREATH_PERIOD, isIdling && !isCheering);
  const syllable = useOscillation(SYLLABLE_PERIOD, isSpeaking);
  const jump = useOscillation(JUMP_PERIOD, isCheering);
  const cheer = useDerivedValue(() => withSpring(isCheering ? 1 : 0, SPRING));

  const figure = useAnimatedStyle(() => ({
    transform: [
      { translateY: -0.12 * size * jump.get() },
      { scaleY: 1 + 0.035 * breath.get() },
    ],
  }));
  const leftArm = useAnimatedStyle(() => ({
    transform: [{ rotate: `${8 * breath.get() + 80 * cheer.get()}deg` }],
  }));
  const rightArm = useAnimatedStyle(() => ({
    transform: [{ rotate: `${18 * breath.get() - 14 * jump.get()}deg` }],
  }));
  const leaves = useAnimatedStyle(() => ({
    transform: [{ rotate: `${7 * breath.get() - 12 * jump.get()}deg` }],
  }));
  const eyes = useAnimatedStyle(() => ({
    transform: [
      { scaleY: interpolate(breath.get(), BLINK_RANGE, [1, 0.1], 'clamp') },
    ],
  }));
  const mouth = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + 0.25 * cheer.get() },
      { scaleY: 1 - 0.6 * syllable.get() },
    ],
  }));

  return {
    figure: [pivots.figure, figure],
    leftArm: [pivots.leftArm, leftArm],
    rightArm: [pivots.rightArm, rightArm],
    leaves: [pivots.leaves, leaves],
    eyes: [pivots.eyes, eyes],
    mouth: [pivots.mouth, mouth],
  };
}

// The joint of each part in assets/images/mascot. React Native parses only
// whole percentages here.
const pivots = StyleSheet.create({
  figure: { transformOrigin: '50% 98%' },
  leftArm: { transformOrigin: '23% 65%' },
  rightArm: { transformOrigin: '77% 62%' },
  leaves: { transformOrigin: '50% 32%' },
  eyes: { transformOrigin: '50% 58%' },
  mouth: { transformOrigin: '50% 68%' },
});
