import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import DisplayText from '../../../components/DisplayText';
import HoldRing from '../../../components/HoldRing';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import Overlay from '../../../components/Overlay';
import { HOLD_TEXT_FADE_DURATION } from '../../../constants/motion';
import { CARD_SHADOW, COLORS } from '../../../constants/tokens';
import { useViewport } from '../../../hooks/useViewport';

const FADE_TIMING = {
  duration: HOLD_TEXT_FADE_DURATION,
  easing: Easing.poly(5),
  reduceMotion: ReduceMotion.Never,
};
const RING_SIZE = 168;
const MAX_RING_HEIGHT_RATIO = 0.42;

const GateOverlay = ({ isHolding, holdProgress }) => {
  const { t } = useTranslation();
  const { content, scale, spacing } = useViewport();
  const ringSize = Math.min(
    RING_SIZE * scale,
    content.height * MAX_RING_HEIGHT_RATIO,
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isHolding ? 1 : withTiming(0, FADE_TIMING),
  }));

  return (
    <Overlay>
      {isHolding && <View className="flex-1 bg-ink/70" testID="gate-scrim" />}
      <AnimatedFrame rect={content} style={fadeStyle}>
        <View
          className="max-w-full items-center rounded-card bg-white"
          style={[CARD_SHADOW, { gap: spacing, padding: spacing + 16 }]}
        >
          <DisplayText size={26 * scale}>{t('gate.title')}</DisplayText>
          <HoldRing
            size={ringSize}
            holdProgress={holdProgress}
            color={COLORS.green.base}
            trackColor={COLORS.green.tint}
          >
            <FontAwesomeIcon
              icon={faGear}
              size={ringSize * 0.42}
              color={COLORS.green.edge}
            />
          </HoldRing>
          <Text
            className="text-center font-body text-ink-soft"
            style={{ fontSize: 18 * scale }}
          >
            {t('gate.instruction')}
          </Text>
        </View>
      </AnimatedFrame>
    </Overlay>
  );
};

export default GateOverlay;
