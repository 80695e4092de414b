import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import packageJson from '../../../package.json';
import GrownUpPage from '../../components/grownUp/GrownUpPage';
import IconRow from '../../components/grownUp/IconRow';
import Section from '../../components/grownUp/Section';
import MascotFigure from '../../components/mascot/MascotFigure';
import { COLORS } from '../../constants/tokens';

const STATEMENTS = [
  { name: 'storage', icon: faMobileScreen, palette: COLORS.blue },
  { name: 'permissions', icon: faLock, palette: COLORS.purple },
  { name: 'adverts', icon: faBan, palette: COLORS.red },
];
const CREDITS = [
  { name: 'pictures' },
  { name: 'icons' },
  { name: 'font' },
  { name: 'voice', hasTerms: true },
  { name: 'instruments', hasTerms: true },
];

const PrivacyScreen = () => {
  const { t } = useTranslation();

  const summary = (
    <>
      <View className="flex-row items-center gap-4 rounded-group bg-green-tint p-4">
        <MascotFigure size={80} />
        <View className="flex-1 gap-1">
          <Text className="font-display text-xl text-ink">
            {t('privacy.headline')}
          </Text>
          <Text className="font-body text-sm text-ink-soft">
            {t('privacy.version', { version: packageJson.version })}
          </Text>
        </View>
      </View>
      <Section>
        {STATEMENTS.map(({ name, icon, palette }) => (
          <IconRow
            key={name}
            icon={icon}
            palette={palette}
            title={t(`privacy.statements.${name}.title`)}
            detail={t(`privacy.statements.${name}.detail`)}
          />
        ))}
      </Section>
    </>
  );

  const credits = (
    <Section title={t('privacy.creditsTitle')}>
      {CREDITS.map(({ name, hasTerms }) => (
        <View key={name} className="py-2.5">
          <Text className="font-display text-base text-ink">
            {t(`privacy.credits.${name}.title`)}
          </Text>
          <Text className="font-body text-sm text-ink-soft">
            {t(`privacy.credits.${name}.notice`)}
          </Text>
          {hasTerms && (
            <Text className="pt-2 font-body text-xs text-ink-soft">
              {t(`privacy.credits.${name}.terms`)}
            </Text>
          )}
        </View>
      ))}
    </Section>
  );

  return (
    <GrownUpPage
      title={t('privacy.title')}
      primarySections={summary}
      secondarySections={credits}
    />
  );
};

export default PrivacyScreen;
