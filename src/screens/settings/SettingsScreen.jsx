import { useTranslation } from 'react-i18next';
import GrownUpPage from '../../components/grownUp/GrownUpPage';
import AboutSection from './components/AboutSection';
import LetterCaseSection from './components/LetterCaseSection';
import PinningHint from './components/PinningHint';
import ResetSection from './components/ResetSection';
import SoundSection from './components/SoundSection';

const SettingsScreen = () => {
  const { t } = useTranslation();

  return (
    <GrownUpPage
      title={t('settings.title')}
      primarySections={
        <>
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
