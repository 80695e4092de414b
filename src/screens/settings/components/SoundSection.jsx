import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faHandsClapping } from '@fortawesome/free-solid-svg-icons/faHandsClapping';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { useTranslation } from 'react-i18next';
import Section from '../../../components/grownUp/Section';
import { COLORS } from '../../../constants/tokens';
import { MUSIC_TRACKS } from '../../../content/clipNames';
import OptionGroup from './OptionGroup';
import ToggleRow from './ToggleRow';

const SoundSection = () => {
  const { t } = useTranslation();
  const trackOptions = MUSIC_TRACKS.map(value => ({
    value,
    label: t(`settings.tracks.${value}`),
  }));

  return (
    <Section title={t('settings.sound')}>
      <ToggleRow
        field="musicOn"
        icon={faMusic}
        palette={COLORS.purple}
        title={t('settings.music')}
      />
      <OptionGroup field="track" options={trackOptions} />
      <ToggleRow
        field="sfxOn"
        icon={faHandsClapping}
        palette={COLORS.amber}
        title={t('settings.effects')}
      />
      <ToggleRow
        field="voiceOn"
        icon={faComment}
        palette={COLORS.blue}
        title={t('settings.voice')}
      />
    </Section>
  );
};

export default SoundSection;
