import type { Rect, Size } from '../../types/geometry';
import type { Scan } from '../../types/scan';
import {
  buildRect,
  clampBetween,
  getArea,
  intersectRects,
  projectRect,
} from '../geometry/rectMath';
import { buildAnnotations } from './annotations';
import { FRAME_INSET, getMinFrameHeight, listArrangements, type Slot } from './labelSlots';
import { getImageSize, getModelReadings, type ModelName } from './modelReadings';
import { placeAnnotations, type PlacedAnnotation } from './placeAnnotations';
import { placeImage } from './placeImage';
import { getFeatureBounds, getSubjectBounds } from './subjectBounds';

const FRAME_ASPECT_RATIO = 1.12;
const MIN_FRAME_HEIGHT = 160;
const MAX_FRAME_HEIGHT = 420;
const LABEL_SIZE = { width: 90, height: 40 };
const MIN_SLOT_COUNT = 4;
const ZOOM_ICON_SIZE = 28;

/** A later crop candidate must beat an earlier one by this factor, so near ties are stable. */
const MIN_SCORE_GAIN = 1.02;

/** The fraction of the frame below which the image counts as inset. */
const MIN_FILLING_COVERAGE = 0.9;

export type EvidenceLayout = {
  frame: Size;
  /** The whole image in the frame's coordinates. The frame clips it. */
  imageRect: Rect;
  /** True when the image leaves more of the frame empty than a narrow strip. */
  isImageInset: boolean;
  /** One per model that answered. They share the crop, so a switch moves only the marks. */
  layers: { name: ModelName; annotations: PlacedAnnotation[] }[];
  /** A corner that is free in every layer, if there is one. */
  zoomIconRect: Rect | null;
};

type Crop = { frame: Size; imageRect: Rect; slots: Slot[] };

function getCoverage(rect: Rect, frame: Size): number {
  return getArea(intersectRects(rect, buildRect(frame))) / getArea(frame);
}

/** Prefers a large subject, an image that fills the frame, and a visible reference. */
function scoreCrop({ frame, imageRect }: Crop, image: Size, reference: Rect | null): number {
  const referenceCoverage = reference
    ? getCoverage(projectRect(reference, image, imageRect), frame)
    : 0;
  return imageRect.width * getCoverage(imageRect, frame) ** 2 * (1 + referenceCoverage);
}

/** For a subject that could be anywhere: all of the image shows, and no label covers it. */
function showWholeImage(image: Size, frameWidth: number): Crop {
  const imageHeight = (frameWidth * image.height) / image.width;
  const frame = {
    width: frameWidth,
    height: clampBetween(imageHeight, MIN_FRAME_HEIGHT, MAX_FRAME_HEIGHT),
  };
  const imageRect = placeImage({ image, frame, subject: buildRect(image), area: buildRect(frame) });
  return { frame, imageRect, slots: [] };
}

function zoomToSubject(
  scan: Scan,
  subject: Rect,
  frameWidth: number,
  label: Size,
  slotCount: number,
): Crop {
  const image = getImageSize(scan);
  const preferredHeight = Math.min(Math.round(frameWidth / FRAME_ASPECT_RATIO), MAX_FRAME_HEIGHT);
  const frame = {
    width: frameWidth,
    height: Math.max(preferredHeight, getMinFrameHeight(label, slotCount)),
  };
  const reference = getFeatureBounds(scan, 'reference');
  const crops = listArrangements(frame, label, slotCount).flatMap(({ slots, subjectArea }) =>
    [subject, reference ?? subject].map((focus) => ({
      frame,
      slots,
      imageRect: placeImage({ image, frame, subject, area: subjectArea, focus }),
    })),
  );
  const getScore = (crop: Crop): number => scoreCrop(crop, image, reference);
  return crops.reduce((best, crop) =>
    getScore(crop) > getScore(best) * MIN_SCORE_GAIN ? crop : best,
  );
}

function findFreeCorner(frame: Size, annotations: PlacedAnnotation[]): Rect | null {
  const occupiedRects = annotations.flatMap(({ box, label }) =>
    [box ?? [], label?.rect ?? []].flat(),
  );
  const farInset = FRAME_INSET + ZOOM_ICON_SIZE;
  const corners = [FRAME_INSET, frame.height - farInset].flatMap((y) =>
    [frame.width - farInset, FRAME_INSET].map((x) => ({
      x,
      y,
      width: ZOOM_ICON_SIZE,
      height: ZOOM_ICON_SIZE,
    })),
  );
  return (
    corners.find((corner) => !occupiedRects.some((rect) => intersectRects(rect, corner))) ?? null
  );
}

/** Zooms the photo to the evidence and places each model's boxes, labels and leader lines. */
export function computeEvidenceLayout(
  scan: Scan,
  frameWidth: number,
  labelScale = 1,
): EvidenceLayout {
  const layers = getModelReadings(scan).map(({ name, features }) => ({
    name,
    annotations: buildAnnotations(scan, features),
  }));
  const labelCounts = layers.map(
    ({ annotations }) => annotations.filter(({ text }) => text).length,
  );
  const slotCount = Math.max(MIN_SLOT_COUNT, ...labelCounts);
  const label = { width: LABEL_SIZE.width * labelScale, height: LABEL_SIZE.height * labelScale };

  const image = getImageSize(scan);
  const subject = getSubjectBounds(scan);
  const { frame, imageRect, slots } = subject
    ? zoomToSubject(scan, subject, frameWidth, label, slotCount)
    : showWholeImage(image, frameWidth);
  const placedLayers = layers.map(({ name, annotations }) => ({
    name,
    annotations: placeAnnotations(annotations, slots, { image, imageRect, frame }),
  }));
  const allAnnotations = placedLayers.flatMap(({ annotations }) => annotations);
  return {
    frame,
    imageRect,
    isImageInset: getCoverage(imageRect, frame) < MIN_FILLING_COVERAGE,
    layers: placedLayers,
    zoomIconRect: findFreeCorner(frame, allAnnotations),
  };
}
