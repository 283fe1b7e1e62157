import type { PricingPhase, StoreOffer } from 'swarmlens-store-billing';
import type { Plan, TrialPeriod } from '../../types/billing';
import type { PlanId } from '../../types/entitlement';

export type PlanOffer = { plan: Plan; offer: StoreOffer };

const PERIOD_UNITS: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parseTrial({ price, period, cycleCount }: PricingPhase): TrialPeriod | null {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = PERIOD_UNITS[designator];
  return price === 0 && unit ? { count: Number(count) * cycleCount, unit } : null;
}

function describeOffer(planId: PlanId, offer: StoreOffer): PlanOffer[] {
  const recurringPhase = offer.phases.at(-1);
  if (!recurringPhase) return [];
  const [firstPhase, secondPhase] = offer.phases;
  const trial = firstPhase && secondPhase === recurringPhase ? parseTrial(firstPhase) : null;
  const { displayPrice, price } = recurringPhase;
  return [{ plan: { id: planId, displayPrice, price, trial }, offer }];
}

/**
 * Prefers a free trial, then the plain price, because the paywall states exactly those terms. Any
 * other introductory price is used only when the store offers nothing else, as StoreKit does.
 */
export function selectOffer(planId: PlanId, offers: StoreOffer[]): PlanOffer | undefined {
  const candidates = offers.flatMap((offer) => describeOffer(planId, offer));
  return (
    candidates.find(({ plan }) => plan.trial) ??
    candidates.find(({ offer }) => offer.phases.length === 1) ??
    candidates[0]
  );
}
