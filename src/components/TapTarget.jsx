import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DISABLED_STYLE } from '../constants/tokens';
import { useTap } from '../hooks/useTap';

/** A flat control that shrinks while pressed. useTap defines `tapOptions`. */
const TapTarget = ({ style, pressedScale = 0.93, children, ...tapOptions }) => {
  const { gesture, pressProgress, accessibilityProps } = useTap(tapOptions);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...accessibilityProps}
        style={[style, tapOptions.isDisabled && DISABLED_STYLE, pressStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export default TapTarget;
