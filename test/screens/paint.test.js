import { screen } from '@testing-library/react-native';
import { CRAYON_COLORS } from '../../src/constants/tokens';
import {
  CELEBRATION_DURATION,
  drawStroke,
  getStrokePoints,
  paintInsideGlyph,
  savePainting,
} from '../helpers/activityActions';
import { launchApp, rotateToLandscape } from '../helpers/appLifecycle';
import { liftFingers, pressControl } from '../helpers/fingers';
import {
  getPaintColors,
  getPaintPaths,
  getPaintShapes,
} from '../helpers/paintQueries';
import { getLabels } from '../helpers/screenQueries';
import { loadUserData } from '../helpers/storageDevice';
import { advanceTime } from '../helpers/system';
import { openItem, tapControl } from '../helpers/userActions';

const [POINT_INSIDE_LETTER] = getStrokePoints('A', 0);
const STROKE_OUTSIDE_LETTER = [
  { x: 0.02, y: 0.02 },
  { x: 0.02, y: 0.2 },
];

let audio;
let device;

beforeEach(async () => {
  ({ audio, device } = await launchApp());
  await openItem('Paint', 'A');
});

describe('painting', () => {
  test('the palette has 8 crayons', () => {
    expect(getLabels(screen.root, /crayon$/)).toHaveLength(8);
  });

  test('tapping a crayon speaks its colour', async () => {
    await tapControl('Blue crayon');

    expect(audio.voice.getAudibleClips()).toEqual(['color_blue']);
  });

  test('each stroke has the colour of the crayon that drew it', async () => {
    await paintInsideGlyph('A');
    await tapControl('Blue crayon');
    await paintInsideGlyph('A');

    expect(getPaintColors()).toEqual([CRAYON_COLORS.red, CRAYON_COLORS.blue]);
  });

  test('a tap leaves a dot', async () => {
    await drawStroke([POINT_INSIDE_LETTER]);

    expect(getPaintShapes()).toEqual(['dot']);
  });

  test('the same part of the letter gets the same paint after a rotation', async () => {
    const stroke = [
      { x: 0.3, y: 0.6 },
      { x: 0.7, y: 0.6 },
    ];
    await drawStroke(stroke);

    await rotateToLandscape();
    await drawStroke(stroke);

    expect(getPaintPaths()).toEqual(['M300 600 700 600', 'M300 600 700 600']);
  });

  test('an unsaved painting returns only when its own item reopens', async () => {
    await paintInsideGlyph('A');

    await tapControl('Back');
    await tapControl('B');
    expect(getPaintShapes()).toEqual([]);

    await tapControl('Back');
    await tapControl('A');
    expect(getPaintShapes()).toEqual(['line']);
  });
});

test.each(['Clear', 'Done'])(
  '%s changes a selected eraser to the red crayon',
  async label => {
    await paintInsideGlyph('A');
    await tapControl('Eraser');

    await tapControl(label);

    expect(screen.getByLabelText('Red crayon')).toBeChecked();
  },
);

describe('the tick', () => {
  test('is dimmed until a crayon touches the letter', async () => {
    expect(screen.getByLabelText('Done')).toBeDisabled();

    await paintInsideGlyph('A');

    expect(screen.getByLabelText('Done')).toBeEnabled();
  });

  test('stays dimmed after a stroke outside the letter', async () => {
    await drawStroke(STROKE_OUTSIDE_LETTER);

    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  test('stays dimmed after an eraser stroke', async () => {
    await tapControl('Eraser');

    await paintInsideGlyph('A');

    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  test('makes no sound while dimmed', async () => {
    const earlierClips = audio.effects.getPlayedClips();

    await tapControl('Done');

    expect(audio.effects.getPlayedClips()).toEqual(earlierClips);
  });

  test('ignores a finger that landed while it was dimmed', async () => {
    const thumb = await pressControl('Done');
    await paintInsideGlyph('A');

    await liftFingers(thumb);

    expect(loadUserData(device).paintings).toEqual([]);
  });
});

describe('Clear', () => {
  const getActionLabels = () => getLabels(screen.root, /^(Clear|Undo)$/);

  beforeEach(async () => {
    await paintInsideGlyph('A');
    await tapControl('Clear');
  });

  test('empties the canvas without asking', () => {
    expect(getPaintShapes()).toEqual([]);
  });

  test('can be undone once', async () => {
    await tapControl('Undo');

    expect(getPaintShapes()).toEqual(['line']);
    expect(getActionLabels()).toEqual(['Clear']);
  });

  test('offers Undo through a stray tap, until a crayon is dragged', async () => {
    await drawStroke([POINT_INSIDE_LETTER]);
    expect(getActionLabels()).toEqual(['Undo']);

    await paintInsideGlyph('A');
    expect(getActionLabels()).toEqual(['Clear']);
  });
});

describe('a save', () => {
  beforeEach(async () => {
    await drawStroke([
      { x: 0.3, y: 0.6 },
      { x: 0.7, y: 0.6 },
    ]);
    await tapControl('Done');
  });

  test('stores the strokes and a thumbnail', () => {
    expect(loadUserData(device).paintings).toMatchObject([
      {
        itemId: 'A',
        strokes: [{ color: CRAYON_COLORS.red, points: [300, 600, 700, 600] }],
        thumbnailUri: expect.stringMatching(/\.png$/),
      },
    ]);
  });

  test('is celebrated with 1 star', () => {
    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });

  test('empties the canvas and dims the tick', async () => {
    await advanceTime(CELEBRATION_DURATION);

    expect(getPaintShapes()).toEqual([]);
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  test('replaces Clear with Gallery until the next stroke', async () => {
    expect(getLabels(screen.root, /^(Clear|Gallery)$/)).toEqual(['Gallery']);

    await paintInsideGlyph('A');

    expect(getLabels(screen.root, /^(Clear|Gallery)$/)).toEqual(['Clear']);
  });

  test('of the same item adds a painting but no second star', async () => {
    await savePainting('A');

    expect(loadUserData(device).paintings).toHaveLength(2);
    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });
});
