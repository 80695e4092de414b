import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { readXmlElements, resolveProjectPath } from '../helpers/projectFiles';

const RELEASE_MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

function runAutolinking(command) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      command,
      '--platform=android',
      '--json',
    ],
    { cwd: resolveProjectPath(), encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listLibraryDirectories() {
  const { modules } = runAutolinking('resolve');
  const { dependencies, reactNativePath } = runAutolinking(
    'react-native-config',
  );
  const projects = [
    ...modules.flatMap(expoModule => expoModule.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...projects.map(project => project.sourceDir),
  ];
}

function readPermissions(manifestPath) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => readXmlElements(manifestPath, tagName))
    .map(element => ({
      name: element.getAttribute('android:name'),
      isRemoved: element.getAttribute('tools:node') === 'remove',
    }));
}

function readReleasePermissions(moduleDirectory) {
  return RELEASE_MANIFEST_PATHS.map(manifestPath =>
    resolveProjectPath(moduleDirectory, manifestPath),
  )
    .filter(existsSync)
    .flatMap(readPermissions);
}

const appPermissions = readReleasePermissions('android/app');
const removedNames = appPermissions
  .filter(({ isRemoved }) => isRemoved)
  .map(({ name }) => name);
const libraryPermissionNames = listLibraryDirectories()
  .flatMap(readReleasePermissions)
  .map(({ name }) => name);

test('the app requests no permission in a release build', () => {
  expect(appPermissions.filter(({ isRemoved }) => !isRemoved)).toEqual([]);
});

test('the scan of autolinked libraries finds the permission of expo-audio', () => {
  expect(libraryPermissionNames).toContain(
    'android.permission.MODIFY_AUDIO_SETTINGS',
  );
});

test('a release build removes every permission of an autolinked library', () => {
  const keptNames = libraryPermissionNames.filter(
    name => !removedNames.includes(name),
  );

  expect(keptNames).toEqual([]);
});

// Gradle downloads Media3 for expo-audio, so node_modules lacks its manifests.
test.each(['ACCESS_NETWORK_STATE', 'WAKE_LOCK'])(
  'a release build removes %s, which Media3 declares',
  name => {
    expect(removedNames).toContain(`android.permission.${name}`);
  },
);

test.each(['debug', 'debugOptimized'])(
  'the %s manifest restores only INTERNET',
  buildType => {
    const manifestPath = `android/app/src/${buildType}/AndroidManifest.xml`;

    expect(readPermissions(manifestPath)).toEqual([
      { name: 'android.permission.INTERNET', isRemoved: false },
    ]);
  },
);
