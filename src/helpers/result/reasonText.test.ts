import { buildScan } from '../../../dev/testing/builders';
import { buildRuleScan, buildWingFeatures } from '../../../dev/testing/resultBuilders';
import { reasonCodeSchema, type ReasonCode, type Scan } from '../../types/scan';
import { describeReason } from './reasonText';

const UNMEASURED = { scaleFound: false, lengthMm: null };

test('each reason has its own title', () => {
  const titles = reasonCodeSchema.options.map((code) => describeReason(code, buildScan()).title);

  expect(new Set(titles).size).toBe(titles.length);
});

test.each<[ReasonCode, string, Scan]>([
  ['model_failed', 'Model A gave no answer, and a verdict needs both.', buildRuleScan(null, {})],
  [
    'reference_missing',
    'Neither model found the millimeter card, so nothing could be measured.',
    buildRuleScan(UNMEASURED, UNMEASURED, { scaleRef: 'mm_card', coinType: null }),
  ],
  [
    'insufficient_wing_count',
    'Model B found fewer than two separate wings.',
    buildRuleScan(buildWingFeatures([8, 8]), buildWingFeatures([8]), { mode: 'wings' }),
  ],
  [
    'length_below_minimum',
    'Model B measured under 4 mm. At that size it could be another insect.',
    buildRuleScan(UNMEASURED, { lengthMm: 3 }),
  ],
  [
    'unsupported_subject',
    'Model A saw signs of a different kind of insect. Model B found no insect or wings in the photo.',
    buildRuleScan({ subjectType: 'other_insect' }, { subjectType: 'none' }),
  ],
  [
    'unsupported_subject',
    'Neither model found an insect or wings in the photo.',
    buildRuleScan({ subjectType: 'none' }),
  ],
  [
    'model_unsure',
    'Model A was unsure and Model B said termite.',
    buildRuleScan({ call: 'unsure' }, {}),
  ],
])('%s is explained as "%s"', (reasonCode, expectedExplanation, scan) => {
  expect(describeReason(reasonCode, scan).explanation).toBe(expectedExplanation);
});
