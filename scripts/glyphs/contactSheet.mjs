/** Draws every glyph with its stroke order. Lengths are in box units. */
import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';
import { BOX_SIZE } from './glyph.mjs';

const COLUMN_COUNT = 8;
const CELL_PADDING = 70;
const CELL_SIZE = BOX_SIZE + 2 * CELL_PADDING;
const MARKER_RADIUS = 62;
const ARROW_SPACING = 420;
const ARROW_END_MARGIN = 60;
// Beside the centre line, so that both passes of a retraced stem show.
const ARROW_PATH = 'M-45 42H35M10 20L35 42 10 64';

const STYLES = `
.lines { stroke: #cbd5dc; stroke-width: 5 }
.outline { fill: #e8f5fe; fill-rule: evenodd; stroke: #7dbbe6; stroke-width: 10 }
.centre { fill: none; stroke: #7dbbe6; stroke-width: 8 }
.arrow { fill: none; stroke: #136fae; stroke-width: 14; stroke-linecap: round }
path { stroke-linejoin: round }
circle { fill: #1f7a37 }
text { fill: #fff; font: bold 88px sans-serif; text-anchor: middle; dominant-baseline: central }
`;

function renderWritingLines(writingLines) {
  const commands = Object.values(writingLines)
    .filter(y => y >= 0 && y <= BOX_SIZE)
    .map(y => `M0 ${y}H${BOX_SIZE}`);
  return `<path class="lines" d="${commands.join('')}"/>`;
}

function formatTranslation({ x, y }) {
  return `translate(${Math.round(x)} ${Math.round(y)})`;
}

function renderArrow({ x, y, tangentX, tangentY }) {
  const degrees = Math.round((Math.atan2(tangentY, tangentX) * 180) / Math.PI);
  const transform = `${formatTranslation({ x, y })} rotate(${degrees})`;
  return `<path class="arrow" d="${ARROW_PATH}" transform="${transform}"/>`;
}

function renderStroke({ path }) {
  const properties = new SvgPathProperties(path);
  const elements = [`<path class="centre" d="${path}"/>`];
  let offset = properties.getTotalLength() - ARROW_END_MARGIN;
  while (offset > ARROW_SPACING / 2) {
    elements.push(renderArrow(properties.getPropertiesAtLength(offset)));
    offset -= ARROW_SPACING;
  }
  return elements.join('');
}

/** A marker moves along its stroke if an earlier stroke has the same start. */
function renderStartMarker({ path, startHint }, index, strokes) {
  const isStartShared = strokes
    .slice(0, index)
    .some(({ startHint: { x, y } }) => x === startHint.x && y === startHint.y);
  const offset = isStartShared ? 2 * MARKER_RADIUS : 0;
  const center = new SvgPathProperties(path).getPointAtLength(offset);
  const content = `<circle r="${MARKER_RADIUS}"/><text>${index + 1}</text>`;
  return `<g transform="${formatTranslation(center)}">${content}</g>`;
}

function renderCell({ strokes, svgPath, writingLines }, cellIndex) {
  const origin = {
    x: (cellIndex % COLUMN_COUNT) * CELL_SIZE + CELL_PADDING,
    y: Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE + CELL_PADDING,
  };
  const elements = [
    renderWritingLines(writingLines),
    `<path class="outline" d="${svgPath}"/>`,
    ...strokes.map(renderStroke),
    ...strokes.map(renderStartMarker),
  ];
  return `<g transform="${formatTranslation(origin)}">${elements.join('')}</g>`;
}

export function renderContactSheet(glyphs) {
  const width = COLUMN_COUNT * CELL_SIZE;
  const height = Math.ceil(glyphs.length / COLUMN_COUNT) * CELL_SIZE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<style>${STYLES}</style>`,
    `<rect width="${width}" height="${height}" fill="#fff"/>`,
    ...glyphs.map(renderCell),
    '</svg>\n',
  ].join('\n');
}
