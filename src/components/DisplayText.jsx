import { Text } from 'react-native';
import { COLORS } from '../constants/tokens';

const LINE_HEIGHT_RATIO = 1.3;

/** Text on a child's screen. Its size follows the layout, not the font scale. */
const DisplayText = ({ size, color = COLORS.ink.DEFAULT, ...textProps }) => (
  <Text
    className="font-display"
    style={{ color, fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }}
    allowFontScaling={false}
    {...textProps}
  />
);

export default DisplayText;
