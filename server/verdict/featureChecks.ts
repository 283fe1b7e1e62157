import { FEATURE_NAMES, FEATURE_TRAITS, type Trait } from '../../src/types/feature';
import {
  MIN_EQUAL_WING_RATIO,
  MIN_WING_COUNT,
  type FeatureSet,
  type ScanMode,
} from '../../src/types/scan';

/** Two or three equal wings can be ant forewings; a termite sheds four. */
const CONCLUSIVE_EQUAL_WING_COUNT = 4;

function getSeenTraits(features: FeatureSet): Trait[] {
  return FEATURE_NAMES.map((name) => FEATURE_TRAITS[features[name]]).filter(
    (trait) => trait !== 'unseen',
  );
}

function doWingsContradictSegments({ wings, wingMeasurements }: FeatureSet): boolean {
  if (wings === 'unseen' || wingMeasurements.length < MIN_WING_COUNT) return false;
  const lengthsPx = wingMeasurements.map(({ lengthPx }) => lengthPx);
  const shortestPx = Math.min(...lengthsPx);
  // A wing without a length supports neither reading.
  if (shortestPx === 0) return true;
  const isMeasuredEqual = shortestPx / Math.max(...lengthsPx) >= MIN_EQUAL_WING_RATIO;
  return isMeasuredEqual !== (wings === 'equal');
}

/** Whether one model's features and call point both ways, or contradict its own segments. */
export function hasFeatureConflict(features: FeatureSet): boolean {
  const evidence = [...getSeenTraits(features), features.call];
  const pointsBothWays = evidence.includes('termite') && evidence.includes('ant');
  return pointsBothWays || doWingsContradictSegments(features);
}

/** Whether one model calls termite or ant on less than `mode` requires. */
export function hasInsufficientFeatures(features: FeatureSet, mode: ScanMode): boolean {
  if (features.call === 'unsure') return false;
  if (mode === 'insect') return getSeenTraits(features).length === 0;
  if (features.wings === 'unseen') return true;
  const isSizeConclusive =
    features.wings === 'equal' && features.wingMeasurements.length >= CONCLUSIVE_EQUAL_WING_COUNT;
  return features.wingShape === 'unseen' && !isSizeConclusive;
}
