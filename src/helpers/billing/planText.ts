import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Plan, TrialPeriod } from '../../types/billing';
import type { PlanId } from '../../types/entitlement';
import { formatCount } from '../format/formatCount';

const MONTHS_PER_YEAR = 12;
const CANCELLATION_TERMS = 'unless you cancel in your store settings at least 24 hours before.';

export const PLAN_LABELS = {
  annual: { name: 'Annual', unit: 'year', frequency: 'yearly' },
  monthly: { name: 'Monthly', unit: 'month', frequency: 'monthly' },
} as const satisfies Record<PlanId, object>;

/** Omits the year when it is the year of `now`. */
function formatDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'MMMM d' : 'MMMM d, yyyy');
}

function formatPeriodEnd({ count, unit }: TrialPeriod, now: Date): string {
  const duration: Duration = { [`${unit}s`]: count };
  return formatDate(add(now, duration), now);
}

function formatRecurringPrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${PLAN_LABELS[id].unit}`;
}

/** The annual plan's saving over twelve monthly payments, or null when there is none. */
export function computeSavingsPercent(plans: Plan[]): number | null {
  const annual = plans.find(({ id }) => id === 'annual');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!annual || !monthly) return null;
  const percent = Math.round(100 * (1 - annual.price / (monthly.price * MONTHS_PER_YEAR)));
  return percent > 0 ? percent : null;
}

export function describePlan({ id, trial }: Plan, plans: Plan[]): string {
  const { frequency } = PLAN_LABELS[id];
  if (trial) return `${formatCount(trial.count, trial.unit)} free, then ${frequency}`;
  return plans.some((plan) => plan.trial) ? 'No trial, cancel any time' : 'Cancel any time';
}

export function formatPurchaseLabel(plan: Plan): string {
  return plan.trial
    ? `Start ${plan.trial.count}-${plan.trial.unit} free trial`
    : `Subscribe for ${formatRecurringPrice(plan)}`;
}

export function formatRenewalTerms(plan: Plan, now: Date): string {
  const price = formatRecurringPrice(plan);
  if (plan.trial) {
    const trialEnd = formatPeriodEnd(plan.trial, now);
    return `Free until ${trialEnd}, then ${price}. Renews ${CANCELLATION_TERMS}`;
  }
  const renewalDate = formatPeriodEnd({ count: 1, unit: PLAN_LABELS[plan.id].unit }, now);
  return `${price}, starting today. Renews on ${renewalDate} ${CANCELLATION_TERMS}`;
}

/** The entitlement does not say whether the user has turned renewal off. */
export function formatRenewalStatus(expiresAt: string, now: Date): string {
  return `Renews on ${formatDate(new Date(expiresAt), now)} unless canceled`;
}
