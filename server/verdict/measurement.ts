import type { Size } from '../../src/types/geometry';
import { COIN_DIAMETERS_MM, type NormalizedBox, type ScanSetup } from '../../src/types/scan';
import type { PhotoObservation, PixelBox, Segment } from '../vision/photoObservation';

/** A model's numbers are unbounded. Capping each length keeps it finite, which JSON requires. */
const MAX_LENGTH = 1e6;

/** The reference, as a length in the image and in reality. */
type ImageScale = { spanPx: number; spanMm: number };

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

export function roundLength(length: number): number {
  return Math.round(Math.min(length, MAX_LENGTH) * 100) / 100;
}

export function computeLengthPx({ x1, y1, x2, y2 }: Segment): number {
  return roundLength(Math.hypot(x2 - x1, y2 - y1));
}

/** Returns null unless the reference segment has a positive length and a known span. */
export function computeImageScale(
  { referenceSegment, referenceSpanMm }: PhotoObservation,
  { scaleRef, coinType }: ScanSetup,
): ImageScale | null {
  const spanPx = referenceSegment ? computeLengthPx(referenceSegment) : 0;
  const spanMm =
    scaleRef === 'coin' && coinType ? COIN_DIAMETERS_MM[coinType] : (referenceSpanMm ?? 0);
  return spanPx > 0 && spanMm > 0 ? { spanPx, spanMm } : null;
}

export function computeLengthMm(lengthPx: number | null, scale: ImageScale | null): number | null {
  if (lengthPx === null || scale === null) return null;
  return roundLength((lengthPx * scale.spanMm) / scale.spanPx);
}

/** Clamps `box` to the image. Its corners may be in either order. */
export function normalizeBox(box: PixelBox, { width, height }: Size): NormalizedBox {
  const x1 = clampFraction(box.xMin / width);
  const x2 = clampFraction(box.xMax / width);
  const y1 = clampFraction(box.yMin / height);
  const y2 = clampFraction(box.yMax / height);
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), w: Math.abs(x2 - x1), h: Math.abs(y2 - y1) };
}
