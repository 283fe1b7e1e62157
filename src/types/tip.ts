import type { FeatureSet, ReasonCode, ScanMode } from './scan';

/** The values of `nextTip`. The server sends the first tip; the app shows one per reason. */
export const TIP_TEXTS = {
  retry_same_photo: 'try the same photo again, at no cost',
  add_reference: 'reference not visible — place a coin beside the insect',
  lay_out_wings: 'lay out 2–3 wings flat',
  shoot_from_above: 'shoot from straight above, with the reference on the same surface',
  too_small: 'too small — may be booklouse or other',
  too_large: 'too large for either — check the reference',
  single_insect: 'it may be neither — photograph one insect alone',
  hold_steady: 'hold steady, more light',
  add_whole_wings: 'add whole, unbroken wings of any size you find',
  show_head: 'photograph the head from above',
  show_waist: 'side view of the body',
  another_specimen: 'try another specimen, closer',
} as const;
export type TipCode = keyof typeof TIP_TEXTS;

const FIXED_TIP_CODES: Partial<Record<ReasonCode, TipCode>> = {
  model_failed: 'retry_same_photo',
  reference_missing: 'add_reference',
  insufficient_wing_count: 'lay_out_wings',
  length_mismatch: 'shoot_from_above',
  length_below_minimum: 'too_small',
  length_above_maximum: 'too_large',
  unsupported_subject: 'single_insect',
};

function getFeatureTipCode(mode: ScanMode, featureSets: FeatureSet[]): TipCode {
  if (featureSets.some((features) => features.isBlurry)) return 'hold_steady';
  if (mode === 'wings') return 'add_whole_wings';
  if (featureSets.some((features) => features.antennae === 'unseen')) return 'show_head';
  if (featureSets.some((features) => features.waist === 'unseen')) return 'show_waist';
  return 'another_specimen';
}

/** `featureSets` holds the readings of the models that answered. */
export function getTipCode(
  reasonCode: ReasonCode,
  mode: ScanMode,
  featureSets: FeatureSet[],
): TipCode {
  return FIXED_TIP_CODES[reasonCode] ?? getFeatureTipCode(mode, featureSets);
}
