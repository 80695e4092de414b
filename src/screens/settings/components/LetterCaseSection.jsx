import { useTranslation } from 'react-i18next';
import Section from '../../../components/grownUp/Section';
import { CASE_MODES } from '../../../domain/schemas';
import OptionGroup from './OptionGroup';

const LetterCaseSection = () => {
  const { t } = useTranslation();
  const options = CASE_MODES.map(value => ({
    value,
    label: t(`settings.cases.${value}.label`),
    sample: t(`settings.cases.${value}.sample`),
  }));

  return (
    <Section title={t('common.letters')}>
      <OptionGroup field="caseMode" options={options} />
    </Section>
  );
};

export default LetterCaseSection;
