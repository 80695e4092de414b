import { View } from 'react-native';
import Frame from '../../../components/Frame';
import Pulse from '../../../components/motion/Pulse';
import { getMarkerRect } from '../../../domain/traceGuide';

const DOT_RATIO = 0.16;

// A constant element, which React skips when the dot moves.
const DOT = (
  <>
    <Pulse amplitude={0.2}>
      <View className="h-[125%] w-[125%] rounded-full bg-green-base/25" />
    </Pulse>
    <View className="flex-1 rounded-full border-[5px] border-white bg-green-base" />
  </>
);

const StartDot = ({ sample, boxSize, testID }) => (
  <Frame rect={getMarkerRect(sample, boxSize, DOT_RATIO)} testID={testID}>
    {DOT}
  </Frame>
);

export default StartDot;
