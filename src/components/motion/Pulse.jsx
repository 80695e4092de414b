import { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../../hooks/useOscillation';
import AnimatedFrame from './AnimatedFrame';

const PULSE_PERIOD = 1400;

/** Fills its parent, and grows by `amplitude` and back while isActive. */
const Pulse = ({ isActive = true, amplitude = 0.07, children }) => {
  const oscillation = useOscillation(PULSE_PERIOD, isActive);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + oscillation.get() * amplitude }],
  }));

  return <AnimatedFrame style={style}>{children}</AnimatedFrame>;
};

export default Pulse;
