import type { FeatureValue } from '../../types/feature';
import type { Rect, Size } from '../../types/geometry';
import { COIN_DIAMETERS_MM, type BoxLabel, type FeatureSet, type Scan } from '../../types/scan';
import { formatMillimeters } from '../format/formatLength';
import { COIN_LABELS } from '../format/scanLabels';
import { convertBoxToPixels, getBoundingRect } from '../geometry/rectMath';
import { FEATURE_VALUE_LABELS } from './featureText';
import { getImageSize } from './modelReadings';
import { compareWings } from './wingComparison';

/** Above this count, every wing has a box but only the longest and the shortest have a label. */
const MAX_LABELED_WING_COUNT = 4;

export type LabelText = { title: string; value: string };

/** One thing that a model reported about the photo. */
export type Annotation = {
  kind: 'seen' | 'unseen' | 'reference';
  /** In pixels of the image. Null when the model did not locate it. */
  rect: Rect | null;
  text: LabelText | null;
};

/** A model may return several boxes with one label, for example one per antenna. */
export function mergeBoxes(features: FeatureSet, label: BoxLabel, image: Size): Rect | null {
  const rects = features.boxes
    .filter((box) => box.label === label)
    .flatMap((box) => convertBoxToPixels(box, image) ?? []);
  return getBoundingRect(rects);
}

function annotateFeature(title: string, value: FeatureValue, rect: Rect | null): Annotation {
  return {
    kind: value === 'unseen' ? 'unseen' : 'seen',
    rect,
    text: { title, value: FEATURE_VALUE_LABELS[value] },
  };
}

/** Folded wings cannot be compared in size, but still show their shape. */
function annotateWingGroup(features: FeatureSet, image: Size): Annotation {
  const value = features.wings === 'unseen' ? features.wingShape : features.wings;
  return annotateFeature('Wings', value, mergeBoxes(features, 'wings', image));
}

function annotateInsect(features: FeatureSet, image: Size): Annotation[] {
  return [
    annotateFeature('Antennae', features.antennae, mergeBoxes(features, 'antennae', image)),
    annotateFeature('Waist', features.waist, mergeBoxes(features, 'waist', image)),
    annotateWingGroup(features, image),
  ];
}

function annotateShedWings(features: FeatureSet, image: Size): Annotation[] {
  const wings = compareWings(features.wingMeasurements);
  if (wings.length === 0) return [annotateWingGroup(features, image)];
  const sortedWings = [...wings].sort((a, b) => a.lengthPx - b.lengthPx);
  const labeledWings =
    wings.length > MAX_LABELED_WING_COUNT ? [sortedWings[0], sortedWings.at(-1)] : wings;
  return wings.map((wing) => ({
    kind: 'seen',
    rect: convertBoxToPixels(wing.box, image),
    text: labeledWings.includes(wing) ? { title: wing.name, value: wing.lengthText } : null,
  }));
}

function getReferenceText({ scaleRef, coinType }: Scan): LabelText {
  if (coinType) {
    return { title: COIN_LABELS[coinType], value: formatMillimeters(COIN_DIAMETERS_MM[coinType]) };
  }
  return { title: 'Reference', value: { coin: 'Coin', ruler: 'Ruler', mm_card: 'Card' }[scaleRef] };
}

export function buildAnnotations(scan: Scan, features: FeatureSet): Annotation[] {
  const image = getImageSize(scan);
  const annotations =
    scan.mode === 'insect' ? annotateInsect(features, image) : annotateShedWings(features, image);
  const rect = features.scaleFound ? mergeBoxes(features, 'reference', image) : null;
  if (!rect) return annotations;
  return [...annotations, { kind: 'reference', rect, text: getReferenceText(scan) }];
}
