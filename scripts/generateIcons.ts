import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/illustrations/source';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_PATH = 'ios/Swarmlens/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE_PX = 1024;
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICON_BACKGROUND = /<path d="M0 0h1024v1024h-1024z"[^>]*\/>/;
const ICON_ARTWORK = /(?<=fill="url\(#iconBackground\)"\/>).*(?=<\/g><\/svg>)/s;
const LOGO_DISC = /<circle cx="0" cy="0" r="118"[^>]*\/>/;
const LOGO_COLOR = /#0F3F4A/g;

/** `artworkDp` is the side of the SVG, centered on a transparent square of `canvasDp`. */
type AndroidImage = {
  type: string;
  name: string;
  svg: string;
  canvasDp: number;
  artworkDp: number;
};

function replaceInSvg(svg: string, pattern: RegExp, replacement = ''): string {
  if (!svg.match(pattern)) throw new Error(`source SVG does not match ${String(pattern)}`);
  return svg.replace(pattern, replacement);
}

async function writeAndroidImage(image: AndroidImage): Promise<void> {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    const directory = path.join(ANDROID_RESOURCE_DIRECTORY, `${image.type}-${density}`);
    const margin = Math.round(((image.canvasDp - image.artworkDp) / 2) * pixelsPerDp);
    await mkdir(directory, { recursive: true });
    await sharp(Buffer.from(image.svg))
      .resize(image.canvasDp * pixelsPerDp - 2 * margin)
      .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' })
      .toFile(path.join(directory, `${image.name}.png`));
  }
}

async function generateIcons(): Promise<void> {
  const icon = await readFile(path.join(SOURCE_DIRECTORY, 'app-icon.svg'), 'utf8');
  const logo = await readFile(path.join(SOURCE_DIRECTORY, 'logo-mark.svg'), 'utf8');
  const background = replaceInSvg(icon, ICON_ARTWORK);
  const foreground = replaceInSvg(icon, ICON_BACKGROUND);
  const roundIcon = replaceInSvg(
    icon,
    ICON_BACKGROUND,
    '<circle cx="512" cy="512" r="512" fill="url(#iconBackground)"/>',
  );
  const silhouette = replaceInSvg(replaceInSvg(logo, LOGO_DISC), LOGO_COLOR, '#FFFFFF');

  // The App Store rejects an icon that has an alpha channel.
  await sharp(Buffer.from(icon)).resize(IOS_ICON_SIZE_PX).removeAlpha().toFile(IOS_ICON_PATH);

  // Launchers show the central 72 dp of an adaptive layer and never mask the central 66 dp circle.
  const layer = { type: 'mipmap', canvasDp: 108 };
  const androidImages: AndroidImage[] = [
    { ...layer, name: 'ic_launcher_background', svg: background, artworkDp: 108 },
    { ...layer, name: 'ic_launcher_foreground', svg: foreground, artworkDp: 68 },
    { ...layer, name: 'ic_launcher_monochrome', svg: silhouette, artworkDp: 56 },
    { type: 'mipmap', name: 'ic_launcher', svg: roundIcon, canvasDp: 48, artworkDp: 44 },
    { type: 'drawable', name: 'ic_notification', svg: silhouette, canvasDp: 24, artworkDp: 24 },
  ];
  await Promise.all(androidImages.map(writeAndroidImage));
}

void generateIcons();
