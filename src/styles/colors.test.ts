import { darkColors, lightColors, type ColorName } from './colors';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'primary',
  'accentText',
  'termite',
  'ant',
];
const CONTAINER_COLORS: ColorName[] = [
  'surfaceMuted',
  'primaryContainer',
  'accentContainer',
  'termiteContainer',
  'antContainer',
  'notSureContainer',
];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(TONES).map(({ content, fill }) => [content, fill] as [ColorName, ColorName]),
  ...combineColors(TEXT_COLORS, ['background', 'surface']),
  ...combineColors(['textPrimary', 'textSecondary'], CONTAINER_COLORS),
  ...combineColors(['onHeader', 'onHeaderSecondary', 'accent'], ['header', 'headerCard']),
  ['onPhotoLabel', 'photoLabel'],
];

function combineColors(texts: ColorName[], fills: ColorName[]) {
  return texts.flatMap((text) => fills.map((fill): [ColorName, ColorName] => [text, fill]));
}

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text pair of the %s theme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
