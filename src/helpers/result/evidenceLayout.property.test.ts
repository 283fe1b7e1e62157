import fc from 'fast-check';
import { buildFeatureSet, buildScan } from '../../../dev/testing/builders';
import { buildSampleScans } from '../../../dev/testing/resultBuilders';
import type { Rect } from '../../types/geometry';
import { boxLabelSchema, scanModeSchema, type Scan } from '../../types/scan';
import { buildRect, intersectRects, padRect, projectRect } from '../geometry/rectMath';
import { computeEvidenceLayout, type EvidenceLayout } from './evidenceLayout';
import { getImageSize } from './modelReadings';
import { getSubjectBounds, getThumbnailCrop } from './subjectBounds';

const TOLERANCE = 0.01;
const RUN_OPTIONS = { seed: 20270110, numRuns: 400 };

const fraction = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1, Number.MIN_VALUE) },
);
const extent = fc.oneof(
  fraction,
  fraction.map((value) => value / 10),
);
const boxFields = { x: fraction, y: fraction, w: extent, h: extent };

const featureSet = fc
  .record({
    boxes: fc.array(fc.record({ ...boxFields, label: fc.constantFrom(...boxLabelSchema.options) })),
    wingMeasurements: fc.array(
      fc.record({ box: fc.record(boxFields), lengthPx: fc.nat(800), lengthMm: fc.constant(null) }),
      { maxLength: 14, size: 'max' },
    ),
    scaleFound: fc.boolean(),
  })
  .map(buildFeatureSet);

const anyScan = fc
  .record({
    mode: fc.constantFrom(...scanModeSchema.options),
    imageWidth: fc.integer({ min: 1, max: 1600 }),
    imageHeight: fc.integer({ min: 1, max: 1600 }),
    featuresA: featureSet,
    featuresB: fc.option(featureSet),
  })
  .map(buildScan);

function assertForAnyLayout(assertLayout: (layout: EvidenceLayout, scan: Scan) => void) {
  const examples = buildSampleScans().flatMap(([, scan]): [Scan, number, number][] => [
    [scan, 280, 1.2],
    [scan, 350, 1],
  ]);
  fc.assert(
    fc.property(
      anyScan,
      fc.integer({ min: 280, max: 800 }),
      fc.constantFrom(0.85, 1, 1.2),
      (scan, width, labelScale) =>
        assertLayout(computeEvidenceLayout(scan, width, labelScale), scan),
    ),
    { ...RUN_OPTIONS, examples },
  );
}

function getLabelRects({ annotations }: EvidenceLayout['layers'][number]) {
  return annotations.flatMap(({ label }) => label?.rect ?? []);
}

function isInside(inner: Rect, outer: Rect) {
  const { x, y, width, height } = padRect(outer, TOLERANCE);
  return (
    inner.x >= x &&
    inner.y >= y &&
    inner.x + inner.width <= x + width &&
    inner.y + inner.height <= y + height
  );
}

test('no two labels overlap', () => {
  assertForAnyLayout(({ layers }) => {
    for (const rects of layers.map(getLabelRects)) {
      const overlapping = rects.filter((a) => rects.some((b) => a !== b && intersectRects(a, b)));
      expect(overlapping).toEqual([]);
    }
  });
});

test('no label or box leaves the frame', () => {
  assertForAnyLayout(({ layers, frame }) => {
    const boxes = layers.flatMap(({ annotations }) => annotations.flatMap(({ box }) => box ?? []));
    const rects = [...layers.flatMap(getLabelRects), ...boxes];
    expect(rects.filter((rect) => !isInside(rect, buildRect(frame)))).toEqual([]);
  });
});

test('no label covers the subject, or any of a photo in which the subject was not located', () => {
  assertForAnyLayout(({ layers, imageRect }, scan) => {
    const bounds = getSubjectBounds(scan);
    const subject = bounds ? projectRect(bounds, getImageSize(scan), imageRect) : imageRect;
    const labels = layers.flatMap(getLabelRects);
    expect(labels.filter((rect) => intersectRects(rect, subject))).toEqual([]);
  });
});

test('every leader line ends on the outline of its box', () => {
  assertForAnyLayout(({ layers }) => {
    for (const { box, leader } of layers.flatMap(({ annotations }) => annotations)) {
      if (!box || !leader) continue;
      const end = { ...leader.end, width: 0, height: 0 };
      expect(isInside(end, box) && !isInside(end, padRect(box, -1))).toBe(true);
    }
  });
});

test('the photo keeps its aspect ratio', () => {
  assertForAnyLayout(({ imageRect }, { imageWidth, imageHeight }) => {
    expect(imageRect.width / imageWidth).toBeCloseTo(imageRect.height / imageHeight);
  });
});

test('the thumbnail crop is a square inside the image', () => {
  fc.assert(
    fc.property(anyScan, (scan) => {
      const crop = getThumbnailCrop(scan);
      expect(crop.width).toBe(crop.height);
      expect(isInside(crop, buildRect(getImageSize(scan)))).toBe(true);
    }),
    RUN_OPTIONS,
  );
});
