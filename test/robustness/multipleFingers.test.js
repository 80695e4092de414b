import { screen } from '@testing-library/react-native';
import {
  drawStroke,
  getStrokePoints,
  moveOnCanvas,
  paintInsideGlyph,
  pressCanvas,
  startStroke,
  traceGlyph,
} from '../helpers/activityActions';
import { launchApp, TAP_THROTTLE_DURATION } from '../helpers/appLifecycle';
import { liftFingers, pressBackground, pressControl } from '../helpers/fingers';
import { dragChoice, dropChoice } from '../helpers/matchActions';
import { getPaintPaths, getPaintShapes } from '../helpers/paintQueries';
import { countElements, isHomeVisible } from '../helpers/screenQueries';
import { loadUserData } from '../helpers/storageDevice';
import { advanceTime } from '../helpers/system';
import {
  holdControl,
  openItem,
  openSettings,
  tapControl,
} from '../helpers/userActions';

const CANVAS_CORNER = { x: 0.95, y: 0.05 };

let device;

beforeEach(async () => {
  ({ device } = await launchApp({ matchStars: 4, paintedItemIds: ['S'] }));
});

describe('with a thumb resting on the screen', () => {
  test('a tap works', async () => {
    await pressBackground();

    await tapControl('Gallery');

    expect(screen.getByLabelText('Painting of S')).toBeOnTheScreen();
  });

  test('tracing works', async () => {
    await openItem('Trace', 'A');
    await pressCanvas(CANVAS_CORNER);

    await traceGlyph('A');

    expect(countElements('finished-stroke')).toBe(3);
  });

  test('painting works, and the thumb leaves no dot', async () => {
    await openItem('Paint', 'A');
    const thumb = await pressCanvas(CANVAS_CORNER);
    await advanceTime(1500);

    await paintInsideGlyph('A');
    await liftFingers(thumb);

    expect(getPaintShapes()).toEqual(['line']);
  });

  test('dragging works', async () => {
    await tapControl('Match');
    await pressControl('Choice C');

    await dropChoice('A');

    expect(screen.getByLabelText('5 stars')).toBeOnTheScreen();
  });

  test('the Gate stays closed', async () => {
    await pressBackground();

    await holdControl('For grown-ups');

    expect(isHomeVisible()).toBe(true);
  });
});

test('a second moving finger draws nothing and joins no line', async () => {
  await openItem('Paint', 'A');
  const firstFinger = await startStroke([
    { x: 0.3, y: 0.6 },
    { x: 0.5, y: 0.6 },
  ]);

  await startStroke([CANVAS_CORNER, { x: 0.5, y: 0.2 }]);
  await moveOnCanvas(firstFinger, { x: 0.7, y: 0.6 });

  expect(getPaintPaths()).toEqual(['M300 600 500 600 700 600']);
});

test('Replay tapped together with the last stroke shows the finished letter', async () => {
  await openItem('Trace', 'i');
  await drawStroke(getStrokePoints('i', 0));
  const [dot] = getStrokePoints('i', 1);

  await liftFingers(
    await pressControl('Show me again'),
    await pressCanvas(dot),
  );

  expect(countElements('finished-stroke')).toBe(2);
});

describe('a second finger during a hold', () => {
  async function holdWithSecondFinger(label) {
    await pressControl(label);
    await advanceTime(1000);
    await liftFingers(await pressBackground());
    await advanceTime(3000);
  }

  test('keeps the Gate closed', async () => {
    await holdWithSecondFinger('For grown-ups');

    expect(isHomeVisible()).toBe(true);
  });

  test('keeps the painting', async () => {
    await tapControl('Gallery');
    await tapControl('Painting of S');

    await holdWithSecondFinger('Delete painting');

    expect(loadUserData(device).paintings).toHaveLength(1);
  });
});

test('holding reset and delete together removes nothing', async () => {
  await openSettings();
  const userData = loadUserData(device);

  await pressControl('Reset stars');
  await pressControl('Delete all paintings');
  await advanceTime(3000);

  expect(loadUserData(device)).toEqual(userData);
});

test('two Home tiles pressed together open one screen', async () => {
  await liftFingers(await pressControl('Match'), await pressControl('Trace'));
  await advanceTime(TAP_THROTTLE_DURATION);

  await tapControl('Back');

  expect(isHomeVisible()).toBe(true);
});

test('a Home tile that is released long after another opens no second screen', async () => {
  const laterFinger = await pressControl('Trace');
  await tapControl('Match');

  await liftFingers(laterFinger);

  expect(screen.getByLabelText('Choice A')).toBeOnTheScreen();
});

test('two Picker tiles pressed together open the first', async () => {
  await tapControl('Paint');

  await liftFingers(await pressControl('A'), await pressControl('B'));

  expect(screen.getByLabelText('Paint A')).toBeOnTheScreen();
});

test.each([
  ['A', 'B'],
  ['B', 'A'],
])(
  'choices %s and %s dropped together give one star',
  async (firstId, secondId) => {
    await tapControl('Match');

    await liftFingers(await dragChoice(firstId), await dragChoice(secondId));

    expect(screen.getByLabelText('5 stars')).toBeOnTheScreen();
  },
);
