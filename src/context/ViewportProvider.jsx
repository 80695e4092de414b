import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createViewport } from '../domain/viewport';
import { ViewportContext } from './ViewportContext';

const ViewportProvider = ({ children }) => {
  const initialSize = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{ width, height }, setSize] = useState(initialSize);
  const viewport = useMemo(
    () => createViewport({ width, height }, insets),
    [width, height, insets],
  );

  return (
    <View
      className="flex-1"
      testID="viewport"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
};

export default ViewportProvider;
