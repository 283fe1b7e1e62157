// Rasterizes the SVG sources, whose hundreds of nodes would each be a native view on the phone.
import path from 'node:path';
import sharp from 'sharp';

const ILLUSTRATIONS_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const PIXELS_PER_POINT = 3;

/** The largest width, in points, at which the app draws each illustration. */
const WIDTHS_PT: Record<string, number> = {
  'action-insect': 120,
  'action-wings': 120,
  coin: 100,
  'flying-ant': 300,
  'glyph-antennae-ant': 48,
  'glyph-antennae-termite': 48,
  'glyph-waist-ant': 48,
  'glyph-waist-termite': 48,
  'glyph-wing-shape-ant': 48,
  'glyph-wing-shape-termite': 48,
  'glyph-wings-ant': 48,
  'glyph-wings-termite': 48,
  'home-hero': 430,
  'logo-mark': 64,
  'millimeter-card': 120,
  'placement-card': 390,
  'placement-coin': 390,
  'placement-ruler': 390,
  'placement-wings-card': 390,
  'placement-wings-coin': 390,
  'placement-wings-ruler': 390,
  'premium-hero': 430,
  ruler: 140,
  'sample-bag': 160,
  'shed-wings-ant': 140,
  'shed-wings-termite': 140,
  'sign-blistered-paint': 430,
  'sign-frass': 430,
  'sign-hollow-wood': 430,
  'sign-mud-tubes': 430,
  'sign-shed-wings': 430,
  'termite-swarmer': 300,
  'tip-above': 108,
  'tip-card': 108,
  'tip-closer': 108,
  'tip-coin': 108,
  'tip-head': 160,
  'tip-large': 108,
  'tip-light': 108,
  'tip-retry': 108,
  'tip-ruler': 108,
  'tip-single': 108,
  'tip-small': 108,
  'tip-waist': 108,
  'tip-whole-wings': 108,
  'tip-wings': 160,
};

async function renderIllustration(name: string, widthPt: number): Promise<void> {
  await sharp(path.join(ILLUSTRATIONS_DIRECTORY, 'source', `${name}.svg`))
    .resize({ width: widthPt * PIXELS_PER_POINT })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ILLUSTRATIONS_DIRECTORY, `${name}.png`));
}

void Promise.all(
  Object.entries(WIDTHS_PT).map(([name, widthPt]) => renderIllustration(name, widthPt)),
);
