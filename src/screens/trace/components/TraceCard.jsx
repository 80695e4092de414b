import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import PointerSurface from '../../../components/PointerSurface';
import PictureReveal from '../../../components/reward/PictureReveal';
import { COLORS } from '../../../constants/tokens';
import { fitGlyphBox, getGlyph } from '../../../domain/glyphGeometry';
import { getLocalRect } from '../../../domain/rect';
import GuideMarkers from './GuideMarkers';
import GuideTrack from './GuideTrack';
import LiveTrace from './LiveTrace';
import SolidStrokes from './SolidStrokes';
import StartDot from './StartDot';
import TraceDemo from './TraceDemo';
import WritingLines from './WritingLines';

/** `activity` is the result of useTraceActivity. */
const TraceCard = ({ item, rect, activity }) => {
  const { t } = useTranslation();
  const {
    traceState,
    strokeIndex,
    phase,
    replayCount,
    finishDemo,
    handlePointerEvent,
  } = activity;
  const { strokes } = getGlyph(item.id);
  const { strokeSamples, progressIndex } = traceState.getSnapshot();
  const box = fitGlyphBox(item.id, getLocalRect(rect));
  const label = t('trace.canvas', {
    name: item.name,
    finished: strokeIndex,
    count: strokes.length,
  });

  return (
    <Card rect={rect}>
      {phase !== 'complete' && (
        <WritingLines itemId={item.id} box={box} cardHeight={rect.height} />
      )}
      <PictureReveal
        item={item}
        card={rect}
        box={box}
        isRevealed={phase === 'complete'}
      >
        {phase !== 'complete' && <GuideTrack itemId={item.id} />}
        <SolidStrokes
          itemId={item.id}
          strokeCount={strokeIndex}
          color={COLORS.blue.base}
          testID="finished-stroke"
        />
        {phase === 'demo' && (
          <TraceDemo
            key={replayCount}
            itemId={item.id}
            strokeSamples={strokeSamples}
            boxSize={box.width}
            onFinish={finishDemo}
          >
            <StartDot
              sample={strokeSamples[strokeIndex][progressIndex]}
              boxSize={box.width}
              testID="demo-start-dot"
            />
          </TraceDemo>
        )}
        {phase === 'trace' && (
          <LiveTrace
            key={strokeIndex}
            stroke={strokes[strokeIndex]}
            samples={strokeSamples[strokeIndex]}
            traceState={traceState}
            boxSize={box.width}
          >
            <GuideMarkers
              samples={strokeSamples[strokeIndex]}
              traceState={traceState}
              boxSize={box.width}
            />
          </LiveTrace>
        )}
      </PictureReveal>
      <PointerSurface
        box={box}
        label={label}
        onPointerEvent={handlePointerEvent}
      />
    </Card>
  );
};

export default TraceCard;
