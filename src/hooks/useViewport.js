import { useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createViewport } from '../domain/viewport';

export function useViewport() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(() => createViewport(frame, insets), [frame, insets]);
}
