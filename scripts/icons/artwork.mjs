import { readFileSync } from 'node:fs';

export const SPLASH_BACKGROUND_COLOR = '#D9F0FF';

const SILHOUETTE_LAYERS = ['arm_left', 'arm_right', 'leaves', 'body'];
const FACE_LAYERS = ['eyes_open', 'mouth'];
const MASCOT_VIEW_BOX_SIZE = 200;

// Lengths are dp of an Android adaptive icon: a launcher shows the central
// VISIBLE_SIZE of the canvas, and every mask keeps a circle of 66 dp.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const CENTER = CANVAS_SIZE / 2;
const MASCOT_SIZE = 60;

// Each filter fills its source with one colour and keeps the alpha channel.
const MASK_FILTERS = `
  <filter id="white"><feFlood flood-color="#FFFFFF"/><feComposite in2="SourceAlpha" operator="in"/></filter>
  <filter id="black"><feFlood flood-color="#000000"/><feComposite in2="SourceAlpha" operator="in"/></filter>`;

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0.15" stop-color="#1C98E6"/>
    <stop offset="0.8" stop-color="#8FD3FF"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#sky)"/>
  <circle cx="54" cy="60" r="33" fill="#FFFFFF" opacity="0.2"/>
  <circle cx="54" cy="60" r="26" fill="#FFFFFF" opacity="0.35"/>
  <path d="M0 72Q24 68 54 78Q84 66 108 70V108H0Z" fill="#C5EBA8"/>
  <path d="M0 90Q54 66 108 90V108H0Z" fill="#9EDB84"/>`;

function readLayers(layerNames) {
  return layerNames
    .map(name => readFileSync(`assets/images/mascot/${name}.svg`, 'utf8'))
    .map(svg => svg.replace(/<\/?svg[^>]*>\n/g, ''))
    .join('');
}

function createSvg(content, offset, size) {
  const viewBox = `${offset} ${offset} ${size} ${size}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">\n${content}</svg>\n`;
}

function createAdaptiveLayer(content) {
  return createSvg(content, 0, CANVAS_SIZE);
}

function createCroppedIcon(content) {
  return createSvg(content, CENTER - VISIBLE_SIZE / 2, VISIBLE_SIZE);
}

function centerOnCanvas(mascotContent) {
  const offset = CENTER - MASCOT_SIZE / 2;
  const scale = MASCOT_SIZE / MASCOT_VIEW_BOX_SIZE;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${mascotContent}</g>`;
}

/** Returns the SVG source of the splash logo and of each icon variant. */
export function createArtwork() {
  const silhouette = readLayers(SILHOUETTE_LAYERS);
  const face = readLayers(FACE_LAYERS);
  const mascot = centerOnCanvas(silhouette + face);

  // A themed icon uses only alpha, so the face is cut out of the silhouette.
  const monochromeMascot = `${MASK_FILTERS}
    <mask id="mascot">
      <g filter="url(#white)">${centerOnCanvas(silhouette)}</g>
      <g filter="url(#black)">${centerOnCanvas(face)}</g>
    </mask>
    <rect width="100%" height="100%" mask="url(#mascot)"/>`;

  const circularIcon = `
    <clipPath id="circle"><circle cx="${CENTER}" cy="${CENTER}" r="${VISIBLE_SIZE / 2}"/></clipPath>
    <g clip-path="url(#circle)">${LANDSCAPE}${mascot}</g>`;

  return {
    splashLogo: createSvg(silhouette + face, 0, MASCOT_VIEW_BOX_SIZE),
    background: createAdaptiveLayer(LANDSCAPE),
    foreground: createAdaptiveLayer(mascot),
    monochrome: createAdaptiveLayer(monochromeMascot),
    squareIcon: createCroppedIcon(LANDSCAPE + mascot),
    roundIcon: createCroppedIcon(circularIcon),
  };
}
