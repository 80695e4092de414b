import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EFFECT_CLIPS } from '../../content/clipNames';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useTimeout } from '../../hooks/useTimeout';
import TapFrame from '../TapFrame';
import MascotFigure from './MascotFigure';

const GIGGLE_DURATION = 1100;

/**
 * The pea as a control: it speaks with the voice and giggles when tapped.
 * isStill stops only its idle motion.
 */
const Mascot = ({ rect, isCheering = false, isStill = false }) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const isFocused = useIsFocused();
  const isSpeaking = useObservable(
    audio.speakingState,
    isActive => isActive && isFocused,
  );
  const [isGiggling, setIsGiggling] = useState(false);

  useTimeout(() => setIsGiggling(false), isGiggling ? GIGGLE_DURATION : null);

  const startGiggle = () => {
    setIsGiggling(true);
    audio.playEffect(EFFECT_CLIPS.mascotGiggle);
  };

  return (
    <TapFrame rect={rect} label={t('common.mascot')} onPress={startGiggle}>
      <MascotFigure
        size={rect.width}
        isIdling={isFocused && !isStill}
        isSpeaking={isSpeaking}
        isCheering={isCheering || isGiggling}
      />
    </TapFrame>
  );
};

export default Mascot;
