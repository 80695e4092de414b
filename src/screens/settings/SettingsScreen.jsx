import { useTranslation } from 'react-i18next';
import GrownUpPage from '../../components/grownUp/GrownUpPage';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import AboutSection from './components/AboutSection';
import LetterCaseSection from './components/LetterCaseSection';
import PinningHint from './components/PinningHint';
import ResetSection from './components/ResetSection';
import SoundSection from './components/SoundSection';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const hasWriteFailed = useObservable(useServices().writeFailure);

  return (
    <GrownUpPage
      title={t('settings.title')}
      primarySections={
        <>
          {hasWriteFailed && (
            <Notice
              title={t('common.storageFull')}
              message={t('settings.notStored')}
            />
          )}
          <SoundSection />
          <LetterCaseSection />
          <AboutSection />
        </>
      }
      secondarySections={
        <>
          <ResetSection />
          <PinningHint />
        </>
      }
    />
  );
};

export default SettingsScreen;
