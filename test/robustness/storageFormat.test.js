import { getStarTotal } from '../../src/domain/starTotal';
import fixture from '../fixtures/storageVersion1.json';
import { createDevice, loadUserData } from '../helpers/storageDevice';

// Keys are literals here, so that renaming a released key fails these tests.
describe('format version 1', () => {
  let userData;

  beforeEach(() => {
    userData = loadUserData(createDevice(fixture));
  });

  test('every setting opens', () => {
    expect(userData.settings).toEqual(fixture.settingsStore['v1.settings']);
  });

  test('every progress entry opens', () => {
    expect(userData.entries).toEqual(fixture.settingsStore['v1.progress']);
  });

  test('every star opens', () => {
    expect(getStarTotal(userData)).toBe(10);
  });

  test('every painting opens in order with its strokes', () => {
    const expectedPaintings = fixture.paintingStore['v1.paintingIndex'].map(
      ({ id, itemId, createdAt }) => ({
        id,
        itemId,
        createdAt,
        strokes: fixture.paintingStore[`v1.strokes.${id}`],
      }),
    );

    expect(userData.paintings).toMatchObject(expectedPaintings);
  });

  test('every thumbnail file name resolves to a URI', () => {
    expect(userData.paintings.map(painting => painting.thumbnailUri)).toEqual([
      'file:///thumbnails/c41f7a52-9be3-4d08-a6f1-3e5d2b7c9a10.png',
      null,
      'file:///thumbnails/1a8b63df-07e2-49c5-9d34-62f0c8b7a4e9.png',
    ]);
  });
});
