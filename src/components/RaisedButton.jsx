import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';
import {
  BUTTON_EDGE_HEIGHT,
  COLORS,
  DISABLED_STYLE,
  RADII,
} from '../constants/tokens';
import { useTap } from '../hooks/useTap';
import RaisedSurface from './RaisedSurface';

/** A button whose edge compresses while pressed. useTap defines `tapOptions`. */
const RaisedButton = ({
  style,
  palette = COLORS.neutral,
  borderRadius = RADII.pill,
  children,
  ...tapOptions
}) => {
  const { gesture, pressProgress, accessibilityProps } = useTap(tapOptions);
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pressProgress.get() * BUTTON_EDGE_HEIGHT }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        style={[style, tapOptions.isDisabled && DISABLED_STYLE]}
      >
        <RaisedSurface
          palette={palette}
          borderRadius={borderRadius}
          faceStyle={faceStyle}
        >
          {children}
        </RaisedSurface>
      </View>
    </GestureDetector>
  );
};

export default RaisedButton;
