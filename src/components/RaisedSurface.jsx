import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BUTTON_EDGE_HEIGHT } from '../constants/tokens';

/** Fills its parent with a face above a darker bottom edge. */
const RaisedSurface = ({ palette, borderRadius, faceStyle, children }) => (
  <>
    <View
      style={[styles.edge, { backgroundColor: palette.edge, borderRadius }]}
    />
    <Animated.View
      style={[
        styles.face,
        { backgroundColor: palette.base, borderRadius },
        faceStyle,
      ]}
    >
      {children}
    </Animated.View>
  </>
);

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: BUTTON_EDGE_HEIGHT,
    bottom: 0,
  },
  face: {
    flex: 1,
    marginBottom: BUTTON_EDGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RaisedSurface;
