import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Frame from '../../../components/Frame';
import GlyphOutline from '../../../components/painting/GlyphOutline';
import PointerSurface from '../../../components/PointerSurface';
import { fitGlyphBox } from '../../../domain/glyphGeometry';
import { getLocalRect } from '../../../domain/rect';
import FinishedPaint from './FinishedPaint';
import LivePaint from './LivePaint';

/** `ref` receives the opaque square view that is captured as the thumbnail. */
const PaintCanvas = ({ ref, item, rect, draftState, onPointerEvent }) => {
  const { t } = useTranslation();
  const box = fitGlyphBox(item.id, getLocalRect(rect));

  return (
    <Card rect={rect} isClipping>
      <Frame
        ref={ref}
        rect={box}
        className="bg-white"
        collapsable={false}
        testID="paint-box"
      >
        <FinishedPaint itemId={item.id} draftState={draftState} />
        <LivePaint itemId={item.id} draftState={draftState} />
        <GlyphOutline itemId={item.id} />
      </Frame>
      <PointerSurface
        box={box}
        label={t('paint.canvas', { name: item.name })}
        onPointerEvent={onPointerEvent}
      />
    </Card>
  );
};

export default PaintCanvas;
