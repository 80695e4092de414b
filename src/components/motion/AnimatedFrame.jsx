import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

/**
 * A Frame with an animated style, which cannot be mixed with classes. It centres
 * its children, and fills its parent when `rect` is omitted.
 */
const AnimatedFrame = ({
  rect = StyleSheet.absoluteFill,
  style,
  ...viewProps
}) => <Animated.View style={[styles.frame, rect, style]} {...viewProps} />;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default AnimatedFrame;
