import type { FeatureSet } from './scan';

export const FEATURE_NAMES = ['antennae', 'waist', 'wings', 'wingShape'] as const;
export type FeatureName = (typeof FEATURE_NAMES)[number];
export type FeatureValue = FeatureSet[FeatureName];

export type Trait = 'termite' | 'ant' | 'unseen';

/** The insect that each feature value points to. */
export const FEATURE_TRAITS: Record<FeatureValue, Trait> = {
  straight: 'termite',
  broad: 'termite',
  equal: 'termite',
  termite_like: 'termite',
  elbowed: 'ant',
  pinched: 'ant',
  unequal: 'ant',
  ant_like: 'ant',
  unseen: 'unseen',
};
