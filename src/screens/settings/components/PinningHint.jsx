import { useTranslation } from 'react-i18next';
import { Platform, Text, View } from 'react-native';

const PLATFORM_KEY = Platform.OS === 'ios' ? 'ios' : 'android';
const STEPS = ['enable', 'start', 'leave'];

const PinningHint = () => {
  const { t } = useTranslation();

  return (
    <View className="gap-3 rounded-group bg-green-tint p-5">
      <Text className="font-display text-lg text-ink" role="heading">
        {t('settings.pinning.title')}
      </Text>
      {STEPS.map(step => (
        <View key={step}>
          <Text className="font-display text-sm text-green-edge">
            {t(`settings.pinning.steps.${step}`)}
          </Text>
          <Text className="font-body text-base text-ink-soft">
            {t(`settings.pinning.${PLATFORM_KEY}.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default PinningHint;
