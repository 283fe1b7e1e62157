import type { Point, Rect, Size } from '../../types/geometry';
import { buildRect, getCenter, getNearestPoint, padRect } from '../geometry/rectMath';

export const FRAME_INSET = 10;
const SLOT_GAP = 6;
const SUBJECT_GAP = 14;

type Direction = 'horizontal' | 'vertical';

/** A leader line leaves the label at `anchor`. The subject lies in `direction` from it. */
export type Slot = { rect: Rect; anchor: Point; direction: Direction };

/** A division of the frame into label slots and an area that no label covers. */
type Arrangement = { slots: Slot[]; subjectArea: Rect };

/** The offsets of `count` items, with equal free space around each. */
function distributeItems(count: number, itemLength: number, totalLength: number): number[] {
  const step = (totalLength + SLOT_GAP) / count;
  const margin = (step - SLOT_GAP - itemLength) / 2;
  return Array.from({ length: count }, (_, index) => index * step + margin);
}

function getRequiredLength(count: number, itemLength: number): number {
  return count * (itemLength + SLOT_GAP) - SLOT_GAP;
}

function buildArrangement(direction: Direction, rects: Rect[], subjectArea: Rect): Arrangement {
  const slots = rects.map((rect) => ({
    rect,
    direction,
    anchor: getNearestPoint(rect, getNearestPoint(subjectArea, getCenter(rect))),
  }));
  return { slots, subjectArea };
}

function arrangeColumn(
  side: 'left' | 'right',
  content: Rect,
  label: Size,
  slotCount: number,
): Arrangement {
  const columnWidth = label.width + SUBJECT_GAP;
  const x = side === 'left' ? content.x : content.x + content.width - label.width;
  const offsets = distributeItems(slotCount, label.height, content.height);
  return buildArrangement(
    'horizontal',
    offsets.map((offset) => ({ x, y: content.y + offset, ...label })),
    {
      ...content,
      x: side === 'left' ? content.x + columnWidth : content.x,
      width: content.width - columnWidth,
    },
  );
}

function arrangeRows(content: Rect, label: Size, slotsPerRow: number): Arrangement {
  const rowHeight = label.height + SUBJECT_GAP;
  const offsets = distributeItems(slotsPerRow, label.width, content.width);
  return buildArrangement(
    'vertical',
    [content.y, content.y + content.height - label.height].flatMap((y) =>
      offsets.map((offset) => ({ x: content.x + offset, y, ...label })),
    ),
    { ...content, y: content.y + rowHeight, height: content.height - 2 * rowHeight },
  );
}

/** The frame height at which a column holds `slotCount` labels. */
export function getMinFrameHeight(label: Size, slotCount: number): number {
  return getRequiredLength(slotCount, label.height) + 2 * FRAME_INSET;
}

/** A column on either side suits a tall subject; rows above and below suit a wide one. */
export function listArrangements(frame: Size, label: Size, slotCount: number): Arrangement[] {
  const content = padRect(buildRect(frame), -FRAME_INSET);
  const slotsPerRow = Math.ceil(slotCount / 2);
  const doRowsFit = getRequiredLength(slotsPerRow, label.width) <= content.width;
  return [
    arrangeColumn('right', content, label, slotCount),
    arrangeColumn('left', content, label, slotCount),
    ...(doRowsFit ? [arrangeRows(content, label, slotsPerRow)] : []),
  ];
}

type Assignment<Item> = { pairs: [Item, Slot][]; cost: number };

/** Tries every assignment and returns the cheapest. There are at most six slots. */
export function assignSlots<Item>(
  items: Item[],
  slots: Slot[],
  getCost: (item: Item, slot: Slot) => number,
): Assignment<Item> {
  const [item, ...otherItems] = items;
  if (item === undefined) return { pairs: [], cost: 0 };
  return slots
    .map((slot): Assignment<Item> => {
      const otherSlots = slots.filter((otherSlot) => otherSlot !== slot);
      const { pairs, cost } = assignSlots(otherItems, otherSlots, getCost);
      return { pairs: [[item, slot], ...pairs], cost: cost + getCost(item, slot) };
    })
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}
