import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';
import IconRow from '../../../components/grownUp/IconRow';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import { COLORS, DISABLED_STYLE } from '../../../constants/tokens';
import { useHold } from '../../../hooks/useHold';

/** A destructive action. The whole row fills, so a finger cannot hide the progress. */
const HoldRow = ({ icon, palette, title, detail, isDisabled, onComplete }) => {
  const { t } = useTranslation();
  const { gesture, holdProgress, isHolding, accessibilityProps } = useHold({
    label: title,
    isDisabled,
    onComplete,
  });
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: holdProgress.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        className={`-mx-2 overflow-hidden rounded-2xl px-2 ${isHolding ? 'bg-neutral-tint' : 'bg-white'}`}
        style={isDisabled && DISABLED_STYLE}
        aria-valuetext={detail}
        {...accessibilityProps}
      >
        <AnimatedFrame style={[styles.fill, fillStyle]} />
        <IconRow icon={icon} palette={palette} title={title} detail={detail}>
          <View className="rounded-full bg-red-tint px-3 py-2">
            <Text
              className="font-display text-sm text-red-edge"
              maxFontSizeMultiplier={1.3}
            >
              {t('settings.holdBadge')}
            </Text>
          </View>
        </IconRow>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  fill: {
    backgroundColor: COLORS.red.base,
    opacity: 0.35,
    transformOrigin: 'left',
  },
});

export default HoldRow;
