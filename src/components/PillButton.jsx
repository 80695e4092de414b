import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { COLORS, PILL_BUTTON_SIZE } from '../constants/tokens';
import { useViewport } from '../hooks/useViewport';
import DisplayText from './DisplayText';
import RaisedButton from './RaisedButton';

/** The single large action of a screen that has no other. */
const PillButton = ({ icon, label, palette, onPress }) => {
  const { scale } = useViewport();
  const width = PILL_BUTTON_SIZE.width * scale;
  const height = PILL_BUTTON_SIZE.height * scale;

  return (
    <RaisedButton
      style={{ width, height }}
      palette={palette}
      label={label}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <FontAwesomeIcon
          icon={icon}
          size={height * 0.44}
          color={COLORS.white}
        />
        <DisplayText size={height * 0.3} color={COLORS.white}>
          {label}
        </DisplayText>
      </View>
    </RaisedButton>
  );
};

export default PillButton;
