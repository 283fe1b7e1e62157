import type { Rect, Size } from '../../types/geometry';
import { getFitScale, clampBetween, getCenter } from '../geometry/rectMath';

/** Points per pixel. Above it, a small subject only gets blurrier. */
const MAX_SCALE = 1.5;

type Placement = {
  image: Size;
  frame: Size;
  /** In pixels of `image`. It always ends up inside `area`. */
  subject: Rect;
  /** In the frame's coordinates. */
  area: Rect;
  /** In pixels of `image`. It is centered in `area` as far as the other constraints allow. */
  focus?: Rect;
};

/** Returns the rectangle of the whole image, in the frame, that zooms `subject` into `area`. */
export function placeImage({ image, frame, subject, area, focus = subject }: Placement): Rect {
  const coverScale = Math.max(frame.width / image.width, frame.height / image.height);
  const scale = Math.min(getFitScale(subject, area), Math.max(MAX_SCALE, coverScale));

  /** In rising priority: center the focus, cover the frame, keep the subject inside the area. */
  function getOffset(axis: 'x' | 'y', length: keyof Size): number {
    const centeringOffset = getCenter(area)[axis] - getCenter(focus)[axis] * scale;
    const coveringOffset = clampBetween(centeringOffset, frame[length] - image[length] * scale, 0);
    const minOffset = area[axis] - subject[axis] * scale;
    const maxOffset = minOffset + area[length] - subject[length] * scale;
    return clampBetween(coveringOffset, minOffset, maxOffset);
  }

  return {
    x: getOffset('x', 'width'),
    y: getOffset('y', 'height'),
    width: image.width * scale,
    height: image.height * scale,
  };
}
