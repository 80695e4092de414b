import { fireEvent, screen } from '@testing-library/react-native';
import { getGlyph } from '../../src/domain/glyphGeometry';
import { savePainting } from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import {
  getPaintClipPaths,
  getPaintPaths,
  getPaintShapes,
} from '../helpers/paintQueries';
import { getLabels } from '../helpers/screenQueries';
import { loadUserData } from '../helpers/storageDevice';
import { holdControl, openItem, tapControl } from '../helpers/userActions';

const getPaintingLabels = () => getLabels(screen.root, /^Painting of/);

describe('the grid', () => {
  test('leads to Paint when it is empty', async () => {
    await launchApp();
    await tapControl('Gallery');

    await tapControl('Paint');
    await tapControl('A');

    expect(screen.getByLabelText('Paint A')).toBeOnTheScreen();
  });

  test('shows the thumbnail file of a painting', async () => {
    const { device } = await launchApp({ paintedItemIds: ['S'] });

    await tapControl('Gallery');

    const [fileName] = await device.thumbnailFiles.list();
    expect(screen.getByTestId('thumbnail')).toHaveProp('source', {
      uri: `file:///thumbnails/${fileName}`,
    });
  });

  test('draws the strokes of a painting whose thumbnail fails to load', async () => {
    await launchApp({ paintedItemIds: ['S'] });
    await tapControl('Gallery');

    fireEvent(screen.getByTestId('thumbnail'), 'error');

    expect(getPaintPaths()).toEqual(['M200 300 400 500']);
  });

  test('draws the strokes of a painting whose capture failed', async () => {
    const captureThumbnail = () => Promise.reject(new Error('Capture failed.'));
    await launchApp({}, { captureThumbnail });
    await openItem('Paint', 'A');
    await savePainting('A');

    await tapControl('Gallery');

    expect(getPaintShapes()).toEqual(['line']);
  });

  test('shows a new painting first', async () => {
    await launchApp({ paintedItemIds: ['S'] });
    await openItem('Paint', 'A');
    await savePainting('A');

    await tapControl('Gallery');

    expect(getPaintingLabels()).toEqual(['Painting of A', 'Painting of S']);
  });

  test('replaces the oldest of 100 paintings with a new one', async () => {
    const newerItemIds = Array(99).fill('S');
    const { device } = await launchApp({
      paintedItemIds: [...newerItemIds, 'Z'],
    });
    await openItem('Paint', 'A');

    await savePainting('A');

    const { paintings } = loadUserData(device);
    expect(paintings.map(({ itemId }) => itemId)).toEqual([
      'A',
      ...newerItemIds,
    ]);
  });

  test('deletes nothing under a resting thumb', async () => {
    const { device } = await launchApp({ paintedItemIds: ['S'] });
    await tapControl('Gallery');

    await holdControl('Painting of S', 6000);

    expect(loadUserData(device).paintings).toHaveLength(1);
  });
});

describe('the full-size view', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchApp({ paintedItemIds: ['S', 'T'] }));
    await tapControl('Gallery');
  });

  test('draws the stored strokes inside the letter', async () => {
    await tapControl('Painting of S');

    expect(getPaintPaths()).toEqual(['M200 300 400 500']);
    expect(getPaintClipPaths()).toEqual([getGlyph('S').svgPath]);
  });

  test('shows the thumbnail and a notice when the strokes are corrupt', async () => {
    const [{ id }] = loadUserData(device).paintings;
    device.paintingStore.set(`v1.strokes.${id}`, '[{"color":');

    await tapControl('Painting of S');

    expect(screen.getByTestId('thumbnail')).toBeOnTheScreen();
    expect(screen.getByText('Part of this one was lost')).toBeOnTheScreen();
  });

  test('explains the hold when the trash icon is tapped', async () => {
    await tapControl('Painting of S');

    await tapControl('Delete painting');

    expect(screen.getByText('Hold 3 seconds to delete')).toBeOnTheScreen();
  });

  test('keeps the painting after a hold of less than 3 seconds', async () => {
    await tapControl('Painting of S');

    await holdControl('Delete painting', 2999);

    expect(loadUserData(device).paintings).toHaveLength(2);
  });

  test('returns to a grid without the painting after a 3-second hold', async () => {
    await tapControl('Painting of S');

    await holdControl('Delete painting', 3000);

    expect(getPaintingLabels()).toEqual(['Painting of T']);
  });

  test('shows a notice when the painting cannot be deleted', async () => {
    await tapControl('Painting of S');
    device.paintingStore.setWriteFailure(true);
    device.paintingStore.setRemoveFailure(true);

    await holdControl('Delete painting');

    expect(screen.getByText('This one could not be deleted')).toBeOnTheScreen();
  });
});
