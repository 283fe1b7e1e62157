import { ANT_FEATURES, buildRuleScan } from '../../../dev/testing/resultBuilders';
import { summarizeVerdict } from './verdictSummary';

test('a single reason is the headline', () => {
  expect(summarizeVerdict(buildRuleScan({}, ANT_FEATURES)).headline).toBe(
    'The models didn’t agree',
  );
});

test('several reasons are counted in the headline', () => {
  expect(summarizeVerdict(buildRuleScan({ lengthMm: 3 }, { lengthMm: 10 })).headline).toBe(
    '2 things got in the way',
  );
});

test('NOT SURE with matching calls explains itself without naming the call', () => {
  const { message } = summarizeVerdict(buildRuleScan({ lengthMm: 8 }, { lengthMm: 14 }));

  expect(message).toContain('Matching answers aren’t enough on their own.');
  expect(message).not.toContain('termite');
});
