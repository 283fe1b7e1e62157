import {
  buildObservation,
  buildWings,
  OBSERVATION_IMAGE_SIZE,
} from '../../dev/server/observationBuilder';
import type { ScanSetup } from '../../src/types/scan';
import type { PhotoObservation } from '../vision/photoObservation';
import { buildFeatureSet } from './buildFeatureSet';

function measureObservation(overrides: Partial<PhotoObservation>, setup: Partial<ScanSetup> = {}) {
  return buildFeatureSet('model', buildObservation('termite', overrides), {
    image: { ...OBSERVATION_IMAGE_SIZE, height: 800 },
    setup: { mode: 'insect', scaleRef: 'coin', coinType: 'penny', ...setup },
  });
}

describe('buildFeatureSet', () => {
  it('scales a diagonal subject segment by the reference', () => {
    expect(measureObservation({ subjectSegment: { x1: 0, y1: 0, x2: 90, y2: 120 } }).lengthMm).toBe(
      7.5,
    );
  });

  it("prefers the diameter of coinType to the model's span", () => {
    expect(measureObservation({ referenceSpanMm: 19.05 }, { coinType: 'quarter' }).lengthMm).toBe(
      12.73,
    );
  });

  it.each(['coin', 'ruler', 'mm_card'] as const)(
    "uses the model's span for a %s without coinType",
    (scaleRef) => {
      expect(
        measureObservation({ referenceSpanMm: 38.1 }, { scaleRef, coinType: null }).lengthMm,
      ).toBe(20);
    },
  );

  it.each([
    { referenceSegment: null },
    { referenceSegment: { x1: 5, y1: 5, x2: 5, y2: 5 } },
    { referenceSpanMm: null },
    { referenceSpanMm: -10 },
  ])('finds no scale with %j', (overrides) => {
    expect(measureObservation(overrides, { scaleRef: 'ruler', coinType: null })).toMatchObject({
      scaleFound: false,
      lengthMm: null,
    });
  });

  it('has no length without a subject segment', () => {
    expect(measureObservation({ subjectSegment: null })).toMatchObject({
      scaleFound: true,
      lengthMm: null,
    });
  });

  it.each([
    ['normalizes a box', [250, 200, 750, 400], [{ x: 0.25, y: 0.25, w: 0.5, h: 0.25 }]],
    ['orders swapped corners', [750, 400, 250, 200], [{ x: 0.25, y: 0.25, w: 0.5, h: 0.25 }]],
    ['clamps a box to the image', [-50, 400, 500, 900], [{ x: 0, y: 0.5, w: 0.5, h: 0.5 }]],
    ['drops a box outside the image', [1100, 0, 1200, 100], []],
  ] as const)('%s', (_title, [xMin, yMin, xMax, yMax], expectedBoxes) => {
    const { boxes } = measureObservation({ boxes: [{ label: 'wings', xMin, yMin, xMax, yMax }] });

    expect(boxes).toMatchObject(expectedBoxes);
  });

  it('reports no separate wings in insect mode', () => {
    expect(measureObservation({})).toMatchObject({ wingCount: null, wingMeasurements: [] });
  });

  it('measures each wing in wing mode, and takes the longest as the length', () => {
    expect(
      measureObservation({ wingMeasurements: buildWings([120, 180]) }, { mode: 'wings' }),
    ).toMatchObject({
      wingCount: 2,
      wingMeasurements: [{ lengthMm: 6 }, { lengthMm: 9 }],
      lengthMm: 9,
    });
  });

  it('discards antennae and waist in wing mode', () => {
    expect(measureObservation({}, { mode: 'wings' })).toMatchObject({
      antennae: 'unseen',
      waist: 'unseen',
      boxes: [{ label: 'wings' }, { label: 'reference' }],
    });
  });
});
