import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { COLORS } from '../../../constants/tokens';
import { getActivityTotals } from '../../../domain/progressSummary';
import ActivityIcon from './ActivityIcon';

// Amber text has too little contrast on its own tint.
const PALETTES = { ...ACTIVITY_PALETTES, match: COLORS.orange };

const ActivityTotals = ({ progress }) => {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {getActivityTotals(progress).map(({ activity, count, total }) => (
        <View
          key={activity}
          className="w-[48%] items-center rounded-group px-2 py-4"
          style={{ backgroundColor: PALETTES[activity].tint }}
          accessible
          testID={`total-${activity}`}
        >
          <Text
            className="text-center font-display text-2xl"
            style={{ color: PALETTES[activity].edge }}
          >
            {total === null
              ? count
              : t('progress.countOfTotal', { played: count, total })}
          </Text>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
            <ActivityIcon activity={activity} />
            <Text className="font-body text-base text-ink">
              {t(`progress.played.${activity}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

export default ActivityTotals;
