import type { Point, Rect } from '../../types/geometry';
import type { ScaleRef, ScanSetup } from '../../types/scan';

/** A dashed outline with a leader line to its label. All values are percentages of the frame. */
type FramingGuide = {
  label: string;
  outline: Rect & { radius: number };
  labelCenter: Point;
  /** Where the leader line meets the outline. */
  anchor: Point;
};

const LABEL_DISTANCE = 9.5;

function buildGuide(label: string, outline: FramingGuide['outline']): FramingGuide {
  const x = outline.x + outline.width / 2;
  return {
    label,
    outline,
    labelCenter: { x, y: outline.y - LABEL_DISTANCE },
    anchor: { x, y: outline.y },
  };
}

const REFERENCE_GUIDES: Record<ScaleRef, FramingGuide> = {
  coin: buildGuide('reference', { x: 46, y: 26.5, width: 51.5, height: 51.5, radius: 25.75 }),
  mm_card: buildGuide('reference', { x: 48, y: 28.5, width: 48, height: 44, radius: 3 }),
  ruler: {
    label: 'reference',
    outline: { x: 6, y: 76, width: 88, height: 18, radius: 3 },
    labelCenter: { x: 84, y: 66.5 },
    anchor: { x: 84, y: 76 },
  },
};

/** `origin` is the top center of the insect's antennae. */
function buildSubjectGuides({ mode }: ScanSetup, { x, y }: Point): FramingGuide[] {
  if (mode === 'wings') {
    const outline = { x: x - 18, y: y - 11, width: 36, height: 57, radius: 4 };
    return [buildGuide('2–3 wings flat', outline)];
  }
  return [
    buildGuide('antennae', { x: x - 7.5, y, width: 15, height: 11, radius: 3.5 }),
    {
      label: 'waist',
      outline: { x: x - 4, y: y + 13, width: 8, height: 8, radius: 4 },
      labelCenter: { x: x - 15, y: y + 17 },
      anchor: { x: x - 4, y: y + 17 },
    },
  ];
}

/** The subject lies above a ruler, and to the left of a coin or a card. */
export function getFramingGuides(setup: ScanSetup): FramingGuide[] {
  const origin = setup.scaleRef === 'ruler' ? { x: 50, y: 27 } : { x: 24.3, y: 28.5 };
  return [...buildSubjectGuides(setup, origin), REFERENCE_GUIDES[setup.scaleRef]];
}
