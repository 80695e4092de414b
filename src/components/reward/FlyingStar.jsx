import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { STAR_FLIGHT_DURATION } from '../../constants/motion';
import { ALIGN, alignSquare, fitSquare, getCenter } from '../../domain/rect';
import { useTimeline } from '../../hooks/useTimeline';
import AnimatedFrame from '../motion/AnimatedFrame';
import Picture from '../Picture';

// Shares of the duration: the star grows, holds still, then flies.
const GROWTH_END = 0.2;
const FLIGHT_START = 0.5;
const SCALE_TIMES = [0, GROWTH_END, FLIGHT_START, 1];
const SCALE_VALUES = [0, 1.1, 1, 0.3];
// Two fifths of a turn, which leaves a five-pointed star upright.
const FLIGHT_ANGLE = 144;

const FlyingStar = ({ card, starCounter }) => {
  const progress = useTimeline(STAR_FLIGHT_DURATION);
  const size = 2 * starCounter.height;
  const rect = alignSquare(card, size, ALIGN.bottomRight);
  const start = getCenter(rect);
  const end = getCenter(fitSquare(starCounter, ALIGN.left));

  const style = useAnimatedStyle(() => {
    const time = progress.get();
    const flight = interpolate(time, [FLIGHT_START, 1], [0, 1], 'clamp') ** 2;
    const arcWidth = (size / 2) * Math.sin(Math.PI * flight);
    return {
      opacity: time < 1 ? 1 : 0,
      transform: [
        { translateX: (end.x - start.x) * flight - arcWidth },
        { translateY: (end.y - start.y) * flight },
        { scale: interpolate(time, SCALE_TIMES, SCALE_VALUES) },
        { rotate: `${FLIGHT_ANGLE * flight}deg` },
      ],
    };
  });

  return (
    <AnimatedFrame rect={rect} style={style} testID="flying-star">
      <Picture name="star" size={size} />
    </AnimatedFrame>
  );
};

export default FlyingStar;
