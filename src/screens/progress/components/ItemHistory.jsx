import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../../components/Glyph';
import Section from '../../../components/grownUp/Section';
import { ACTIVITIES } from '../../../constants/activities';
import { COLORS } from '../../../constants/tokens';
import { getPlayedActivities } from '../../../domain/progressSummary';
import ActivityIcon from './ActivityIcon';

/** Each item above an icon per activity, in colour where it has been played. */
const ItemHistory = ({ title, items, progress }) => {
  const { t } = useTranslation();

  const renderItem = ({ id, name }) => {
    const playedActivities = getPlayedActivities(progress, id);
    const history = playedActivities
      .map(activity => t(`progress.played.${activity}`))
      .join(', ');
    const label = history
      ? t('progress.item', { name, history })
      : t('progress.unplayedItem', { name });
    return (
      <View
        key={id}
        className="w-1/4 items-center gap-1 py-2.5"
        accessible
        role="img"
        aria-label={label}
      >
        <View className="h-[52px] justify-center">
          <Glyph
            itemId={id}
            capHeight={36}
            color={history ? COLORS.ink.DEFAULT : COLORS.ink.muted}
          />
        </View>
        <View className="flex-row">
          {ACTIVITIES.map(activity => (
            <ActivityIcon
              key={activity}
              activity={activity}
              isPlayed={playedActivities.includes(activity)}
            />
          ))}
        </View>
      </View>
    );
  };

  return (
    <Section title={title}>
      <View className="-mx-2 flex-row flex-wrap py-1">
        {items.map(renderItem)}
      </View>
    </Section>
  );
};

export default ItemHistory;
