import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { convertToBoxPoint } from '../domain/glyphGeometry';
import { useSinglePointer } from '../hooks/useSinglePointer';

/** Covers a card and reports one finger's events in the 0-1 range of `box`. */
const PointerSurface = ({ box, label, onPointerEvent }) => {
  const gesture = useSinglePointer(event =>
    onPointerEvent({ type: event.type, ...convertToBoxPoint(event, box) }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        className="absolute inset-0"
        accessible
        role="img"
        aria-label={label}
      />
    </GestureDetector>
  );
};

export default PointerSurface;
