import {
  formatSamplePath,
  getDemoStrokeDuration,
  getFirstArrowIndex,
  getGuideMarkers,
  getMarkerRect,
  getSamplePathLength,
} from '../../src/domain/traceGuide';

const SAMPLES_PER_BOX_WIDTH = 100;

function createLineSamples(sampleCount) {
  return Array.from({ length: sampleCount }, (element, index) => ({
    x: 0.5,
    y: index / SAMPLES_PER_BOX_WIDTH,
  }));
}

const DOT = createLineSamples(1);
const LINE = createLineSamples(81);
// Down and back up, as the stem of b is.
const RETRACED_LINE = [
  ...createLineSamples(41),
  ...createLineSamples(40).reverse(),
];

function getArrowIndexes(samples, progressIndex) {
  const { arrows } = getGuideMarkers(
    samples,
    getFirstArrowIndex(progressIndex),
  );
  return arrows.map(arrow => samples.indexOf(arrow));
}

function getEndMarker(samples, progressIndex) {
  return getGuideMarkers(samples, getFirstArrowIndex(progressIndex)).end;
}

test('a line has evenly spaced arrows between its ends', () => {
  expect(getArrowIndexes(LINE, 0)).toEqual([16, 32, 48, 64]);
});

test('a line has its end marker on the last sample', () => {
  expect(getEndMarker(LINE, 0)).toEqual({ x: 0.5, y: 0.8 });
});

test('an arrow disappears when the green dot is halfway to it', () => {
  expect(getArrowIndexes(LINE, 7)).toEqual([16, 32, 48, 64]);
  expect(getArrowIndexes(LINE, 8)).toEqual([32, 48, 64]);
});

test('a retraced line shows the arrows of one direction at a time', () => {
  expect(getArrowIndexes(RETRACED_LINE, 0)).toEqual([16, 32]);
  expect(getArrowIndexes(RETRACED_LINE, 32)).toEqual([48, 64]);
});

test('a retraced line has no end marker until its last direction', () => {
  expect(getEndMarker(RETRACED_LINE, 0)).toBeNull();
  expect(getEndMarker(RETRACED_LINE, 32)).toEqual({ x: 0.5, y: 0 });
});

test('a dot has no arrows', () => {
  expect(getArrowIndexes(DOT, 0)).toEqual([]);
});

test('the demo draws a line twice as long in twice the time', () => {
  const duration = getDemoStrokeDuration(createLineSamples(50));

  expect(getDemoStrokeDuration(createLineSamples(100))).toBe(2 * duration);
});

test('the demo of a dot lasts 500 ms', () => {
  expect(getDemoStrokeDuration(DOT)).toBe(500);
});

test('a marker is a square centred on its sample, in dp', () => {
  expect(getMarkerRect({ x: 0.5, y: 0.25 }, 400, 0.1)).toEqual({
    left: 180,
    top: 80,
    width: 40,
    height: 40,
  });
});

test('the path through samples is in box units', () => {
  expect(formatSamplePath(createLineSamples(2))).toBe('M500.0 0.0 500.0 10.0');
});

test('the length of samples is in box units', () => {
  expect(getSamplePathLength(LINE)).toBeCloseTo(800);
});
