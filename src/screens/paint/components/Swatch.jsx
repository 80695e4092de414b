import { View } from 'react-native';
import Bounce from '../../../components/motion/Bounce';
import TapFrame from '../../../components/TapFrame';
import { COLORS } from '../../../constants/tokens';
import { getShortSide } from '../../../domain/rect';

const TINT_ALPHA = '22';
const UNCHECKED_SCALE = 0.9;

/** A round cell of the palette, in a tint of `color` and ringed when checked. */
const Swatch = ({
  rect,
  color = COLORS.ink.muted,
  children,
  ...tapOptions
}) => {
  const { isChecked } = tapOptions;
  const size = getShortSide(rect) * (isChecked ? 1 : UNCHECKED_SCALE);
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: `${color}${TINT_ALPHA}`,
    borderColor: color,
    borderWidth: isChecked ? 4 : 0,
  };

  return (
    <TapFrame rect={rect} {...tapOptions}>
      <View
        className="items-center justify-center rounded-full"
        style={discStyle}
      >
        <Bounce trigger={isChecked}>{children}</Bounce>
      </View>
    </TapFrame>
  );
};

export default Swatch;
