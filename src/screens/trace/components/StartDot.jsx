import { memo } from 'react';
import { View } from 'react-native';
import Pulse from '../../../components/motion/Pulse';

const StartDot = () => (
  <>
    <Pulse amplitude={0.2}>
      <View className="h-[125%] w-[125%] rounded-full bg-green-base/25" />
    </Pulse>
    <View className="flex-1 rounded-full border-[5px] border-white bg-green-base" />
  </>
);

export default memo(StartDot);
