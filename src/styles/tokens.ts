export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_MARGIN = spacing.xl;

export const radii = {
  tile: 12,
  thumbnail: 14,
  card: 20,
  photo: 24,
  header: 32,
  full: 999,
} as const;

export const sizes = { icon: 20, touchTarget: 44, button: 54, verdictChip: 68 } as const;

/** Only the result photo and the tip cards have a shadow. */
export const CARD_SHADOW = '0px 4px 16px rgba(20, 41, 46, 0.12)';

export const durationsMs = {
  press: 100,
  navigation: 280,
  verdict: 240,
  photoBox: 180,
  photoBoxStagger: 80,
  modelSwitch: 160,
  spinnerRotation: 1000,
} as const;
