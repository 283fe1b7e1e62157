import { buildRuleScan, buildWingFeatures } from '../../../dev/testing/resultBuilders';
import type { FeatureSet, Scan } from '../../types/scan';
import { getTips } from './tipText';

const NO_REFERENCE = { scaleFound: false, lengthMm: null };

function getTitles(features: Partial<FeatureSet>, scanOverrides: Partial<Scan> = {}) {
  return getTips(buildRuleScan(features, features, scanOverrides)).map(({ title }) => title);
}

test.each<[string, Partial<FeatureSet>]>([
  ['Reference not visible — place a coin beside the insect', NO_REFERENCE],
  ['Too small — may be booklouse or other', { lengthMm: 3 }],
  ['Hold steady, more light', { call: 'unsure', isBlurry: true }],
  ['Photograph the head from above', { call: 'unsure', antennae: 'unseen' }],
  ['Side view of the body', { call: 'unsure', waist: 'unseen' }],
])('shows the tip "%s"', (expectedTitle, features) => {
  expect(getTitles(features)).toEqual([expectedTitle]);
});

test('one wing gives the tip to lay out more', () => {
  expect(getTitles(buildWingFeatures([8]), { mode: 'wings' })).toEqual(['Lay out 2–3 wings flat']);
});

test('the reference tip names the ruler that the user chose', () => {
  expect(getTitles(NO_REFERENCE, { scaleRef: 'ruler', coinType: null })).toEqual([
    'Reference not visible — place the ruler beside the insect',
  ]);
});

test('a tip that two reasons share appears once', () => {
  const scan = buildRuleScan({ antennae: 'elbowed' }, { call: 'unsure' });

  expect(scan.reasonCodes).toHaveLength(2);
  expect(getTips(scan)).toHaveLength(1);
});
