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
const BLINK_SCALES = [1, 0.1];

// The peak effect of each motion: degrees for an angle, otherwise a share of size.
const JUMP_HEIGHT = 0.12;
const BREATH_SCALE = 0.035;
const LEFT_ARM_ANGLES = { breath: 8, cheer: 80 };
const RIGHT_ARM_ANGLES = { breath: 18, jump: -14 };
const LEAF_ANGLES = { breath: 7, jump: -12 };
const MOUTH_SCALES = { cheer: 0.25, syllable: -0.6 };

/** Returns the style of each layer of MascotFigure. */
export function useMascotMotion({ size, isIdling, isSpeaking, isCheering }) {
  const breath = useOscillation(BREATH_PERIOD, isIdling && !isCheering);
  const syllable = useOscillation(SYLLABLE_PERIOD, isSpeaking);
  const jump = useOscillation(JUMP_PERIOD, isCheering);
  const cheer = useDerivedValue(() => withSpring(isCheering ? 1 : 0, SPRING));

  const figure = useAnimatedStyle(() => ({
    transform: [
      { translateY: -JUMP_HEIGHT * size * jump.get() },
      { scaleY: 1 + BREATH_SCALE * breath.get() },
    ],
  }));
  const leftArm = useAnimatedStyle(() => {
    const angle =
      LEFT_ARM_ANGLES.breath * breath.get() +
      LEFT_ARM_ANGLES.cheer * cheer.get();
    return { transform: [{ rotate: `${angle}deg` }] };
  });
  const rightArm = useAnimatedStyle(() => {
    const angle =
      RIGHT_ARM_ANGLES.breath * breath.get() +
      RIGHT_ARM_ANGLES.jump * jump.get();
    return { transform: [{ rotate: `${angle}deg` }] };
  });
  const leaves = useAnimatedStyle(() => {
    const angle =
      LEAF_ANGLES.breath * breath.get() + LEAF_ANGLES.jump * jump.get();
    return { transform: [{ rotate: `${angle}deg` }] };
  });
  const eyes = useAnimatedStyle(() => ({
    transform: [
      { scaleY: interpolate(breath.get(), BLINK_RANGE, BLINK_SCALES, 'clamp') },
    ],
  }));
  const mouth = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + MOUTH_SCALES.cheer * cheer.get() },
      { scaleY: 1 + MOUTH_SCALES.syllable * syllable.get() },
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
