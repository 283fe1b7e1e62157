import { useEffect, useState } from 'react';
import type { Plan } from '../../types/billing';
import type { PlanId } from '../../types/entitlement';
import { useServices } from '../app/appContext';

type PlansState = { status: 'loading' | 'failed' | 'loaded'; plans: Plan[] };

const DISPLAY_ORDER: PlanId[] = ['annual', 'monthly'];
const LOADING_STATE: PlansState = { status: 'loading', plans: [] };

/** Loads the store's plans. Prices and eligibility are never cached. */
export function usePlans(): PlansState & { retry: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => {
        const sortedPlans = DISPLAY_ORDER.flatMap((id) => plans.filter((plan) => plan.id === id));
        setState({ status: 'loaded', plans: sortedPlans });
      },
      () => setState({ status: 'failed', plans: [] }),
    );
  }, [billing, isLoading]);

  return { ...state, retry: () => setState(LOADING_STATE) };
}
