import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Frame from '../../components/Frame';
import Mascot from '../../components/mascot/Mascot';
import ScaleIn from '../../components/motion/ScaleIn';
import Picture from '../../components/Picture';
import RaisedButton from '../../components/RaisedButton';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITIES } from '../../constants/activities';
import { ROUTES } from '../../constants/routes';
import { COLORS, TILE_RADIUS_RATIO } from '../../constants/tokens';
import { useViewport } from '../../hooks/useViewport';
import ActivityTile from './components/ActivityTile';
import Garden from './components/Garden';
import Gate from './components/Gate';
import Wordmark from './components/Wordmark';
import { getHomeLayout } from './homeLayout';

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const layout = getHomeLayout(useViewport());
  const galleryButtonSize = layout.galleryButton.width;

  const openActivity = activity => {
    if (activity === 'match') {
      navigation.navigate(ROUTES.match);
    } else {
      navigation.navigate(ROUTES.picker, { activity });
    }
  };

  return (
    <ScreenLayout
      palette={COLORS.blue}
      horizonY={layout.horizonY}
      isHeaderFull={layout.isHeaderFull}
    >
      <Garden layout={layout} />
      <StarCounter rect={layout.starCounter} />
      <Wordmark rect={layout.wordmark} />
      {ACTIVITIES.map((activity, index) => (
        <ScaleIn key={activity} rect={layout.tiles[index]} staggerIndex={index}>
          <ActivityTile
            activity={activity}
            rect={layout.tiles[index]}
            onPress={() => openActivity(activity)}
          />
        </ScaleIn>
      ))}
      <Mascot rect={layout.mascot} />
      <Frame rect={layout.galleryButton}>
        <RaisedButton
          style={StyleSheet.absoluteFill}
          borderRadius={galleryButtonSize * TILE_RADIUS_RATIO}
          label={t('common.gallery')}
          onPress={() => navigation.navigate(ROUTES.gallery)}
        >
          <Picture name="gallery" size={galleryButtonSize * 0.64} />
        </RaisedButton>
      </Frame>
      <Gate
        buttonRect={layout.gateButton}
        onOpen={() => navigation.navigate(ROUTES.settings)}
      />
    </ScreenLayout>
  );
};

export default HomeScreen;
