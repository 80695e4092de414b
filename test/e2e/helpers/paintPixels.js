import { PNG } from 'pngjs';
import { CRAYON_COLORS } from '../../../src/constants/tokens';
import { BOX_UNITS, getGlyph } from '../../../src/domain/glyphGeometry';
import { containsPoint, insetRect } from '../../../src/domain/rect';
import { getRect } from './appDriver';

// Lengths in box units. Samples on the outline or its antialiasing are skipped.
const SAMPLE_SPACING = 20;
const OUTLINE_BAND_WIDTH = 30;
// In pixels. Keeps rounded sample positions on the canvas.
const CANVAS_MARGIN = 2;
const BYTES_PER_PIXEL = 4;
const MAX_CHANNEL_DIFFERENCE = 24;
const RED_CHANNELS = [...Buffer.from(CRAYON_COLORS.red.slice(1), 'hex')];
const HIDDEN_HINT_STYLE = '[data-testid="hint-hand"] { display: none; }';

/** Runs in the page. Returns a grid of { x, y, isInside } in box units. */
function createSampleGrid({ svgPath, boxSize, spacing, bandWidth }) {
  const context = document.createElement('canvas').getContext('2d');
  const outline = new Path2D(svgPath);
  const samples = [];
  context.lineWidth = bandWidth;
  for (let y = 0; y < boxSize; y += spacing) {
    for (let x = 0; x < boxSize; x += spacing) {
      if (!context.isPointInStroke(outline, x, y)) {
        const isInside = context.isPointInPath(outline, x, y, 'evenodd');
        samples.push({ x, y, isInside });
      }
    }
  }
  return samples;
}

function isRedPixel(image, { x, y }) {
  const offset = (y * image.width + x) * BYTES_PER_PIXEL;
  return RED_CHANNELS.every(
    (channel, index) =>
      Math.abs(image.data[offset + index] - channel) <= MAX_CHANNEL_DIFFERENCE,
  );
}

/** `box` is the glyph's box and `canvas` the area to read, both in pixels. */
async function readSamples(page, itemId, { image, box, canvas }) {
  const samples = await page.evaluate(createSampleGrid, {
    svgPath: getGlyph(itemId).svgPath,
    boxSize: BOX_UNITS,
    spacing: SAMPLE_SPACING,
    bandWidth: OUTLINE_BAND_WIDTH,
  });
  const area = insetRect(canvas, CANVAS_MARGIN);
  const getPixel = ({ x, y }) => ({
    x: Math.round(box.left + (x / BOX_UNITS) * box.width),
    y: Math.round(box.top + (y / BOX_UNITS) * box.height),
  });
  return samples
    .filter(sample => containsPoint(area, getPixel(sample)))
    .map(sample => ({
      ...sample,
      isPainted: isRedPixel(image, getPixel(sample)),
    }));
}

/**
 * Samples a screenshot of the Paint canvas for the red crayon. Returns
 * { x, y, isInside, isPainted } per sample, with x and y in box units.
 */
export async function readCanvasSamples(app, itemId) {
  await app.waitForRender();
  const screenshot = await app.page.screenshot({ style: HIDDEN_HINT_STYLE });
  return readSamples(app.page, itemId, {
    image: PNG.sync.read(screenshot),
    box: await getRect(app.findByTestId('paint-box')),
    canvas: await getRect(app.findByLabel(`Paint ${itemId}`)),
  });
}

/** Like readCanvasSamples, for the PNG of the Gallery's only thumbnail. */
export async function readThumbnailSamples(app, itemId) {
  const uri = await app
    .findByTestId('thumbnail')
    .locator('img')
    .getAttribute('src');
  const [, base64] = uri.split(',');
  const image = PNG.sync.read(Buffer.from(base64, 'base64'));
  const box = { left: 0, top: 0, width: image.width, height: image.height };
  return readSamples(app.page, itemId, { image, box, canvas: box });
}

/** Returns NaN for no samples, so that an empty region passes no assertion. */
export function getPaintedFraction(samples) {
  return samples.filter(sample => sample.isPainted).length / samples.length;
}

/** Returns the centre, from 0 to 1, of each horizontal band that holds paint. */
export function getPaintedBandCenters(samples) {
  const rows = new Set(
    samples.filter(sample => sample.isPainted).map(sample => sample.y),
  );
  const tops = [...rows].filter(y => !rows.has(y - SAMPLE_SPACING));
  const bottoms = [...rows].filter(y => !rows.has(y + SAMPLE_SPACING));
  return tops.map((top, index) => (top + bottoms[index]) / 2 / BOX_UNITS);
}
