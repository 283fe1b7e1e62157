import {
  MAX_LENGTH_MM,
  MIN_LENGTH_MM,
  MIN_WING_COUNT,
  reasonCodeSchema,
  type FeatureSet,
  type ReasonCode,
  type ScanMode,
  type ScanResult,
  type Verdict,
} from '../../src/types/scan';
import { getTipCode, TIP_TEXTS } from '../../src/types/tip';
import { hasFeatureConflict, hasInsufficientFeatures } from './featureChecks';
import { roundLength } from './measurement';

const MAX_LENGTH_RATIO = 1.3;

const VERDICTS_BY_CALL: Record<FeatureSet['call'], Verdict> = {
  termite: 'TERMITE',
  ant: 'FLYING_ANT',
  unsure: 'NOT_SURE',
};

function getLengthsMm(featureSets: FeatureSet[]): number[] {
  return featureSets.map(({ lengthMm }) => lengthMm).filter((lengthMm) => lengthMm !== null);
}

function hasLengthMismatch(lengthsMm: number[]): boolean {
  // Both sides are rounded, so that exactly 30% never fails on floating-point error.
  const limitMm = roundLength(Math.min(...lengthsMm) * MAX_LENGTH_RATIO);
  return lengthsMm.some((lengthMm) => lengthMm > limitMm);
}

function getReasonCodes(mode: ScanMode, featureSets: FeatureSet[]): ReasonCode[] {
  if (featureSets.length < 2) return ['model_failed'];

  const lengthsMm = getLengthsMm(featureSets);
  const calls = featureSets.map(({ call }) => call);
  const conditions: Record<ReasonCode, boolean> = {
    model_failed: false,
    reference_missing: featureSets.every(({ scaleFound }) => !scaleFound),
    insufficient_wing_count:
      mode === 'wings' && featureSets.some(({ wingCount }) => (wingCount ?? 0) < MIN_WING_COUNT),
    length_mismatch: hasLengthMismatch(lengthsMm),
    length_below_minimum: lengthsMm.some((lengthMm) => lengthMm < MIN_LENGTH_MM),
    length_above_maximum: lengthsMm.some((lengthMm) => lengthMm > MAX_LENGTH_MM),
    unsupported_subject: featureSets.some(({ subjectType }) => subjectType !== 'termite_or_ant'),
    feature_conflict: featureSets.some(hasFeatureConflict),
    insufficient_features: featureSets.some((features) => hasInsufficientFeatures(features, mode)),
    model_unsure: calls.includes('unsure'),
    call_mismatch: calls.includes('termite') && calls.includes('ant'),
  };
  return reasonCodeSchema.options.filter((reasonCode) => conditions[reasonCode]);
}

function estimateLengthMm(lengthsMm: number[]): number | null {
  if (lengthsMm.length === 0 || hasLengthMismatch(lengthsMm)) return null;
  return roundLength(lengthsMm.reduce((sum, lengthMm) => sum + lengthMm) / lengthsMm.length);
}

/** Applies the rule of docs/verdict-rule.md. A failed model's features are null. */
export function computeVerdict(
  mode: ScanMode,
  featuresA: FeatureSet | null,
  featuresB: FeatureSet | null,
): ScanResult {
  const featureSets = [featuresA, featuresB].filter((features) => features !== null);
  const reasonCodes = getReasonCodes(mode, featureSets);
  const [firstReasonCode] = reasonCodes;
  return {
    // Without a reason code, both calls are the same.
    verdict: featuresA && !firstReasonCode ? VERDICTS_BY_CALL[featuresA.call] : 'NOT_SURE',
    reasonCodes,
    nextTip: firstReasonCode ? TIP_TEXTS[getTipCode(firstReasonCode, mode, featureSets)] : null,
    estLengthMm: estimateLengthMm(getLengthsMm(featureSets)),
    featuresA,
    featuresB,
  };
}
