import type { Rect, Size } from '../../types/geometry';
import { clampBetween } from './rectMath';

/** Points per pixel. Above it, a small subject only gets blurrier. */
const MAX_SCALE = 1.5;

type Range = { start: number; length: number };

/** Centers the subject, then moves the image to cover the frame as far as `area` allows. */
function getOffset(imageLength: number, frameLength: number, subject: Range, area: Range): number {
  const minOffset = area.start - subject.start;
  const maxOffset = minOffset + area.length - subject.length;
  const coveringOffset = clampBetween((minOffset + maxOffset) / 2, frameLength - imageLength, 0);
  return clampBetween(coveringOffset, minOffset, maxOffset);
}

/** Returns the rectangle of the whole image, in the frame, that zooms `subject` into `area`. */
export function placeImage(image: Size, subject: Rect, frame: Size, area: Rect): Rect {
  const coverScale = Math.max(frame.width / image.width, frame.height / image.height);
  const scale = Math.min(
    area.width / subject.width,
    area.height / subject.height,
    Math.max(MAX_SCALE, coverScale),
  );
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: getOffset(
      width,
      frame.width,
      { start: subject.x * scale, length: subject.width * scale },
      { start: area.x, length: area.width },
    ),
    y: getOffset(
      height,
      frame.height,
      { start: subject.y * scale, length: subject.height * scale },
      { start: area.y, length: area.height },
    ),
    width,
    height,
  };
}
