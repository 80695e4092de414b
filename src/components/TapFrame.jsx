import { StyleSheet, View } from 'react-native';
import TapTarget from './TapTarget';

/** A TapTarget at `rect` that centres its children. */
const TapFrame = ({ rect, className = '', children, ...tapOptions }) => (
  <TapTarget style={[styles.frame, rect]} {...tapOptions}>
    <View className={`flex-1 items-center justify-center ${className}`}>
      {children}
    </View>
  </TapTarget>
);

const styles = StyleSheet.create({ frame: { position: 'absolute' } });

export default TapFrame;
