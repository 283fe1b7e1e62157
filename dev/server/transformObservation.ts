import type { PhotoObservation, PixelBox, Segment } from '../../server/vision/photoObservation';
import type { Rect, Size } from '../../src/types/geometry';

/** Converts `observation` to the pixels of an `image` that shows `sourceRect` of its original. */
export function mapObservation(
  observation: PhotoObservation,
  sourceRect: Rect,
  image: Size,
): PhotoObservation {
  const mapX = (x: number): number => ((x - sourceRect.x) * image.width) / sourceRect.width;
  const mapY = (y: number): number => ((y - sourceRect.y) * image.height) / sourceRect.height;
  const mapBox = ({ xMin, yMin, xMax, yMax }: PixelBox): PixelBox => ({
    xMin: mapX(xMin),
    yMin: mapY(yMin),
    xMax: mapX(xMax),
    yMax: mapY(yMax),
  });
  const mapSegment = ({ x1, y1, x2, y2 }: Segment): Segment => ({
    x1: mapX(x1),
    y1: mapY(y1),
    x2: mapX(x2),
    y2: mapY(y2),
  });
  const { boxes, subjectSegment, wingMeasurements, referenceSegment } = observation;
  const isOutsideImage = ({ x1, y1, x2, y2 }: Segment): boolean =>
    Math.max(x1, x2) < 0 ||
    Math.max(y1, y2) < 0 ||
    Math.min(x1, x2) > image.width ||
    Math.min(y1, y2) > image.height;
  const mappedReference = referenceSegment && mapSegment(referenceSegment);
  return {
    ...observation,
    boxes: boxes.map((box) => ({ label: box.label, ...mapBox(box) })),
    subjectSegment: subjectSegment && mapSegment(subjectSegment),
    wingMeasurements: wingMeasurements.map(({ box, segment }) => ({
      box: mapBox(box),
      segment: mapSegment(segment),
    })),
    // No model could see a reference that the user has cropped away.
    referenceSegment: mappedReference && isOutsideImage(mappedReference) ? null : mappedReference,
  };
}

/** Keeps the start and the direction of `segment`. */
export function resizeSegment(segment: Segment, lengthPx: number): Segment {
  const { x1, y1, x2, y2 } = segment;
  const angle = Math.atan2(y2 - y1, x2 - x1);
  return { x1, y1, x2: x1 + lengthPx * Math.cos(angle), y2: y1 + lengthPx * Math.sin(angle) };
}
