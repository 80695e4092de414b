import { existsSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import packageJson from '../../../package.json';
import {
  listIosResourcePaths,
  listIosSettingValues,
  readPlist,
  readText,
  resolveProjectPath,
} from '../helpers/projectFiles';

const PRIVACY_MANIFEST_PATH = 'ios/Alphapea/PrivacyInfo.xcprivacy';

describe('Info.plist', () => {
  const info = readPlist('ios/Alphapea/Info.plist');

  test('has no usage description', () => {
    const usageKeys = Object.keys(info).filter(key =>
      key.includes('UsageDescription'),
    );

    expect(usageKeys).toEqual([]);
  });

  test.each(['UIBackgroundModes', 'CFBundleURLTypes', 'UIFileSharingEnabled'])(
    'does not declare %s',
    key => {
      expect(info).not.toHaveProperty(key);
    },
  );

  test.each([
    'UISupportedInterfaceOrientations',
    'UISupportedInterfaceOrientations~ipad',
  ])('lists all four orientations in %s', key => {
    expect(info[key]).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('lets the navigator hide the status bar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('names a scene delegate that the installed expo package defines', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    const source = readText(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    );

    expect(source).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });
});

describe('the privacy manifest', () => {
  const manifest = readPlist(PRIVACY_MANIFEST_PATH);

  test('declares no tracking', () => {
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares no collected data', () => {
    expect(manifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('gives the %s API the reason %s', (category, reason) => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });

  test('is copied into the app', () => {
    expect(listIosResourcePaths()).toContain(
      resolveProjectPath(PRIVACY_MANIFEST_PATH),
    );
  });
});

describe('the Xcode project', () => {
  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.alphapea'],
    ['TARGETED_DEVICE_FAMILY', '1,2'],
    ['MARKETING_VERSION', packageJson.version],
  ])('sets %s to %s for Debug and Release', (settingName, expected) => {
    expect(listIosSettingValues(settingName)).toEqual([expected, expected]);
  });

  test('refers to no missing resource', () => {
    const missingPaths = listIosResourcePaths().filter(
      resourcePath => !existsSync(resourcePath),
    );

    expect(missingPaths).toEqual([]);
  });

  test('has a 1024 px icon without an alpha channel', () => {
    const iconPath = resolveProjectPath(
      'ios/Alphapea/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    const { width, height, alpha } = PNG.sync.read(readFileSync(iconPath));

    expect({ width, height, alpha }).toEqual({
      width: 1024,
      height: 1024,
      alpha: false,
    });
  });
});
