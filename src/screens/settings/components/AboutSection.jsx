import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faShieldHeart } from '@fortawesome/free-solid-svg-icons/faShieldHeart';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconRow from '../../../components/grownUp/IconRow';
import Section from '../../../components/grownUp/Section';
import TapTarget from '../../../components/TapTarget';
import { WIDE_PRESSED_SCALE } from '../../../constants/motion';
import { ROUTES } from '../../../constants/routes';
import { COLORS } from '../../../constants/tokens';

const PAGES = [
  {
    route: ROUTES.progress,
    titleKey: 'progress.title',
    icon: faSeedling,
    palette: COLORS.green,
  },
  {
    route: ROUTES.privacy,
    titleKey: 'privacy.title',
    icon: faShieldHeart,
    palette: COLORS.pink,
  },
];

const AboutSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.about')}>
      {PAGES.map(({ route, titleKey, icon, palette }) => (
        <TapTarget
          key={route}
          label={t(titleKey)}
          pressedScale={WIDE_PRESSED_SCALE}
          onPress={() => navigation.navigate(route)}
        >
          <IconRow icon={icon} palette={palette} title={t(titleKey)}>
            <FontAwesomeIcon
              icon={faChevronRight}
              size={18}
              color={COLORS.ink.muted}
            />
          </IconRow>
        </TapTarget>
      ))}
    </Section>
  );
};

export default AboutSection;
