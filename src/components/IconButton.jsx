import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/tokens';
import Frame from './Frame';
import RaisedButton from './RaisedButton';

const ICON_RATIO = 0.46;

/** A round button: white with a dark icon, or `palette` with a white icon. */
const IconButton = ({ rect, icon, palette, ...tapOptions }) => (
  <Frame rect={rect}>
    <RaisedButton
      style={StyleSheet.absoluteFill}
      palette={palette}
      {...tapOptions}
    >
      <FontAwesomeIcon
        icon={icon}
        size={rect.width * ICON_RATIO}
        color={palette ? COLORS.white : COLORS.ink.DEFAULT}
      />
    </RaisedButton>
  </Frame>
);

export default IconButton;
