import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Crayon from '../../../components/Crayon';
import { COLORS, CRAYON_COLORS, RADII } from '../../../constants/tokens';
import { ERASER } from '../../../domain/paintDraft';
import { getShortSide } from '../../../domain/rect';
import Swatch from './Swatch';

const Palette = ({
  layout: { palette, crayonCells, eraserCell },
  selectedTool,
  onSelectTool,
}) => {
  const { t } = useTranslation();
  const cellSize = getShortSide(eraserCell);

  const getToolProps = tool => ({
    role: 'radio',
    label: t(`paint.tools.${tool}`),
    isChecked: tool === selectedTool,
    onPress: () => onSelectTool(tool),
  });

  return (
    <>
      <Card rect={palette} radius={RADII.tile} />
      {Object.entries(CRAYON_COLORS).map(([tool, color], index) => (
        <Swatch
          key={tool}
          rect={crayonCells[index]}
          color={color}
          {...getToolProps(tool)}
        >
          <Crayon color={color} size={cellSize * 0.76} />
        </Swatch>
      ))}
      <Swatch rect={eraserCell} {...getToolProps(ERASER)}>
        <FontAwesomeIcon
          icon={faEraser}
          size={cellSize * 0.48}
          color={COLORS.ink.DEFAULT}
        />
      </Swatch>
    </>
  );
};

export default Palette;
