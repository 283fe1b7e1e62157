import type { Size } from '../../src/types/geometry';
import type { FeatureSet, ScanSetup } from '../../src/types/scan';
import type { PhotoObservation } from '../vision/photoObservation';
import { computeImageScale, computeLengthMm, computeLengthPx, normalizeBox } from './measurement';

/** The model locates and this function measures. `model` is the model's name. */
export function buildFeatureSet(
  model: string,
  observation: PhotoObservation,
  { image, setup }: { image: Size; setup: ScanSetup },
): FeatureSet {
  const { call, subjectType, isBlurry, wings, wingShape } = observation;
  const scale = computeImageScale(observation, setup);
  const boxes = observation.boxes
    .map((box) => ({ label: box.label, ...normalizeBox(box, image) }))
    .filter(({ w, h }) => w > 0 && h > 0);
  const commonFeatures = { model, call, subjectType, isBlurry, wings, wingShape };

  if (setup.mode === 'insect') {
    const { antennae, waist, subjectSegment } = observation;
    return {
      ...commonFeatures,
      antennae,
      waist,
      wingCount: null,
      wingMeasurements: [],
      boxes,
      scaleFound: scale !== null,
      lengthMm: computeLengthMm(subjectSegment && computeLengthPx(subjectSegment), scale),
    };
  }

  const wingMeasurements = observation.wingMeasurements.map(({ box, segment }) => {
    const lengthPx = computeLengthPx(segment);
    return { box: normalizeBox(box, image), lengthPx, lengthMm: computeLengthMm(lengthPx, scale) };
  });
  const wingLengthsPx = wingMeasurements.map(({ lengthPx }) => lengthPx);
  return {
    ...commonFeatures,
    antennae: 'unseen',
    waist: 'unseen',
    wingCount: wingMeasurements.length,
    wingMeasurements,
    boxes: boxes.filter(({ label }) => label === 'wings' || label === 'reference'),
    scaleFound: scale !== null,
    lengthMm: computeLengthMm(wingLengthsPx.length > 0 ? Math.max(...wingLengthsPx) : null, scale),
  };
}
