import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import IconRow from '../../../components/grownUp/IconRow';
import TapTarget from '../../../components/TapTarget';
import { WIDE_PRESSED_SCALE } from '../../../constants/motion';
import { useSetting } from '../useSetting';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

/** A boolean setting. The whole row is the switch. */
const ToggleRow = ({ field, icon, palette, title }) => {
  const [isOn, setIsOn] = useSetting(field);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
    ],
  }));

  return (
    <TapTarget
      role="switch"
      label={title}
      isChecked={isOn}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => setIsOn(!isOn)}
    >
      <IconRow icon={icon} palette={palette} title={title}>
        <View
          className={`h-8 w-[52px] rounded-full p-[3px] ${isOn ? 'bg-green-base' : 'bg-ink-muted'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-[26px] w-[26px] rounded-full bg-white" />
          </Animated.View>
        </View>
      </IconRow>
    </TapTarget>
  );
};

export default ToggleRow;
