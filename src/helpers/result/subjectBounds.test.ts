import { buildRuleScan } from '../../../dev/testing/resultBuilders';
import { getCenter } from '../geometry/rectMath';
import { getSubjectBounds, getThumbnailCrop } from './subjectBounds';

const ANTENNAE = { label: 'antennae', x: 0.3, y: 0.2, w: 0.1, h: 0.1 } as const;
const WAIST = { label: 'waist', x: 0.3, y: 0.3, w: 0.1, h: 0.1 } as const;
const WINGS = { label: 'wings', x: 0.3, y: 0.3, w: 0.1, h: 0.3 } as const;
const IMAGE_SIZE = { imageWidth: 1000, imageHeight: 1000 };

test('the subject of a wingless insect extends behind the waist', () => {
  const { y, height } = getSubjectBounds(
    buildRuleScan({ boxes: [ANTENNAE, WAIST] }, null, IMAGE_SIZE),
  )!;

  expect(y + height).toBeGreaterThan(600);
});

test('the subject includes the boxes of both models', () => {
  const scan = buildRuleScan({ boxes: [ANTENNAE] }, { boxes: [WINGS] }, IMAGE_SIZE);

  expect(getSubjectBounds(scan)).toEqual({ x: 280, y: 180, width: 140, height: 440 });
});

test('a box without area does not locate the subject', () => {
  expect(getSubjectBounds(buildRuleScan({ boxes: [{ ...WINGS, w: 0 }] }))).toBeNull();
});

test('the thumbnail is centered on the subject', () => {
  const crop = getThumbnailCrop(buildRuleScan({ boxes: [ANTENNAE, WINGS] }, null, IMAGE_SIZE));

  expect(getCenter(crop)).toEqual({ x: expect.closeTo(350), y: expect.closeTo(400) });
});

test('the thumbnail is the middle of the photo when there is no box', () => {
  const scan = buildRuleScan({ boxes: [] }, null, { imageWidth: 1600, imageHeight: 1000 });

  expect(getThumbnailCrop(scan)).toEqual({ x: 300, y: 0, width: 1000, height: 1000 });
});
