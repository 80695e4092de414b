import { StyleSheet, View } from 'react-native';

/** Fills its parent and lets every touch through to the views beneath. */
const Overlay = viewProps => (
  <View style={[StyleSheet.absoluteFill, styles.overlay]} {...viewProps} />
);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});

export default Overlay;
