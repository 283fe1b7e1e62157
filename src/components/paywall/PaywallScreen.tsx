import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { useBackInterceptor } from '../../helpers/navigation/useBackInterceptor';
import type { ScreenProps } from '../screenProps';
import { OfferView } from './OfferView';
import { PendingView } from './PendingView';
import { SuccessView } from './SuccessView';
import { UnverifiedView } from './UnverifiedView';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { origin, resumeMode } = route.params;
  const { isPremium } = useEntitlement();
  const isUnverified = useStore(useStores().purchase, (state) => state.unverifiedPurchase !== null);
  // Local state, because the stores never report that a pending purchase was declined.
  const [isPending, setIsPending] = useState(false);

  function closePaywall(): void {
    if (origin === 'quota' || origin === 'history') navigation.popToTop();
    else navigation.pop();
  }
  useBackInterceptor(true, closePaywall);

  function resumeTask(): void {
    if (resumeMode) navigation.replace('Scale', { mode: resumeMode });
    else navigation.pop();
  }

  if (isPremium) {
    return <SuccessView origin={origin} onContinue={resumeTask} onClose={closePaywall} />;
  }
  if (isUnverified) return <UnverifiedView onClose={closePaywall} />;
  if (isPending) return <PendingView onClose={closePaywall} />;
  return <OfferView origin={origin} onPending={() => setIsPending(true)} onClose={closePaywall} />;
}
