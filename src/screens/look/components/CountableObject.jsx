import { View } from 'react-native';
import DisplayText from '../../../components/DisplayText';
import Bounce from '../../../components/motion/Bounce';
import ScaleIn from '../../../components/motion/ScaleIn';
import Picture from '../../../components/Picture';
import TapFrame from '../../../components/TapFrame';
import { COLORS } from '../../../constants/tokens';
import { createSquareAt } from '../../../domain/rect';

const BADGE_BASE_SIZE = 16;
// Shares of the object's size.
const BADGE_SIZE_RATIO = 0.18;
const BADGE_CENTER = { x: 0.82, y: 0.18 };

/** `ordinal` is the number that the object was counted as, or 0 before that. */
const CountableObject = ({ rect, pictureName, label, ordinal, onPress }) => {
  const size = rect.width;
  const isCounted = ordinal > 0;
  const badgeSize = BADGE_BASE_SIZE + size * BADGE_SIZE_RATIO;
  const badgeCenter = { x: size * BADGE_CENTER.x, y: size * BADGE_CENTER.y };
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
        <ScaleIn rect={createSquareAt(badgeCenter, badgeSize)}>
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
