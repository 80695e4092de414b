import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Section from '../../../components/grownUp/Section';
import MascotFigure from '../../../components/mascot/MascotFigure';
import Picture from '../../../components/Picture';

const PICTURE_SIZE = 64;

/** An away-from-the-screen idea for `item`, or the empty state if it is null. */
const PlayIdea = ({ item }) => {
  const { t } = useTranslation();

  const getMessage = () => {
    if (!item) {
      return t('progress.emptyMessage');
    }
    return item.kind === 'number'
      ? t('progress.numberIdea', { count: item.count, word: item.word })
      : t('progress.letterIdea', { sound: item.soundText, word: item.word });
  };

  return (
    <Section>
      <View className="flex-row items-center gap-4 py-3">
        {item ? (
          <Picture name={item.pictureAsset} size={PICTURE_SIZE} />
        ) : (
          <MascotFigure size={PICTURE_SIZE} />
        )}
        <View className="flex-1">
          <Text className="font-display text-lg text-ink">
            {t(item ? 'progress.ideaTitle' : 'progress.emptyTitle')}
          </Text>
          <Text className="font-body text-base text-ink-soft">
            {getMessage()}
          </Text>
        </View>
      </View>
    </Section>
  );
};

export default PlayIdea;
