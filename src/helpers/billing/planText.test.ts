import type { Plan } from '../../types/billing';
import { computeSavingsPercent, describePlan, formatRenewalTerms } from './planText';

function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return { id: 'annual', displayPrice: '19,99 €', price: 19.99, trial: null, ...overrides };
}

test.each([
  [19.99, 4.99, 67],
  [3000, 500, 50],
  [60, 5, null],
  [70, 5, null],
])('annual %d against monthly %d saves %p percent', (annualPrice, monthlyPrice, expected) => {
  const monthly = buildPlan({ id: 'monthly', price: monthlyPrice });

  expect(computeSavingsPercent([buildPlan({ price: annualPrice }), monthly])).toBe(expected);
});

test('a single plan has no saving', () => {
  expect(computeSavingsPercent([buildPlan()])).toBeNull();
});

test('a trial of one unit is singular', () => {
  const plan = buildPlan({ id: 'monthly', trial: { count: 1, unit: 'week' } });

  expect(describePlan(plan, [plan])).toBe('1 week free, then monthly');
});

test.each([
  [{ count: 2, unit: 'week' }, new Date(2027, 2, 5), 'March 19'],
  [{ count: 1, unit: 'month' }, new Date(2027, 0, 31), 'February 28'],
  [{ count: 7, unit: 'day' }, new Date(2027, 11, 30), 'January 6, 2028'],
] as const)('a trial of %j from %s ends on %s', (trial, now, expectedDate) => {
  expect(formatRenewalTerms(buildPlan({ trial }), now)).toContain(
    `Free until ${expectedDate}, then 19,99 € a year.`,
  );
});

test('a plan without a trial states its first renewal date', () => {
  expect(formatRenewalTerms(buildPlan(), new Date(2027, 0, 10))).toContain(
    '19,99 € a year, starting today. Renews on January 10, 2028 unless you cancel',
  );
});
