import {
  MAX_LENGTH_MM,
  MIN_LENGTH_MM,
  MIN_WING_COUNT,
  type FeatureSet,
  type ReasonCode,
  type Scan,
} from '../../types/scan';
import { formatMillimeters } from '../format/formatLength';
import { getModelReadings, type ModelReading } from './modelReadings';
import { getReferenceNoun } from './tipText';

const BOTH_MODELS = 'Both models';

type ReasonText = { title: string; explanation: string };

/** "Both models", one model's name, or null when `predicate` holds for neither. */
function nameModels(scan: Scan, predicate: (features: FeatureSet) => boolean): string | null {
  const readings = getModelReadings(scan).filter(({ features }) => predicate(features));
  return readings.length > 1 ? BOTH_MODELS : (readings[0]?.name ?? null);
}

const isTooSmall = ({ lengthMm }: FeatureSet): boolean =>
  lengthMm !== null && lengthMm < MIN_LENGTH_MM;
const isTooLarge = ({ lengthMm }: FeatureSet): boolean =>
  lengthMm !== null && lengthMm > MAX_LENGTH_MM;
const hasTooFewWings = ({ wingMeasurements }: FeatureSet): boolean =>
  wingMeasurements.length < MIN_WING_COUNT;

function describeEachModel(scan: Scan, describe: (reading: ModelReading) => string | null): string {
  return getModelReadings(scan)
    .flatMap((reading) => describe(reading) ?? [])
    .join(' and ');
}

function describeCalls(scan: Scan): string {
  return describeEachModel(scan, ({ name, features: { call } }) =>
    call === 'unsure' ? `${name} was unsure` : `${name} said ${call}`,
  );
}

function describeLengths(scan: Scan): string {
  return describeEachModel(scan, ({ name, features: { lengthMm } }) =>
    lengthMm === null ? null : `${name} measured ${formatMillimeters(lengthMm)}`,
  );
}

function describeSubjects(scan: Scan): string {
  const otherInsectModels = nameModels(scan, ({ subjectType }) => subjectType === 'other_insect');
  const noSubjectModels = nameModels(scan, ({ subjectType }) => subjectType === 'none');
  const noSubjectText =
    noSubjectModels === BOTH_MODELS
      ? 'Neither model found an insect or wings in the photo.'
      : `${noSubjectModels} found no insect or wings in the photo.`;
  return [
    otherInsectModels && `${otherInsectModels} saw signs of a different kind of insect.`,
    noSubjectModels && noSubjectText,
  ]
    .filter(Boolean)
    .join(' ');
}

const REASON_TEXTS: Record<ReasonCode, (scan: Scan) => ReasonText> = {
  model_failed: ({ featuresA }) => ({
    title: 'One model didn’t answer',
    explanation: `${featuresA ? 'Model B' : 'Model A'} gave no answer, and a verdict needs both.`,
  }),
  reference_missing: (scan) => ({
    title: 'The size is unknown',
    explanation: `Neither model found the ${getReferenceNoun(scan)}, so nothing could be measured.`,
  }),
  insufficient_wing_count: (scan) => ({
    title: 'Too few wings to compare',
    explanation: `${nameModels(scan, hasTooFewWings)} found fewer than two separate wings.`,
  }),
  length_mismatch: (scan) => ({
    title: 'The lengths don’t match',
    explanation: `${describeLengths(scan)}. That’s too far apart to trust.`,
  }),
  length_below_minimum: (scan) => ({
    title: 'It may be too small',
    explanation: `${nameModels(scan, isTooSmall)} measured under ${MIN_LENGTH_MM} mm. At that size it could be another insect.`,
  }),
  length_above_maximum: (scan) => ({
    title: 'It may be too large',
    explanation: `${nameModels(scan, isTooLarge)} measured over ${MAX_LENGTH_MM} mm, which is too large for either swarmer.`,
  }),
  unsupported_subject: (scan) => ({
    title: 'It may be something else',
    explanation: describeSubjects(scan),
  }),
  feature_conflict: ({ mode }) => ({
    title: 'The evidence points both ways',
    explanation:
      mode === 'wings'
        ? 'For at least one model, the wings’ size, shape and measured lengths don’t add up to its answer.'
        : 'At least one model reported signs of both a termite and an ant.',
  }),
  insufficient_features: ({ mode }) => ({
    title: 'Too little was visible',
    explanation:
      mode === 'wings'
        ? 'At least one model couldn’t make out both the size and the shape of the wings.'
        : 'At least one model answered without a clear view of the antennae, waist or wings.',
  }),
  model_unsure: (scan) =>
    getModelReadings(scan).every(({ features }) => features.call === 'unsure')
      ? { title: 'Neither model could tell', explanation: 'Both were unsure from this photo.' }
      : { title: 'One model couldn’t tell', explanation: `${describeCalls(scan)}.` },
  call_mismatch: (scan) => ({
    title: 'The models didn’t agree',
    explanation: `${describeCalls(scan)}.`,
  }),
};

export function describeReason(reasonCode: ReasonCode, scan: Scan): ReasonText {
  return REASON_TEXTS[reasonCode](scan);
}
