import type { Rect, Size } from '../../src/types/geometry';

/** Enforces the contract of `JpegOptions.crop`, which the native image editor also rejects on. */
export function assertCropInBounds(crop: Rect, source: Size): void {
  const { x, y, width, height } = crop;
  const isValid =
    [x, y, width, height].every(Number.isInteger) &&
    Math.min(x, y) >= 0 &&
    Math.min(width, height) > 0 &&
    x + width <= source.width &&
    y + height <= source.height;
  if (!isValid) {
    throw new Error(
      `crop ${JSON.stringify(crop)} is not in whole pixels within ${source.width}x${source.height}`,
    );
  }
}
