import { computeImageScale, computeLengthPx } from '../../server/verdict/measurement';
import type { PhotoObservation } from '../../server/vision/photoObservation';
import type { VisionRequest } from '../../server/vision/visionModel';
import type { Rect } from '../../src/types/geometry';
import { buildObservation, FEATURES_BY_CALL, OBSERVATION_IMAGE_SIZE } from './observationBuilder';
import { mapObservation, resizeSegment } from './transformObservation';

const ANT_HINDWING_RATIO = 0.7;

type Call = PhotoObservation['call'];
type ObservationScript = {
  observation: PhotoObservation | null;
  call: Call | null;
  lengthMm: number | null;
};

const EMPTY_OBSERVATION = buildObservation('unsure', {
  boxes: [],
  subjectSegment: null,
  wingMeasurements: [],
  referenceSegment: null,
  referenceSpanMm: null,
});

function getLongestWingPx({ wingMeasurements }: PhotoObservation): number {
  return Math.max(...wingMeasurements.map(({ segment }) => computeLengthPx(segment)));
}

function applyCall(observation: PhotoObservation, call: Call): PhotoObservation {
  const longestPx = getLongestWingPx(observation);
  const wingMeasurements = observation.wingMeasurements.map(({ box, segment }, index) => {
    const isHindwing = call === 'ant' && index % 2 === 1;
    const lengthPx = isHindwing ? longestPx * ANT_HINDWING_RATIO : longestPx;
    return { box, segment: resizeSegment(segment, lengthPx) };
  });
  const features = FEATURES_BY_CALL[call];
  return { ...observation, ...features, subjectType: 'termite_or_ant', wingMeasurements, call };
}

function resizeSubject(observation: PhotoObservation, lengthPx: number): PhotoObservation {
  const { subjectSegment, wingMeasurements } = observation;
  const wingFactor = lengthPx / getLongestWingPx(observation);
  return {
    ...observation,
    subjectSegment: subjectSegment && resizeSegment(subjectSegment, lengthPx),
    wingMeasurements: wingMeasurements.map(({ box, segment }) => ({
      box,
      segment: resizeSegment(segment, computeLengthPx(segment) * wingFactor),
    })),
  };
}

/** A scripted call or length needs the segments of either mode, which a recording may lack. */
function addMissingSegments(
  recorded: PhotoObservation,
  generic: PhotoObservation,
): PhotoObservation {
  const { subjectSegment, wingMeasurements } = recorded;
  return {
    ...recorded,
    subjectSegment: subjectSegment ?? generic.subjectSegment,
    wingMeasurements: wingMeasurements.length > 0 ? wingMeasurements : generic.wingMeasurements,
  };
}

/** What a model would report about `request.image` if it behaved as `script` says. */
export function buildScriptedObservation(
  { observation, call, lengthMm }: ObservationScript,
  sourceRect: Rect | null,
  { image, setup }: VisionRequest,
): PhotoObservation {
  const recorded =
    observation && sourceRect ? mapObservation(observation, sourceRect, image) : observation;
  if (call === null && lengthMm === null) return recorded ?? EMPTY_OBSERVATION;

  const genericRect = { x: 0, y: 0, ...OBSERVATION_IMAGE_SIZE };
  const generic = mapObservation(buildObservation('unsure'), genericRect, image);
  const located = recorded ? addMissingSegments(recorded, generic) : generic;
  const called = call ? applyCall(located, call) : located;
  const scale = computeImageScale(called, setup);
  if (lengthMm === null || scale === null) return called;
  return resizeSubject(called, (lengthMm * scale.spanPx) / scale.spanMm);
}
