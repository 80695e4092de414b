import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/motion';

const PEAK_SCALE = 1.18;
const RISE_TIMING = { duration: 150 };

/** Bounces its children whenever `trigger` changes to a truthy value. */
const Bounce = ({ trigger, children }) => {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (trigger) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, RISE_TIMING),
          withSpring(1, SPRING),
        ),
      );
    }
  }, [scale, trigger]);

  return <Animated.View style={style}>{children}</Animated.View>;
};

export default Bounce;
