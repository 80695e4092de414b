import { existsSync } from 'node:fs';
import packageJson from '../../../package.json';
import {
  readText,
  readXmlElements,
  resolveProjectPath,
} from '../helpers/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const [application] = readXmlElements(MANIFEST_PATH, 'application');
const [activity] = readXmlElements(MANIFEST_PATH, 'activity');
const buildScript = readText('android/app/build.gradle');

test('the application id is app.alphapea', () => {
  expect(buildScript).toContain('applicationId "app.alphapea"');
});

test('versionName equals the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});

test('the build script assigns only the release signing configuration', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('backup is disabled', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])(
  'the extraction rules exclude all app data from %s',
  tagName => {
    const resourceName = application
      .getAttribute('android:dataExtractionRules')
      .replace('@', '');
    const [rules] = readXmlElements(
      `${MAIN_DIRECTORY}/res/${resourceName}.xml`,
      tagName,
    );

    const domains = Array.from(rules.getElementsByTagName('exclude'), element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('the activity is not locked to one orientation', () => {
  expect(activity.getAttribute('android:screenOrientation')).toBe(
    'unspecified',
  );
});

test("the activity stays out of a phone's split screen", () => {
  expect(activity.getAttribute('android:resizeableActivity')).toBe('false');
});

test.each(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize'])(
  'a change of %s does not restart the activity',
  configChange => {
    const configChanges = activity.getAttribute('android:configChanges');

    expect(configChanges.split('|')).toContain(configChange);
  },
);

test('predictive back is disabled', () => {
  expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe(
    'false',
  );
});

test.each(['background', 'foreground', 'monochrome'])(
  'the adaptive icon has a %s image',
  layerName => {
    const [layer] = readXmlElements(
      `${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`,
      layerName,
    );
    const imageName = layer
      .getAttribute('android:drawable')
      .replace('@mipmap/', '');

    const imagePath = resolveProjectPath(
      MAIN_DIRECTORY,
      `res/mipmap-xxxhdpi/${imageName}.png`,
    );

    expect(existsSync(imagePath)).toBe(true);
  },
);
