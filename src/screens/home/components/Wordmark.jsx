import { useTranslation } from 'react-i18next';
import DisplayText from '../../../components/DisplayText';
import Frame from '../../../components/Frame';
import { COLORS } from '../../../constants/tokens';

const WIDTH_EM = 4.7;
const HEIGHT_EM = 1.55;

const Wordmark = ({ rect }) => {
  const { t } = useTranslation();
  const size = Math.min(rect.width / WIDTH_EM, rect.height / HEIGHT_EM);

  return (
    <Frame rect={rect} className="items-center justify-center">
      <DisplayText size={size} role="heading">
        {t('home.wordmarkStart')}
        <DisplayText size={size} color={COLORS.green.edge}>
          {t('home.wordmarkEnd')}
        </DisplayText>
      </DisplayText>
    </Frame>
  );
};

export default Wordmark;
