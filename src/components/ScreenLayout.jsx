import { View } from 'react-native';
import { useViewport } from '../hooks/useViewport';
import Backdrop from './Backdrop';

const DEFAULT_HORIZON_RATIO = 0.82;

/**
 * A child's screen. Its children are positioned in screen coordinates.
 * isHeaderFull removes the clouds from the middle of the header.
 */
const ScreenLayout = ({
  palette,
  horizonY,
  isHeaderFull = false,
  children,
}) => {
  const { height } = useViewport();

  return (
    <View className="flex-1 overflow-hidden">
      <Backdrop
        tint={palette.tint}
        isHeaderFull={isHeaderFull}
        horizonY={horizonY ?? height * DEFAULT_HORIZON_RATIO}
      />
      {children}
    </View>
  );
};

export default ScreenLayout;
