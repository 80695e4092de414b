import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Frame from '../../../components/Frame';
import { COLORS } from '../../../constants/tokens';
import { useHold } from '../../../hooks/useHold';
import GateOverlay from './GateOverlay';

/**
 * The gear and the overlay that shows while it is held. The Gate is not a route,
 * because a stack transition can cancel the touch that is holding the gear.
 */
const Gate = ({ buttonRect, onOpen }) => {
  const { t } = useTranslation();
  const {
    gesture,
    holdProgress,
    isHolding,
    isInstructionVisible,
    accessibilityProps,
  } = useHold({ label: t('gate.title'), onComplete: onOpen });
  const backgroundColor = isHolding ? COLORS.white : COLORS.transparent;

  return (
    <>
      {isInstructionVisible && (
        <GateOverlay isHolding={isHolding} holdProgress={holdProgress} />
      )}
      <GestureDetector gesture={gesture}>
        <Frame
          rect={buttonRect}
          className="items-center justify-center rounded-full"
          style={{ backgroundColor }}
          {...accessibilityProps}
        >
          <FontAwesomeIcon
            icon={faGear}
            size={buttonRect.width / 2}
            color={COLORS.ink.soft}
          />
        </Frame>
      </GestureDetector>
    </>
  );
};

export default Gate;
