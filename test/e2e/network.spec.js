import { expect, test } from './helpers/fixtures';

const APP_FILE_PATTERN = /^\/($|_expo\/static\/|assets\/|favicon\.ico$)/;
// These URLs hold their own content and never reach the network.
const INLINE_PROTOCOLS = ['data:', 'blob:'];

async function visitEveryScreen(app) {
  await app.openItem('Paint', 'B');
  await app.paintLine(0.3);
  await app.tapControl('Done');
  const labelsByVisit = [
    ['Gallery', 'Painting of B', 'Back', 'Back', 'Back', 'Back'],
    ['Look & Listen', 'Aa', 'Back', 'Back'],
    ['Trace', 'A', 'Back', 'Back'],
    ['Match', 'Back'],
  ];
  for (const label of labelsByVisit.flat()) {
    await app.tapControl(label);
  }
  await app.holdControl('For grown-ups');
  await app.tapControl('What we’ve played');
  await app.tapControl('Back');
  await app.tapControl('Privacy and credits');
  await app.findByText('Nothing leaves this device').waitFor();
}

test('no screen requests anything but the app’s own files', async ({
  app,
  baseURL,
  context,
  page,
}) => {
  const urls = [];
  context.on('request', request => urls.push(new URL(request.url())));
  page.on('websocket', socket => urls.push(new URL(socket.url())));
  const isAppFile = ({ origin, pathname, search }) =>
    origin === baseURL && APP_FILE_PATTERN.test(pathname) && search === '';
  await app.launchApp();

  await visitEveryScreen(app);

  const networkUrls = urls.filter(
    url => !INLINE_PROTOCOLS.includes(url.protocol),
  );
  expect(networkUrls.length).toBeGreaterThan(0);
  expect(networkUrls.filter(url => !isAppFile(url)).map(String)).toEqual([]);
});
