import { FEATURE_NAMES, type FeatureName, type FeatureValue } from '../../types/feature';
import type { FeatureSet, ScanMode } from '../../types/scan';
import { formatInches, formatMillimeters } from '../format/formatLength';

export const FEATURE_LABELS: Record<FeatureName, string> = {
  antennae: 'Antennae',
  waist: 'Waist',
  wings: 'Wing size',
  wingShape: 'Wing shape',
};

export const FEATURE_VALUE_LABELS: Record<FeatureValue, string> = {
  straight: 'Straight',
  elbowed: 'Elbowed',
  broad: 'Broad',
  pinched: 'Pinched',
  equal: 'Equal',
  unequal: 'Unequal',
  termite_like: 'Termite-like',
  ant_like: 'Ant-like',
  unseen: 'Not seen',
};

export const CALL_LABELS: Record<FeatureSet['call'], string> = {
  termite: 'Termite',
  ant: 'Ant',
  unsure: 'Unsure',
};

/** The features that count toward the verdict in each mode. */
export const MODE_FEATURE_NAMES: Record<ScanMode, readonly FeatureName[]> = {
  insect: FEATURE_NAMES,
  wings: ['wings', 'wingShape'],
};

function describeMeasuredSpan(mode: ScanMode, features: FeatureSet): string {
  if (mode === 'wings') return features.wingCount === 1 ? 'base to tip' : 'longest wing';
  const hasWings = features.wings !== 'unseen' || features.wingShape !== 'unseen';
  return hasWings ? 'head to wing tip' : 'overall length';
}

/** One model's length, or why it has none. */
export function describeLength(
  mode: ScanMode,
  features: FeatureSet,
): { title: string; caption: string } {
  const { lengthMm, scaleFound } = features;
  if (lengthMm === null) {
    return {
      title: 'Not measured',
      caption: scaleFound ? 'Nothing clear to measure' : 'No reference found',
    };
  }
  return {
    // With large text, the line breaks before the number instead of before its unit.
    title: `About ${formatMillimeters(lengthMm).replace(' ', '\u00A0')}`,
    caption: `${formatInches(lengthMm)}, ${describeMeasuredSpan(mode, features)}`,
  };
}
