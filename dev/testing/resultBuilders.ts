import { buildFeatureSet as convertObservation } from '../../server/verdict/buildFeatureSet';
import { computeVerdict } from '../../server/verdict/computeVerdict';
import { photoObservationSchema } from '../../server/vision/photoObservation';
import {
  scanSetupSchema,
  type FeatureSet,
  type IdentifyResponse,
  type Scan,
  type ScanMode,
} from '../../src/types/scan';
import manifest from '../samples/manifest.json';
import { FEATURES_BY_CALL } from '../server/observationBuilder';
import { buildFeatureSet, buildScan } from './builders';

const PIXELS_PER_MM = 30;

type Overrides = Partial<FeatureSet> | null;

export const ANT_FEATURES: Partial<FeatureSet> = { ...FEATURES_BY_CALL.ant, call: 'ant' };

/** Shed wings of the given lengths, one below the other. */
export function buildWingFeatures(lengthsMm: number[]): Partial<FeatureSet> {
  const rowHeight = 0.8 / lengthsMm.length;
  return {
    antennae: 'unseen',
    waist: 'unseen',
    wingCount: lengthsMm.length,
    wingMeasurements: lengthsMm.map((lengthMm, index) => ({
      box: { x: 0.1, y: 0.1 + index * rowHeight, w: lengthMm / 40, h: 0.05 },
      lengthPx: lengthMm * PIXELS_PER_MM,
      lengthMm,
    })),
    lengthMm: Math.max(...lengthsMm),
  };
}

/**
 * The response that the verdict rule gives when each model differs from a whole termite by its
 * overrides. Null is a failed model.
 */
export function buildRuleResponse(
  overridesA: Overrides,
  overridesB: Overrides = overridesA,
  mode: ScanMode = 'insect',
): IdentifyResponse {
  const featuresA = overridesA && buildFeatureSet(overridesA);
  const featuresB = overridesB && buildFeatureSet(overridesB);
  return { ...computeVerdict(mode, featuresA, featuresB), freeUsed: 1 };
}

/** The scan of `buildRuleResponse`. */
export function buildRuleScan(
  overridesA: Overrides,
  overridesB: Overrides = overridesA,
  scanOverrides: Partial<Scan> = {},
): Scan {
  const response = buildRuleResponse(overridesA, overridesB, scanOverrides.mode);
  return buildScan({ ...response, ...scanOverrides });
}

/** The scan of each sample photo, uncropped, by file name. */
export function buildSampleScans(): [string, Scan][] {
  return manifest.map((entry) => {
    const setup = scanSetupSchema.parse(entry);
    const convert = (observation: unknown): FeatureSet =>
      convertObservation('fake-model', photoObservationSchema.parse(observation), {
        image: entry,
        setup,
      });
    const result = computeVerdict(
      setup.mode,
      convert(entry.observationA),
      convert(entry.observationB),
    );
    const size = { imageWidth: entry.width, imageHeight: entry.height };
    return [entry.file, buildScan({ ...setup, ...result, ...size })];
  });
}
