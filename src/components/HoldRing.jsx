import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import Overlay from './Overlay';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring around its children that fills with the holdProgress of useHold. */
const HoldRing = ({ size, holdProgress, color, trackColor, children }) => {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - holdProgress.get()),
    strokeOpacity: holdProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Overlay>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={trackColor} />
          <AnimatedCircle
            {...RING}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
            animatedProps={animatedProps}
          />
        </Svg>
      </Overlay>
      {children}
    </View>
  );
};

export default HoldRing;
