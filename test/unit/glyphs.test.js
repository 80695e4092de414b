import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';
import GLYPHS from '../../src/content/glyphs.json';
import { ITEMS } from '../../src/content/items';
import { getDistanceToPolyline } from '../../src/domain/geometry';

const ITEM_IDS = ITEMS.map(item => item.id);
const ONE_HOLE_IDS = [...'ADOPQRabdegopq469', '10'];
const TWO_HOLE_IDS = ['B', '8'];
const SAMPLES_PER_PATH = 40;

function samplePath(path) {
  const properties = new SvgPathProperties(path);
  const spacing = properties.getTotalLength() / SAMPLES_PER_PATH;
  return Array.from({ length: SAMPLES_PER_PATH }, (_, index) => {
    const { x, y } = properties.getPointAtLength(index * spacing);
    return { x: x / 1000, y: y / 1000 };
  });
}

/** The area is positive for an outer contour and negative for a hole. */
function getSignedArea(points) {
  return points.reduce((area, point, index) => {
    const previous = points.at(index - 1);
    return area + (previous.x * point.y - point.x * previous.y) / 2;
  }, 0);
}

const CONTOURS = Object.fromEntries(
  ITEM_IDS.map(itemId => [
    itemId,
    GLYPHS[itemId].svgPath.match(/M[^M]+/g).map(samplePath),
  ]),
);

function countHoles(itemId) {
  return CONTOURS[itemId].filter(contour => getSignedArea(contour) < 0).length;
}

test('there is one glyph for each item', () => {
  expect(Object.keys(GLYPHS).toSorted()).toEqual(ITEM_IDS.toSorted());
});

describe.each(ITEM_IDS)('%s', itemId => {
  const { strokes, bounds } = GLYPHS[itemId];

  test('has a longer side of 800', () => {
    expect(Math.max(bounds.width, bounds.height)).toBe(800);
  });

  test('is centred in the box', () => {
    const offsetX = bounds.x + bounds.width / 2 - 500;
    const offsetY = bounds.y + bounds.height / 2 - 500;

    expect(Math.hypot(offsetX, offsetY)).toBeLessThanOrEqual(1);
  });

  test('has each startHint at the first point of its stroke', () => {
    expect(strokes.map(stroke => stroke.startHint)).toEqual(
      strokes.map(stroke => stroke.points[0]),
    );
  });

  test('has points that follow the drawn path', () => {
    const distances = strokes.flatMap(({ path, points }) =>
      samplePath(path).map(sample => getDistanceToPolyline(sample, points)),
    );

    expect(Math.max(...distances)).toBeLessThan(0.003);
  });

  test('has an outline 0.09 from its centre lines', () => {
    const errors = CONTOURS[itemId].flat().map(sample => {
      const distances = strokes.map(({ points }) =>
        getDistanceToPolyline(sample, points),
      );
      return Math.abs(Math.min(...distances) - 0.09);
    });

    expect(Math.max(...errors)).toBeLessThan(0.004);
  });
});

describe('outlines', () => {
  test('exactly the characters with one counter have one hole', () => {
    expect(ITEM_IDS.filter(itemId => countHoles(itemId) === 1)).toEqual(
      ONE_HOLE_IDS,
    );
  });

  test('exactly B and 8 have two holes', () => {
    expect(ITEM_IDS.filter(itemId => countHoles(itemId) === 2)).toEqual(
      TWO_HOLE_IDS,
    );
  });

  test('no character has more than two holes', () => {
    expect(ITEM_IDS.filter(itemId => countHoles(itemId) > 2)).toEqual([]);
  });

  test('exactly i, j and 10 have separate parts', () => {
    const hasSeparateParts = itemId =>
      CONTOURS[itemId].length - countHoles(itemId) > 1;

    expect(ITEM_IDS.filter(hasSeparateParts)).toEqual(['i', 'j', '10']);
  });
});

describe('formation', () => {
  test('every straight stroke goes down, or right if it is a bar', () => {
    const isBackwardLine = ({ points }) => {
      const [start, end] = points;
      if (points.length !== 2) {
        return false;
      }
      return start.y === end.y ? end.x < start.x : end.y < start.y;
    };

    expect(
      ITEM_IDS.filter(itemId => GLYPHS[itemId].strokes.some(isBackwardLine)),
    ).toEqual([]);
  });

  test.each([...'CGOQacdgoq9'])(
    '%s starts anticlockwise, up and to the left',
    itemId => {
      const [start, next] = GLYPHS[itemId].strokes[0].points;

      expect([next.x - start.x, next.y - start.y].map(Math.sign)).toEqual([
        -1, -1,
      ]);
    },
  );

  test('L has two strokes, indexed from 0', () => {
    expect(GLYPHS.L.strokes.map(stroke => stroke.index)).toEqual([0, 1]);
  });

  test('I, l and 1 have different outlines', () => {
    const outlines = ['I', 'l', '1'].map(itemId => GLYPHS[itemId].svgPath);

    expect(new Set(outlines).size).toBe(3);
  });

  test.each(['i', 'j'])(
    'the dot of %s is one point on a 1-unit path',
    itemId => {
      const { points, path } = GLYPHS[itemId].strokes[1];

      expect(points).toHaveLength(1);
      expect(new SvgPathProperties(path).getTotalLength()).toBe(1);
    },
  );
});

test.each([
  ['H', 'headline', 'baseline'],
  ['x', 'midline', 'baseline'],
  ['p', 'midline', 'descender'],
])('%s spans from the %s to the %s', (itemId, topLine, bottomLine) => {
  expect(GLYPHS[itemId].writingLines).toMatchObject({
    [topLine]: 100,
    [bottomLine]: 900,
  });
});
