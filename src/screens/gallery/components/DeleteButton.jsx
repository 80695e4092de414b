import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import DisplayText from '../../../components/DisplayText';
import Frame from '../../../components/Frame';
import HoldRing from '../../../components/HoldRing';
import Overlay from '../../../components/Overlay';
import { COLORS } from '../../../constants/tokens';
import { FLEX, splitColumns } from '../../../domain/rect';
import { useHold } from '../../../hooks/useHold';
import { useViewport } from '../../../hooks/useViewport';

const DeleteButton = ({ onDelete }) => {
  const { t } = useTranslation();
  const { header, scale } = useViewport();
  const size = header.height;
  const [, instructionRect, buttonRect] = splitColumns(header, [
    size,
    FLEX,
    size,
  ]);
  const {
    gesture,
    holdProgress,
    isHolding,
    isInstructionVisible,
    accessibilityProps,
  } = useHold({ label: t('gallery.delete'), onComplete: onDelete });

  return (
    <>
      {isInstructionVisible && (
        <Overlay>
          <Frame
            rect={instructionRect}
            className="items-end justify-center px-2"
          >
            <View className="rounded-2xl bg-ink px-3 py-2">
              <DisplayText size={14 * scale} color={COLORS.white}>
                {t('gallery.deleteInstruction')}
              </DisplayText>
            </View>
          </Frame>
        </Overlay>
      )}
      <GestureDetector gesture={gesture}>
        <Frame rect={buttonRect} {...accessibilityProps}>
          <HoldRing
            size={size}
            holdProgress={holdProgress}
            color={COLORS.red.base}
            trackColor={COLORS.white}
          >
            <FontAwesomeIcon
              icon={faTrash}
              size={size * 0.4}
              color={isHolding ? COLORS.red.edge : COLORS.ink.soft}
            />
          </HoldRing>
        </Frame>
      </GestureDetector>
    </>
  );
};

export default DeleteButton;
