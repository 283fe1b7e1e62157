import type { ColorName } from './colors';

/** Pairs of a fill and a content color with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
  primary: { fill: 'primaryContainer', content: 'primary' },
  accent: { fill: 'accentContainer', content: 'accentText' },
  danger: { fill: 'termiteContainer', content: 'termite' },
  success: { fill: 'antContainer', content: 'ant' },
  header: { fill: 'headerControl', content: 'onHeader' },
  solidPrimary: { fill: 'primary', content: 'onPrimary' },
  solidAccent: { fill: 'accent', content: 'onAccent' },
  solidDanger: { fill: 'termite', content: 'onTermite' },
  solidSuccess: { fill: 'ant', content: 'onAnt' },
  solidWarning: { fill: 'notSure', content: 'onNotSure' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
