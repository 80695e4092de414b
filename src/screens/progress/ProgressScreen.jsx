import { useTranslation } from 'react-i18next';
import GrownUpPage from '../../components/grownUp/GrownUpPage';
import { ITEMS_BY_KIND } from '../../content/items';
import { useServices } from '../../context/ServicesContext';
import { getLatestItem } from '../../domain/progressSummary';
import { useObservable } from '../../hooks/useObservable';
import ActivityTotals from './components/ActivityTotals';
import ItemHistory from './components/ItemHistory';
import PlayIdea from './components/PlayIdea';

const ProgressScreen = () => {
  const { t } = useTranslation();
  const progress = useObservable(useServices().progress);

  return (
    <GrownUpPage
      title={t('progress.title')}
      primarySections={
        <>
          <ActivityTotals progress={progress} />
          <PlayIdea item={getLatestItem(progress)} />
        </>
      }
      secondarySections={
        <>
          <ItemHistory
            title={t('common.letters')}
            items={ITEMS_BY_KIND.upper}
            progress={progress}
          />
          <ItemHistory
            title={t('common.numbers')}
            items={ITEMS_BY_KIND.number}
            progress={progress}
          />
        </>
      }
    />
  );
};

export default ProgressScreen;
