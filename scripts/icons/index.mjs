/** Writes the app icons and the splash screen of both platforms from the mascot's SVG layers. */
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createArtwork, SPLASH_BACKGROUND_COLOR } from './artwork.mjs';

const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const IOS_ICON_PATH =
  'ios/Alphapea/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const SPLASH_LOGO_PATH = 'assets/bootsplash/logo.svg';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_LAYER_NAMES = ['background', 'foreground', 'monochrome'];
const ADAPTIVE_LAYER_SIZE_DP = 108;
const LEGACY_ICON_SIZE_DP = 48;
const PLAY_STORE_ICON_SIZE_PX = 512;
const IOS_ICON_SIZE_PX = 1024;

// Android crops the logo to a circle of 192 dp. The mascot leaves its corners
// empty, so it fits although the generator warns above 134 dp.
const SPLASH_LOGO_WIDTH_DP = 168;

function renderSvg(svg, sizePx) {
  return sharp(Buffer.from(svg)).resize(sizePx).png();
}

async function writeOutput(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeAndroidIcons(artwork) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = `${ANDROID_MAIN_DIRECTORY}/res/mipmap-${density}`;
    await writeOutput(
      `${directory}/ic_launcher.png`,
      renderSvg(artwork.roundIcon, LEGACY_ICON_SIZE_DP * scale),
    );
    for (const layerName of ADAPTIVE_LAYER_NAMES) {
      await writeOutput(
        `${directory}/ic_launcher_${layerName}.png`,
        renderSvg(artwork[layerName], ADAPTIVE_LAYER_SIZE_DP * scale),
      );
    }
  }
  await writeOutput(
    `${ANDROID_MAIN_DIRECTORY}/ic_launcher-playstore.png`,
    renderSvg(artwork.squareIcon, PLAY_STORE_ICON_SIZE_PX),
  );
}

async function writeIosIcon(artwork) {
  // App Store Connect rejects an icon that has an alpha channel.
  const icon = renderSvg(artwork.squareIcon, IOS_ICON_SIZE_PX).removeAlpha();
  await writeOutput(IOS_ICON_PATH, icon);
}

async function writeSplash(artwork) {
  await writeOutput(SPLASH_LOGO_PATH, artwork.splashLogo);
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      SPLASH_LOGO_PATH,
      '--platforms=android,ios',
      `--background=${SPLASH_BACKGROUND_COLOR}`,
      `--logo-width=${SPLASH_LOGO_WIDTH_DP}`,
      // These files serve only useHideAnimation, which the app does not call.
      '--assets-output=build/bootsplash',
    ],
    { stdio: 'inherit' },
  );
}

const appArtwork = createArtwork();
await writeAndroidIcons(appArtwork);
await writeIosIcon(appArtwork);
await writeSplash(appArtwork);
