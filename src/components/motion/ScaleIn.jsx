import { useEffect, useState } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/motion';
import AnimatedFrame from './AnimatedFrame';

const STAGGER_INTERVAL = 40;

/** A frame that springs to full size on mount, after `staggerIndex` siblings. */
const ScaleIn = ({
  rect,
  staggerIndex = 0,
  transformOrigin = 'center',
  children,
}) => {
  // Fixed at mount, so that a recycled list cell does not animate again.
  const [delay] = useState(staggerIndex * STAGGER_INTERVAL);
  const scale = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withDelay(delay, withSpring(1, SPRING)));
  }, [delay, scale]);

  return (
    <AnimatedFrame rect={rect} style={[{ transformOrigin }, style]}>
      {children}
    </AnimatedFrame>
  );
};

export default ScaleIn;
