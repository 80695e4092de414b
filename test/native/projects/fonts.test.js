import { readFileSync } from 'node:fs';
import { FONTS } from '../../../src/constants/tokens';
import {
  listIosResourcePaths,
  readPlist,
  resolveProjectPath,
} from '../helpers/projectFiles';

describe.each(Object.values(FONTS))('%s', fontName => {
  const fileName = `${fontName}.ttf`;
  const sourcePath = resolveProjectPath('assets/fonts', fileName);

  test('has an identical copy in the Android assets', () => {
    const copyPath = resolveProjectPath(
      'android/app/src/main/assets/fonts',
      fileName,
    );

    expect(readFileSync(copyPath).equals(readFileSync(sourcePath))).toBe(true);
  });

  test('is copied into the iOS app', () => {
    expect(listIosResourcePaths()).toContain(sourcePath);
  });

  test('is registered in Info.plist', () => {
    expect(readPlist('ios/Alphapea/Info.plist').UIAppFonts).toContain(fileName);
  });

  test('is a name inside the font file, where iOS looks it up', () => {
    // The TrueType name table stores big-endian UTF-16.
    const encodedName = Buffer.from(fontName, 'utf16le').swap16();

    expect(readFileSync(sourcePath).includes(encodedName)).toBe(true);
  });
});
