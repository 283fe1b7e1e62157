import type { Rect } from '../../types/geometry';
import type { BoxLabel, Scan } from '../../types/scan';
import {
  buildRect,
  clampBetween,
  getBoundingRect,
  getCenter,
  intersectRects,
  padRect,
} from '../geometry/rectMath';
import { buildAnnotations, mergeBoxes } from './annotations';
import { getImageSize, getModelReadings } from './modelReadings';

const THUMBNAIL_ZOOM_OUT = 1.15;
const MIN_THUMBNAIL_SIDE_PX = 160;

/** How far the subject may reach beyond its known parts, as a multiple of their longest side. */
const PADDING_RATIOS = { wholeSubject: 0.05, wingless: 0.15, wingsOnly: 0.3, singleFeature: 3 };

/** The abdomen ends up to this many antennae-to-waist distances behind the waist. */
const ABDOMEN_LENGTH_RATIO = 2;

/** The pixels that either model's boxes with `label` cover. */
export function getFeatureBounds(scan: Scan, label: BoxLabel): Rect | null {
  const image = getImageSize(scan);
  return getBoundingRect(
    getModelReadings(scan).flatMap(({ features }) => mergeBoxes(features, label, image) ?? []),
  );
}

function padByRatio(rects: Rect[], ratio: number): Rect | null {
  const bounds = getBoundingRect(rects);
  return bounds && padRect(bounds, ratio * Math.max(bounds.width, bounds.height));
}

function estimateAbdomenTip(antennae: Rect, waist: Rect): Rect {
  const head = getCenter(antennae);
  const { x, y } = getCenter(waist);
  return {
    ...waist,
    x: waist.x + (x - head.x) * ABDOMEN_LENGTH_RATIO,
    y: waist.y + (y - head.y) * ABDOMEN_LENGTH_RATIO,
  };
}

/** The boxes mark features, not the whole insect, so the fewer there are, the wider the margin. */
function estimateInsectBounds(scan: Scan): Rect | null {
  const antennae = getFeatureBounds(scan, 'antennae');
  const waist = getFeatureBounds(scan, 'waist');
  const wings = getFeatureBounds(scan, 'wings');
  const rects = [antennae, waist, wings].filter((rect) => rect !== null);
  if (wings && antennae) return padByRatio(rects, PADDING_RATIOS.wholeSubject);
  if (wings) return padByRatio(rects, PADDING_RATIOS.wingsOnly);
  if (antennae && waist) {
    return padByRatio([...rects, estimateAbdomenTip(antennae, waist)], PADDING_RATIOS.wingless);
  }
  return padByRatio(rects, PADDING_RATIOS.singleFeature);
}

function getShedWingBounds(scan: Scan): Rect | null {
  const rects = getModelReadings(scan)
    .flatMap(({ features }) => buildAnnotations(scan, features))
    .flatMap(({ kind, rect }) => (kind !== 'reference' && rect ? rect : []));
  return padByRatio(rects, PADDING_RATIOS.wholeSubject);
}

/** The pixels that hold the subject according to either model. Null when neither located it. */
export function getSubjectBounds(scan: Scan): Rect | null {
  const bounds = scan.mode === 'insect' ? estimateInsectBounds(scan) : getShedWingBounds(scan);
  return bounds && intersectRects(bounds, buildRect(getImageSize(scan)));
}

/** A square of the image, in pixels, centered on the subject as far as the image allows. */
export function getThumbnailCrop(scan: Scan): Rect {
  const image = getImageSize(scan);
  const subject = getSubjectBounds(scan) ?? buildRect(image);
  const preferredSide = Math.max(subject.width, subject.height) * THUMBNAIL_ZOOM_OUT;
  const side = Math.min(Math.max(preferredSide, MIN_THUMBNAIL_SIDE_PX), image.width, image.height);
  const center = getCenter(subject);
  return {
    x: clampBetween(center.x - side / 2, 0, image.width - side),
    y: clampBetween(center.y - side / 2, 0, image.height - side),
    width: side,
    height: side,
  };
}
