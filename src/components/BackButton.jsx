import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useViewport } from '../hooks/useViewport';
import IconButton from './IconButton';

const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backButton } = useViewport();

  return (
    <IconButton
      rect={backButton}
      icon={faArrowLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
};

export default BackButton;
