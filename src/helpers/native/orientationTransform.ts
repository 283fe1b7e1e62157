import type { Rect, Size } from '../../types/geometry';

/** Turns stored pixels upright: first a horizontal mirror, then a clockwise rotation. */
export type OrientationTransform = { isMirrored: boolean; degrees: 0 | 90 | 180 | 270 };

const TRANSFORMS_BY_ORIENTATION: Record<number, OrientationTransform> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

export function getOrientationTransform(exifOrientation: number): OrientationTransform {
  return TRANSFORMS_BY_ORIENTATION[exifOrientation] ?? { isMirrored: false, degrees: 0 };
}

export function getStoredSize({ width, height }: Size, { degrees }: OrientationTransform): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps `rect` from the upright image of `uprightSize` to the stored pixels. */
export function getStoredRect(
  rect: Rect,
  uprightSize: Size,
  transform: OrientationTransform,
): Rect {
  const rightMargin = uprightSize.width - rect.x - rect.width;
  const bottomMargin = uprightSize.height - rect.y - rect.height;
  const { x, y } = {
    0: { x: rect.x, y: rect.y },
    90: { x: rect.y, y: rightMargin },
    180: { x: rightMargin, y: bottomMargin },
    270: { x: bottomMargin, y: rect.x },
  }[transform.degrees];
  const size = getStoredSize(rect, transform);
  const mirroredX = getStoredSize(uprightSize, transform).width - x - size.width;
  return { x: transform.isMirrored ? mirroredX : x, y, ...size };
}
