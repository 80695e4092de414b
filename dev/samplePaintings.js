import uuid from 'react-native-uuid';
import { COLORS, CRAYON_COLORS } from '../src/constants/tokens';
import { BOX_UNITS, getGlyph } from '../src/domain/glyphGeometry';

export const SAMPLE_TIMESTAMP = '2027-01-10T12:00:00.000Z';

const ITEM_IDS = ['B', 'A', 'S', '3', 'd', '5', 'W', 'e', '10', 'K', 'g'];
const STRIPE_COLORS = Object.values(CRAYON_COLORS).filter(
  color => color !== CRAYON_COLORS.brown,
);
const STRIPE_COUNT = 6;
const STRIPE_WIDTH = 160;
const POINT_SPACING = 25;
const WAVE_AMPLITUDE = 30;
const WAVE_UNITS_PER_RADIAN = 120;
const THUMBNAIL_SIZE = 512;

function createStripes(paintingIndex) {
  return Array.from({ length: STRIPE_COUNT }, (_, stripeIndex) => {
    const centerY = ((stripeIndex + 0.5) * BOX_UNITS) / STRIPE_COUNT;
    const points = [];
    for (let x = 0; x <= BOX_UNITS; x += POINT_SPACING) {
      const phase = x / WAVE_UNITS_PER_RADIAN + paintingIndex + stripeIndex / 2;
      points.push(x, Math.round(centerY + WAVE_AMPLITUDE * Math.sin(phase)));
    }
    return {
      color:
        STRIPE_COLORS[(paintingIndex + stripeIndex) % STRIPE_COLORS.length],
      width: STRIPE_WIDTH,
      points,
    };
  });
}

function drawThumbnail(itemId, strokes) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
  });
  const context = canvas.getContext('2d');
  const outline = new Path2D(getGlyph(itemId).svgPath);
  context.scale(THUMBNAIL_SIZE / BOX_UNITS, THUMBNAIL_SIZE / BOX_UNITS);

  context.save();
  context.clip(outline, 'evenodd');
  for (const { color, width, points } of strokes) {
    Object.assign(context, {
      strokeStyle: color,
      lineWidth: width,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.stroke(new Path2D(`M${points.join(' ')}`));
  }
  context.restore();

  Object.assign(context, {
    strokeStyle: COLORS.ink.DEFAULT,
    lineWidth: 14,
    lineJoin: 'round',
  });
  context.stroke(outline);
  return canvas.toDataURL().split(',')[1];
}

/** Returns { entry, strokes, thumbnailBase64 }, where entry belongs in the index. */
export function createSamplePainting(index) {
  const id = uuid.v4();
  const itemId = ITEM_IDS[index % ITEM_IDS.length];
  const strokes = createStripes(index);
  return {
    entry: {
      id,
      itemId,
      createdAt: SAMPLE_TIMESTAMP,
      thumbnailFileName: `${id}.png`,
    },
    strokes,
    thumbnailBase64: drawThumbnail(itemId, strokes),
  };
}
