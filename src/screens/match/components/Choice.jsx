import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getAccessibilityProps } from '../../../components/accessibilityProps';
import Glyph from '../../../components/Glyph';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import Pulse from '../../../components/motion/Pulse';
import ScaleIn from '../../../components/motion/ScaleIn';
import RaisedSurface from '../../../components/RaisedSurface';
import { COLORS } from '../../../constants/tokens';
import { useChoiceDrag } from '../useChoiceDrag';

const SLOT_PALETTES = [COLORS.pink, COLORS.blue, COLORS.purple];
const CAP_HEIGHT_RATIO = 0.48;
// Must equal the inset in the halo's class.
const HALO_WIDTH = 5;

/** A draggable tile. A screen reader's activation drops it on the target. */
const Choice = ({
  itemId,
  slotIndex,
  layout,
  isHighlighted,
  ...dragOptions
}) => {
  const { t } = useTranslation();
  const slot = layout.slots[slotIndex];
  const { gesture, dragStyle, dropOnTarget } = useChoiceDrag({
    slot,
    layout,
    ...dragOptions,
  });
  const accessibilityProps = getAccessibilityProps({
    label: t('match.choice', { name: itemId }),
    isDisabled: dragOptions.isSolved,
    onActivate: dropOnTarget,
  });

  return (
    <GestureDetector gesture={gesture}>
      <AnimatedFrame rect={slot} style={dragStyle} {...accessibilityProps}>
        <ScaleIn staggerIndex={slotIndex}>
          <Pulse isActive={isHighlighted}>
            {isHighlighted && (
              <View
                className="absolute -inset-[5px] bg-white"
                style={{ borderRadius: layout.choiceRadius + HALO_WIDTH }}
                testID="answer-halo"
              />
            )}
            <View className="h-full w-full">
              <RaisedSurface
                palette={SLOT_PALETTES[slotIndex]}
                borderRadius={layout.choiceRadius}
              >
                <Glyph
                  itemId={itemId}
                  capHeight={slot.width * CAP_HEIGHT_RATIO}
                  color={COLORS.white}
                />
              </RaisedSurface>
            </View>
          </Pulse>
        </ScaleIn>
      </AnimatedFrame>
    </GestureDetector>
  );
};

export default Choice;
