import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { useTranslation } from 'react-i18next';
import DisplayText from '../../components/DisplayText';
import Frame from '../../components/Frame';
import MascotFigure from '../../components/mascot/MascotFigure';
import PillButton from '../../components/PillButton';
import ScreenLayout from '../../components/ScreenLayout';
import { COLORS } from '../../constants/tokens';
import { getCenter } from '../../domain/rect';
import { useSystemBackBlocker } from '../../hooks/useSystemBackBlocker';
import { useViewport } from '../../hooks/useViewport';

const MAX_MASCOT_RATIOS = { width: 0.65, height: 0.45 };

/** Replaces the whole stack after a render error. Resetting it opens Home. */
const ErrorScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const { content, scale, spacing } = useViewport();
  const mascotSize = Math.min(
    content.width * MAX_MASCOT_RATIOS.width,
    content.height * MAX_MASCOT_RATIOS.height,
  );

  useSystemBackBlocker(true);

  return (
    <ScreenLayout
      palette={COLORS.blue}
      horizonY={getCenter(content).y - mascotSize / 4}
    >
      <Frame
        rect={content}
        className="items-center justify-center"
        style={{ gap: 1.5 * spacing }}
      >
        <DisplayText size={28 * scale} role="heading">
          {t('error.title')}
        </DisplayText>
        <MascotFigure size={mascotSize} isIdling />
        <PillButton
          icon={faHouse}
          label={t('error.home')}
          palette={COLORS.green}
          onPress={resetErrorBoundary}
        />
      </Frame>
    </ScreenLayout>
  );
};

export default ErrorScreen;
