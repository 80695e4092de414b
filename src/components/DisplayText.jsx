import { Text } from 'react-native';
import { COLORS } from '../constants/tokens';

// Android throws on a size of 0, which a tiny split-screen window can produce.
const MIN_FONT_SIZE = 1;
const LINE_HEIGHT_RATIO = 1.3;

/** Text on a child's screen. Its size follows the layout, not the font scale. */
const DisplayText = ({ size, color = COLORS.ink.DEFAULT, ...textProps }) => (
  <Text
    className="font-display"
    style={{
      color,
      fontSize: Math.max(size, MIN_FONT_SIZE),
      lineHeight: size * LINE_HEIGHT_RATIO,
    }}
    allowFontScaling={false}
    {...textProps}
  />
);

export default DisplayText;
