import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DisplayText from '../../../components/DisplayText';
import Frame from '../../../components/Frame';
import RaisedButton from '../../../components/RaisedButton';
import { COLORS } from '../../../constants/tokens';
import { useObservable } from '../../../hooks/useObservable';
import { useViewport } from '../../../hooks/useViewport';

/** `topRow` is an observable of the grid row at the top of the list. */
const SectionTabs = ({ rect, sections, topRow, palette, onSelectRow }) => {
  const { t } = useTranslation();
  const { spacing } = useViewport();
  const activeSection = useObservable(topRow, row =>
    sections.findLast(({ firstRow }) => firstRow <= Math.max(row, 0)),
  );

  return (
    <Frame
      rect={rect}
      className="flex-row"
      style={{ gap: spacing }}
      role="tablist"
    >
      {sections.map(section => {
        const isActive = section === activeSection;
        return (
          <RaisedButton
            key={section.name}
            style={styles.tab}
            palette={isActive ? palette : COLORS.neutral}
            role="tab"
            label={t(`picker.sections.${section.name}.label`)}
            isSelected={isActive}
            onPress={() => onSelectRow(section.firstRow)}
          >
            <DisplayText
              size={rect.height * 0.4}
              color={isActive ? COLORS.white : COLORS.ink.DEFAULT}
            >
              {t(`picker.sections.${section.name}.sample`)}
            </DisplayText>
          </RaisedButton>
        );
      })}
    </Frame>
  );
};

const styles = StyleSheet.create({ tab: { flex: 1 } });

export default SectionTabs;
