import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import Section from '../../../components/grownUp/Section';
import { COLORS } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesContext';
import { MAX_PAINTING_COUNT } from '../../../domain/schemas';
import { useObservable } from '../../../hooks/useObservable';
import HoldRow from './HoldRow';
import ResultMessage from './ResultMessage';

const ResetSection = () => {
  const { t } = useTranslation();
  const { paintings, progress } = useServices();
  const hasProgress = useObservable(
    progress,
    ({ entries, matchStars }) => entries.length > 0 || matchStars > 0,
  );
  const paintingCount = useObservable(paintings, snapshot => snapshot.length);
  // { isSuccess, messageKey } of the latest hold.
  const [result, setResult] = useState(null);

  const resetStars = () => {
    progress.resetProgress();
    setResult({ isSuccess: true, messageKey: 'settings.resetStars.done' });
  };

  const deletePaintings = async () => {
    const isSuccess = await paintings.deleteAllPaintings();
    setResult({
      isSuccess,
      messageKey: isSuccess
        ? 'settings.deletePaintings.done'
        : 'settings.deletePaintings.failed',
    });
  };

  return (
    <Section title={t('settings.startAgain')}>
      <HoldRow
        icon={faStar}
        palette={COLORS.amber}
        title={t('settings.resetStars.title')}
        detail={t('settings.resetStars.detail')}
        isDisabled={!hasProgress}
        onComplete={resetStars}
      />
      <HoldRow
        icon={faTrash}
        palette={COLORS.red}
        title={t('settings.deletePaintings.title')}
        isDisabled={paintingCount === 0}
        onComplete={deletePaintings}
      />
      <Text className="pb-2.5 font-body text-sm text-ink-soft">
        {t('settings.galleryUsage', {
          used: paintingCount,
          total: MAX_PAINTING_COUNT,
        })}
      </Text>
      {result && (
        <ResultMessage
          isSuccess={result.isSuccess}
          message={t(result.messageKey)}
        />
      )}
    </Section>
  );
};

export default ResetSection;
