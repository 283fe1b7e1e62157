import type { TextStyle } from 'react-native';

type Typeface = TextStyle & { fontFamily: string; fontSize: number; lineHeight: number };

// Android needs one font file per weight, so no style sets fontWeight.
const TYPEFACES = {
  verdict: { fontFamily: 'Fraunces-Bold', fontSize: 32, lineHeight: 38, letterSpacing: 0.6 },
  display: { fontFamily: 'Fraunces-SemiBold', fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: 'Fraunces-SemiBold', fontSize: 20, lineHeight: 26 },
  titleSmall: { fontFamily: 'Fraunces-SemiBold', fontSize: 18, lineHeight: 22 },
  speciesName: { fontFamily: 'Fraunces-Italic', fontSize: 16, lineHeight: 20 },
  button: { fontFamily: 'Figtree-SemiBold', fontSize: 17, lineHeight: 22 },
  headline: { fontFamily: 'Figtree-SemiBold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Figtree-Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Figtree-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Figtree-Regular', fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: 'Figtree-Medium', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Figtree-Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, Typeface>;

export type TextVariant = keyof typeof TYPEFACES;

const MAX_FONT_SCALE = 2;

/**
 * Applies the system text size. As in the platforms' own type ramps, a variant larger than body
 * grows by the same number of points as body, so that a heading's words still fit on a line.
 */
export function getTextStyle(variant: TextVariant, fontScale: number): Typeface {
  const typeface: Typeface = TYPEFACES[variant];
  const growthRate = Math.min(1, TYPEFACES.body.fontSize / typeface.fontSize);
  const scale = 1 + (Math.min(fontScale, MAX_FONT_SCALE) - 1) * growthRate;
  return {
    ...typeface,
    fontSize: typeface.fontSize * scale,
    lineHeight: typeface.lineHeight * scale,
  };
}
