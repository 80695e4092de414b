import { memo } from 'react';
import { View } from 'react-native';
import LeftArm from '../../../assets/images/mascot/arm_left.svg';
import RightArm from '../../../assets/images/mascot/arm_right.svg';
import Body from '../../../assets/images/mascot/body.svg';
import HappyEyes from '../../../assets/images/mascot/eyes_happy.svg';
import OpenEyes from '../../../assets/images/mascot/eyes_open.svg';
import Leaves from '../../../assets/images/mascot/leaves.svg';
import Mouth from '../../../assets/images/mascot/mouth.svg';
import AnimatedFrame from '../motion/AnimatedFrame';
import { useMascotMotion } from './useMascotMotion';

/** The pea. Each part is a layer that moves by transform, so no Svg redraws. */
const MascotFigure = ({
  size,
  isIdling = false,
  isSpeaking = false,
  isCheering = false,
}) => {
  const motion = useMascotMotion({ size, isIdling, isSpeaking, isCheering });
  const dimensions = { width: size, height: size };

  return (
    <View style={dimensions} testID="mascot">
      <AnimatedFrame style={motion.figure}>
        <AnimatedFrame style={motion.leftArm}>
          <LeftArm {...dimensions} />
        </AnimatedFrame>
        <AnimatedFrame style={motion.rightArm}>
          <RightArm {...dimensions} />
        </AnimatedFrame>
        <AnimatedFrame style={motion.leaves}>
          <Leaves {...dimensions} />
        </AnimatedFrame>
        <View>
          <Body {...dimensions} />
        </View>
        <AnimatedFrame style={motion.eyes}>
          {isCheering ? (
            <HappyEyes {...dimensions} />
          ) : (
            <OpenEyes {...dimensions} />
          )}
        </AnimatedFrame>
        <AnimatedFrame style={motion.mouth}>
          <Mouth {...dimensions} />
        </AnimatedFrame>
      </AnimatedFrame>
    </View>
  );
};

export default memo(MascotFigure);
