import { buildScan } from '../../../dev/testing/builders';
import { buildRuleScan, buildWingFeatures } from '../../../dev/testing/resultBuilders';
import type { FeatureSet, Scan } from '../../types/scan';
import { buildRect, getArea, intersectRects } from '../geometry/rectMath';
import { computeEvidenceLayout } from './evidenceLayout';

const FRAME_WIDTH = 350;

function getAnnotations(scan: Scan) {
  return computeEvidenceLayout(scan, FRAME_WIDTH).layers[0]!.annotations;
}

function getLabelTexts(scan: Scan) {
  return getAnnotations(scan).flatMap(({ label }) =>
    label ? `${label.title}: ${label.value}` : [],
  );
}

function buildWingScan(features: Partial<FeatureSet>) {
  return buildRuleScan({ boxes: [], ...features }, null, { mode: 'wings' });
}

test('labels each feature and the coin', () => {
  expect(getLabelTexts(buildScan())).toEqual([
    'Antennae: Straight',
    'Waist: Broad',
    'Wings: Equal',
    'Penny: 19 mm',
  ]);
});

test('labels a ruler as the reference', () => {
  expect(getLabelTexts(buildScan({ scaleRef: 'ruler', coinType: null }))).toContain(
    'Reference: Ruler',
  );
});

test('labels folded wings by their shape', () => {
  expect(getLabelTexts(buildRuleScan({ wings: 'unseen' }))).toContain('Wings: Termite-like');
});

test('zooms in, and fills the frame, when the subject is a part of the photo', () => {
  const { imageRect, frame } = computeEvidenceLayout(buildScan(), FRAME_WIDTH);

  expect(imageRect.width).toBeGreaterThan(1.5 * FRAME_WIDTH);
  expect(getArea(intersectRects(imageRect, buildRect(frame)))).toBeCloseTo(getArea(frame));
});

test('insets a photo that the subject fills, to leave room for the labels', () => {
  const scan = buildRuleScan({ boxes: [{ label: 'wings', x: 0, y: 0, w: 1, h: 1 }] });

  expect(computeEvidenceLayout(scan, FRAME_WIDTH).isImageInset).toBe(true);
});

test('shows the whole photo without labels when there is no box', () => {
  const scan = buildRuleScan({ boxes: [] });

  const { imageRect, frame } = computeEvidenceLayout(scan, FRAME_WIDTH);

  expect(imageRect.height).toBeCloseTo(frame.height);
  expect(getLabelTexts(scan)).toEqual([]);
});

test('merges boxes that have the same label', () => {
  const antenna = { label: 'antennae', y: 0.3, w: 0.05, h: 0.1 } as const;
  const scan = buildRuleScan({
    boxes: [
      { ...antenna, x: 0.2 },
      { ...antenna, x: 0.3 },
    ],
  });

  expect(getAnnotations(scan).filter(({ box }) => box)).toHaveLength(1);
});

test('puts the labels on the left of a subject at the right edge', () => {
  const scan = buildRuleScan({ boxes: [{ label: 'wings', x: 0.85, y: 0.3, w: 0.15, h: 0.3 }] });

  const labelXs = getAnnotations(scan).map(({ label }) => label!.rect.x);

  expect(Math.max(...labelXs)).toBeLessThan(FRAME_WIDTH / 2);
});

test('labels each of four wings', () => {
  expect(getLabelTexts(buildWingScan(buildWingFeatures([8, 8, 5, 5])))).toHaveLength(4);
});

test('draws every wing of a pile, and labels the longest and the shortest', () => {
  const scan = buildWingScan(buildWingFeatures([8, 8, 8, 9, 8, 8, 8, 8, 8, 6, 8, 8]));

  expect(getAnnotations(scan).filter(({ box }) => box)).toHaveLength(12);
  expect(getLabelTexts(scan)).toEqual(['Wing 4: 9 mm', 'Wing 10: 6 mm']);
});
