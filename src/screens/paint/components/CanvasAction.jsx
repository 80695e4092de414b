import { faFile } from '@fortawesome/free-solid-svg-icons/faFile';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Picture from '../../../components/Picture';
import { ROUTES } from '../../../constants/routes';
import { COLORS } from '../../../constants/tokens';
import { getShortSide } from '../../../domain/rect';
import { useObservable } from '../../../hooks/useObservable';
import Swatch from './Swatch';

/** The palette's last cell: Clear, Undo after a clear, or Gallery after a save. */
const CanvasAction = ({ rect, draftState, isSaved, onClear, onUndo }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canUndo = useObservable(
    draftState,
    snapshot => snapshot.clearedDraft !== null,
  );
  const isEmpty = useObservable(
    draftState,
    snapshot => snapshot.pointCount === 0,
  );
  const size = getShortSide(rect);

  if (isSaved) {
    return (
      <Swatch
        rect={rect}
        color={COLORS.pink.base}
        label={t('common.gallery')}
        onPress={() => navigation.navigate(ROUTES.gallery)}
      >
        <Picture name="gallery" size={size * 0.6} />
      </Swatch>
    );
  }

  return (
    <Swatch
      rect={rect}
      label={t(canUndo ? 'paint.undo' : 'paint.clear')}
      isDisabled={isEmpty && !canUndo}
      onPress={canUndo ? onUndo : onClear}
    >
      <FontAwesomeIcon
        icon={canUndo ? faRotateLeft : faFile}
        size={size * 0.44}
        color={COLORS.ink.DEFAULT}
      />
    </Swatch>
  );
};

export default CanvasAction;
