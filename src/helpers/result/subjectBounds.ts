import type { Rect } from '../../types/geometry';
import type { BoxLabel, Scan } from '../../types/scan';
import { buildAnnotations, mergeBoxes } from './annotations';
import { getImageSize, getModelReadings } from './modelReadings';
import {
  buildRect,
  clampBetween,
  getBoundingRect,
  getCenter,
  intersectRects,
  padRect,
} from './rectMath';

const THUMBNAIL_ZOOM_OUT = 1.15;
const MIN_THUMBNAIL_SIDE_PX = 160;

/**
 * The boxes mark features, not the whole insect. This estimates how far the body reaches beyond
 * them, as a multiple of their longest side.
 */
function getPaddingRatio(scan: Scan): number {
  if (scan.mode === 'wings') return 0.06;
  const hasBox = (label: BoxLabel): boolean =>
    getModelReadings(scan).some(({ features }) => mergeBoxes(features, label, getImageSize(scan)));
  if (hasBox('wings')) return hasBox('antennae') ? 0.04 : 0.3;
  return hasBox('antennae') && hasBox('waist') ? 0.6 : 3;
}

/** The pixels that hold the subject according to either model. Null when neither located it. */
export function getSubjectBounds(scan: Scan): Rect | null {
  const bounds = getBoundingRect(
    getModelReadings(scan)
      .flatMap(({ features }) => buildAnnotations(scan, features))
      .flatMap(({ kind, rect }) => (kind !== 'reference' && rect ? rect : [])),
  );
  if (!bounds) return null;
  const padding = getPaddingRatio(scan) * Math.max(bounds.width, bounds.height);
  return intersectRects(padRect(bounds, padding), buildRect(getImageSize(scan)));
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
