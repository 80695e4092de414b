import { useEffect } from 'react';
import BackButton from '../../components/BackButton';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITY_PALETTES } from '../../constants/activities';
import { ROUTES } from '../../constants/routes';
import { ACTIVITY_CLIPS, PROMPT_CLIPS } from '../../content/clipNames';
import { useServices } from '../../context/ServicesContext';
import { useViewport } from '../../hooks/useViewport';
import ItemGrid from './components/ItemGrid';
import { getPickerLayout } from './pickerLayout';

const PickerScreen = ({ navigation, route }) => {
  const { activity } = route.params;
  const { audio } = useServices();
  const viewport = useViewport();

  useEffect(() => {
    audio.playSpeech([ACTIVITY_CLIPS[activity], PROMPT_CLIPS.pickItem]);
  }, [activity, audio]);

  return (
    <ScreenLayout palette={ACTIVITY_PALETTES[activity]}>
      <BackButton />
      <StarCounter rect={viewport.starCounter} />
      <ItemGrid
        key={viewport.width}
        activity={activity}
        layout={getPickerLayout(viewport)}
        onSelect={itemId => navigation.navigate(ROUTES[activity], { itemId })}
      />
    </ScreenLayout>
  );
};

export default PickerScreen;
