import { View } from 'react-native';
import DisplayText from '../../../components/DisplayText';
import Bounce from '../../../components/motion/Bounce';
import ScaleIn from '../../../components/motion/ScaleIn';
import Picture from '../../../components/Picture';
import TapFrame from '../../../components/TapFrame';
import { COLORS } from '../../../constants/tokens';
import { createSquareAt } from '../../../domain/rect';

/** `ordinal` is the number that the object was counted as, or 0 before that. */
const CountableObject = ({ rect, pictureName, label, ordinal, onPress }) => {
  const size = rect.width;
  const isCounted = ordinal > 0;
  const badgeSize = 16 + size * 0.18;
  const discClasses = isCounted
    ? 'border-green-base bg-green-tint'
    : 'border-neutral-tint bg-neutral-tint';

  return (
    <TapFrame
      rect={rect}
      role="checkbox"
      label={label}
      isChecked={isCounted}
      onPress={onPress}
    >
      <View
        className={`absolute inset-[3%] rounded-full border-[3px] ${discClasses}`}
      />
      <Bounce trigger={isCounted}>
        <Picture name={pictureName} size={size * 0.68} />
      </Bounce>
      {isCounted && (
        <ScaleIn
          rect={createSquareAt({ x: size * 0.82, y: size * 0.18 }, badgeSize)}
        >
          <View className="h-full w-full items-center justify-center rounded-full bg-green-edge">
            <DisplayText size={badgeSize * 0.56} color={COLORS.white}>
              {ordinal}
            </DisplayText>
          </View>
        </ScaleIn>
      )}
    </TapFrame>
  );
};

export default CountableObject;
