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

test('NOT SURE admits that both calls were the same', () => {
  const { headline, message } = summarizeVerdict(buildRuleScan({ lengthMm: 8 }, { lengthMm: 14 }));

  expect(headline).toBe('The lengths don’t match');
  expect(message).toContain('Both models leaned toward termite, but we never guess.');
});

test('NOT SURE names no lean when the subject may be another insect', () => {
  const { message } = summarizeVerdict(buildRuleScan({ subjectType: 'other_insect' }, {}));

  expect(message).not.toContain('leaned');
});
