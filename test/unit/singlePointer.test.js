import { createPointerFilter } from '../../src/domain/singlePointer';

const FINGER = { id: 1, x: 100, y: 100 };
const THUMB = { id: 2, x: 300, y: 300 };

let filter;

beforeEach(() => {
  filter = createPointerFilter();
  filter.addTouch(THUMB, 0);
  filter.addTouch(FINGER, 0);
});

describe('with no active finger', () => {
  test('jitter of 8 dp gives no event', () => {
    expect(filter.moveTouch({ ...FINGER, x: 108 }, 10)).toEqual([]);
  });

  test('the first finger to move starts from where it landed', () => {
    expect(filter.moveTouch({ ...FINGER, x: 109 }, 10)).toEqual([
      { type: 'down', x: 100, y: 100 },
      { type: 'move', x: 109, y: 100 },
    ]);
  });

  test('a contact that lifts within 1 second is a tap', () => {
    expect(filter.liftTouch(FINGER, 1000)).toEqual([
      { type: 'down', x: 100, y: 100 },
      { type: 'up', x: 100, y: 100 },
    ]);
  });

  test('a contact that lifts after more than 1 second gives no event', () => {
    expect(filter.liftTouch(THUMB, 1001)).toEqual([]);
  });

  test('a cancelled contact is not a tap', () => {
    expect(filter.cancelTouch(FINGER, 10)).toEqual([]);
  });

  test('a touch that was never added gives no event', () => {
    const touch = { id: 3, x: 0, y: 0 };

    expect(filter.moveTouch(touch, 10)).toEqual([]);
    expect(filter.liftTouch(touch, 20)).toEqual([]);
  });
});

describe('with an active finger', () => {
  const MOVED_FINGER = { ...FINGER, x: 150 };
  const UP_EVENT = { type: 'up', x: 150, y: 100 };

  beforeEach(() => {
    filter.moveTouch(MOVED_FINGER, 0);
  });

  test('its smallest move is reported', () => {
    expect(filter.moveTouch({ ...FINGER, x: 151 }, 10)).toEqual([
      { type: 'move', x: 151, y: 100 },
    ]);
  });

  test.each(['liftTouch', 'cancelTouch', 'addTouch'])(
    '%s with its id ends its stroke',
    methodName => {
      expect(filter[methodName](MOVED_FINGER, 10)).toEqual([UP_EVENT]);
    },
  );

  test('a second moving finger gives no event', () => {
    expect(filter.moveTouch({ ...THUMB, x: 350 }, 999)).toEqual([]);
  });

  test("a second finger's tap gives no event", () => {
    expect(filter.liftTouch(THUMB, 10)).toEqual([]);
  });

  test('a second finger takes over after it rests for 1 second', () => {
    expect(filter.moveTouch({ ...THUMB, x: 350 }, 1000)).toEqual([
      UP_EVENT,
      { type: 'down', x: 300, y: 300 },
      { type: 'move', x: 350, y: 300 },
    ]);
  });

  test('after it lifts, a second finger starts from its latest position', () => {
    filter.moveTouch({ ...THUMB, x: 350 }, 10);
    filter.liftTouch(MOVED_FINGER, 20);

    const [event] = filter.moveTouch({ ...THUMB, x: 400 }, 30);

    expect(event).toEqual({ type: 'down', x: 350, y: 300 });
  });

  test('cancelAllTouches ends its stroke', () => {
    expect(filter.cancelAllTouches()).toEqual([UP_EVENT]);
  });

  test('its moves after cancelAllTouches give no event', () => {
    filter.cancelAllTouches();

    expect(filter.moveTouch({ ...FINGER, x: 200 }, 10)).toEqual([]);
  });
});

describe('with a thumb that slid 30 dp as it settled', () => {
  const THUMB_UP_EVENT = { type: 'up', x: 330, y: 300 };

  beforeEach(() => {
    filter.moveTouch({ ...THUMB, x: 330 }, 0);
  });

  test('a finger that drags further takes over from where it landed', () => {
    expect(filter.moveTouch({ ...FINGER, x: 130 }, 10)).toEqual([]);

    expect(filter.moveTouch({ ...FINGER, x: 140 }, 20)).toEqual([
      THUMB_UP_EVENT,
      { type: 'down', x: 100, y: 100 },
      { type: 'move', x: 140, y: 100 },
    ]);
  });

  test('a tap takes over', () => {
    expect(filter.liftTouch(FINGER, 10)).toEqual([
      THUMB_UP_EVENT,
      { type: 'down', x: 100, y: 100 },
      { type: 'up', x: 100, y: 100 },
    ]);
  });
});
