import { createRepositories } from '../../src/services/storage/createRepositories';
import {
  createDeviceWithPaintings,
  dumpPaintingStorage,
  loadUserData,
  PAINTING_DRAFT,
} from '../helpers/storageDevice';
import {
  injectProcessKill,
  injectWriteFailure,
  recordSteps,
} from '../helpers/storageFaults';

const FAULTS = [
  ['write failure', injectWriteFailure],
  ['process kill', injectProcessKill],
];

let device;
let paintings;
let previousPaintings;

/** Relaunches and returns each painting with its strokes and file contents. */
function loadPaintings() {
  const files = device.thumbnailFiles.getFiles();
  return loadUserData(device).paintings.map(painting => ({
    ...painting,
    thumbnailBase64: files[`${painting.id}.png`],
  }));
}

async function launchWithPaintings(paintingCount) {
  device = await createDeviceWithPaintings(paintingCount);
  paintings = createRepositories(device).paintings;
  previousPaintings = loadPaintings();
}

describe('saving the 101st painting', () => {
  const draft = { ...PAINTING_DRAFT, itemId: 'Z' };
  const writeSteps = [
    ['thumbnail', 0],
    ['strokes', 1],
    ['index', 2],
  ];
  const evictionSteps = [
    ['thumbnail', 3],
    ['strokes', 4],
  ];

  beforeEach(() => launchWithPaintings(100));

  test('every write precedes the eviction', async () => {
    const stepNames = recordSteps(device);

    await paintings.savePainting(draft);

    expect(stepNames).toEqual([
      'write file',
      'set key',
      'set key',
      'remove file',
      'remove key',
    ]);
  });

  test.each(writeSteps)(
    'a failed %s write is reported as unsaved',
    async (stepName, stepIndex) => {
      const previousSnapshot = paintings.getSnapshot();
      injectWriteFailure(device, stepIndex);

      expect(await paintings.savePainting(draft)).toBe(false);
      expect(paintings.getSnapshot()).toBe(previousSnapshot);
    },
  );

  test.each(writeSteps)(
    'a failed %s write is rolled back',
    async (stepName, stepIndex) => {
      const previousStorage = dumpPaintingStorage(device);
      injectWriteFailure(device, stepIndex);

      await paintings.savePainting(draft);

      expect(dumpPaintingStorage(device)).toEqual(previousStorage);
    },
  );

  test.each(writeSteps)(
    'a process kill at the %s write keeps all 100 paintings',
    async (stepName, stepIndex) => {
      injectProcessKill(device, stepIndex);

      await paintings.savePainting(draft);

      expect(loadPaintings()).toEqual(previousPaintings);
    },
  );

  describe.each(FAULTS)('a %s', (faultName, injectFault) => {
    test.each(evictionSteps)(
      'at the %s eviction keeps the newest 100 paintings',
      async (stepName, stepIndex) => {
        injectFault(device, stepIndex);

        await paintings.savePainting(draft);

        expect(loadPaintings()).toMatchObject([
          draft,
          ...previousPaintings.slice(0, 99),
        ]);
      },
    );
  });
});

describe('deleting one of three paintings', () => {
  beforeEach(() => launchWithPaintings(3));

  test('the index write precedes every removal', async () => {
    const stepNames = recordSteps(device);

    await paintings.deletePainting(previousPaintings[1].id);

    expect(stepNames).toEqual(['set key', 'remove file', 'remove key']);
  });

  test('a process kill at the index write keeps all three', async () => {
    injectProcessKill(device, 0);

    await paintings.deletePainting(previousPaintings[1].id);

    expect(loadPaintings()).toEqual(previousPaintings);
  });

  test.each([
    ['write failure at the index write', injectWriteFailure, 0],
    ['write failure at the thumbnail removal', injectWriteFailure, 1],
    ['write failure at the strokes removal', injectWriteFailure, 2],
    ['process kill at the thumbnail removal', injectProcessKill, 1],
    ['process kill at the strokes removal', injectProcessKill, 2],
  ])(
    'a %s leaves exactly the other two',
    async (description, injectFault, stepIndex) => {
      const [newest, middle, oldest] = previousPaintings;
      injectFault(device, stepIndex);

      await paintings.deletePainting(middle.id);

      expect(loadPaintings()).toEqual([newest, oldest]);
    },
  );

  test.each([
    ['thumbnail removal', 1],
    ['strokes removal', 2],
    ['second index write', 3],
  ])(
    'with storage full, a process kill at the %s keeps the other two',
    async (stepName, stepIndex) => {
      const [newest, middle, oldest] = previousPaintings;
      device.paintingStore.setWriteFailure(true);
      injectProcessKill(device, stepIndex);

      await paintings.deletePainting(middle.id);

      expect(loadPaintings()).toEqual(expect.arrayContaining([newest, oldest]));
    },
  );
});

describe('deleting all of two paintings', () => {
  beforeEach(() => launchWithPaintings(2));

  test('a process kill at the index removal keeps both', async () => {
    injectProcessKill(device, 0);

    await paintings.deleteAllPaintings();

    expect(loadPaintings()).toEqual(previousPaintings);
  });

  describe.each(FAULTS)('a %s', (faultName, injectFault) => {
    test.each([1, 2, 3, 4])(
      'at content removal %i leaves no partial painting',
      async stepIndex => {
        injectFault(device, stepIndex);

        await paintings.deleteAllPaintings();

        expect(loadPaintings()).toEqual([]);
      },
    );
  });
});
