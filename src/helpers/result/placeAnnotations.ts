import type { Point, Rect, Size } from '../../types/geometry';
import {
  buildRect,
  getCenter,
  getDistance,
  getNearestPoint,
  intersectRects,
  padRect,
  projectRect,
} from '../geometry/rectMath';
import type { Annotation, LabelText } from './annotations';
import { assignSlots, FRAME_INSET, type Slot } from './labelSlots';

/** Keeps a box's outline off the feature, and a very small box visible. */
export const BOX_PADDING = 3;
export const BOX_RADIUS = 7;

export type Leader = { start: Point; end: Point };

/** An annotation in the frame's coordinates. */
export type PlacedAnnotation = {
  kind: Annotation['kind'];
  box: Rect | null;
  label: (LabelText & { rect: Rect }) | null;
  leader: Leader | null;
};

type Viewport = { image: Size; imageRect: Rect; frame: Size };

/** Drops a reference that is outside the crop. The subject is always inside. */
function projectAnnotation(annotation: Annotation, viewport: Viewport): Annotation[] {
  if (!annotation.rect) return [annotation];
  const rect = projectRect(annotation.rect, viewport.image, viewport.imageRect);
  if (annotation.kind !== 'reference') return [{ ...annotation, rect: padRect(rect, BOX_PADDING) }];
  // A coin does not reach the corners of its box.
  const interior = padRect(rect, -0.15 * Math.min(rect.width, rect.height));
  const visibleRect = intersectRects(interior, padRect(buildRect(viewport.frame), -FRAME_INSET));
  return visibleRect ? [{ ...annotation, rect: visibleRect }] : [];
}

function getLeader({ kind, rect }: Annotation, slot: Slot): Leader | null {
  if (!rect) return null;
  if (kind === 'reference') {
    const isLabelOnReference = intersectRects(rect, slot.rect) !== null;
    const end = getNearestPoint(rect, getCenter(slot.rect));
    return isLabelOnReference ? null : { start: getNearestPoint(slot.rect, end), end };
  }
  // The end stays off the rounded corners, where it would not touch the outline.
  const cornerSize = Math.min(BOX_RADIUS, rect.width / 2, rect.height / 2);
  const edgePoint = getNearestPoint(rect, slot.anchor);
  const innerPoint = getNearestPoint(padRect(rect, -cornerSize), slot.anchor);
  const end =
    slot.direction === 'horizontal'
      ? { x: edgePoint.x, y: innerPoint.y }
      : { x: innerPoint.x, y: edgePoint.y };
  return { start: slot.anchor, end };
}

function getLeaderLength(annotation: Annotation, slot: Slot): number {
  const leader = getLeader(annotation, slot);
  return leader ? getDistance(leader.start, leader.end) : 0;
}

/** Gives each label the slot that makes the leaders shortest in total, so that they do not cross. */
export function placeAnnotations(
  annotations: Annotation[],
  slots: Slot[],
  viewport: Viewport,
): PlacedAnnotation[] {
  const projected = annotations.flatMap((annotation) => projectAnnotation(annotation, viewport));
  const labeled = slots.length > 0 ? projected.filter(({ text }) => text) : [];
  const slotsByAnnotation = new Map(assignSlots(labeled, slots, getLeaderLength).pairs);
  return projected.map((annotation) => {
    const { kind, rect, text } = annotation;
    const slot = slotsByAnnotation.get(annotation);
    return {
      kind,
      box: kind === 'reference' ? null : rect,
      label: text && slot ? { ...text, rect: slot.rect } : null,
      leader: slot ? getLeader(annotation, slot) : null,
    };
  });
}
