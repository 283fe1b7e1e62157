import type { CoinType, ScaleRef, ScanMode, ScanSetup, Verdict } from '../../types/scan';

export const VERDICT_LABELS: Record<Verdict, string> = {
  TERMITE: 'TERMITE',
  FLYING_ANT: 'FLYING ANT',
  NOT_SURE: 'NOT SURE',
};

export const MODE_LABELS: Record<ScanMode, string> = { insect: 'Insect', wings: 'Wings' };

export const SCAN_TITLES: Record<ScanMode, string> = {
  insect: 'Check insect',
  wings: 'Check wings',
};

export const SCALE_REF_LABELS: Record<ScaleRef, string> = {
  coin: 'US coin',
  ruler: 'Ruler',
  mm_card: 'Millimeter card',
};

export const COIN_LABELS: Record<CoinType, string> = {
  penny: 'Penny',
  nickel: 'Nickel',
  dime: 'Dime',
  quarter: 'Quarter',
};

export const DISCLAIMER =
  'Swarmlens is an identification aid, not an inspection. Only a licensed inspector can confirm termites.';

export function getReferenceLabel({ scaleRef, coinType }: ScanSetup): string {
  return coinType ? COIN_LABELS[coinType] : SCALE_REF_LABELS[scaleRef];
}
