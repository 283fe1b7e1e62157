import type { Rect, Size } from '../../types/geometry';

export const FRAME_SIDE_MARGIN = 12;

/** The room for the instruction above the frame, and for the zoom steps below it. */
const MIN_BAND_HEIGHT = 62;

/** The square frame, centered in a camera view of `viewSize`. */
export function getFrameRect({ width, height }: Size): Rect {
  const side = Math.max(1, Math.min(width - 2 * FRAME_SIDE_MARGIN, height - 2 * MIN_BAND_HEIGHT));
  return { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side };
}

/** The pixels of the photo that the frame showed. The view scales the photo to cover itself. */
export function getFrameCrop(viewSize: Size, photoSize: Size): Rect {
  const coverScale = Math.max(viewSize.width / photoSize.width, viewSize.height / photoSize.height);
  const side = getFrameRect(viewSize).width / coverScale;
  return {
    x: (photoSize.width - side) / 2,
    y: (photoSize.height - side) / 2,
    width: side,
    height: side,
  };
}
