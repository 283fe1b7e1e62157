import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppServices } from '../../types/services';
import { loadAppStores, synchronizeStores, type AppStores } from './appStores';

/** Loads the stores and keeps them synchronized. Returns null until they are loaded. */
export function useAppStores(services: AppServices): AppStores | null {
  const [stores, setStores] = useState<AppStores | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    loadAppStores(services).then(setStores, showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (!stores) return;
    // Home does not wait for these: the history can hold thousands of records.
    void Promise.allSettled([
      stores.history.load(),
      services.photoFiles.clearTemporaryFiles(),
      synchronizeStores(stores),
    ]);
    const unsubscribeFromPurchases = services.billing.subscribeToPurchases(
      () => void stores.purchase.resubmit(),
    );
    const unsubscribeFromForeground = services.lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground) void synchronizeStores(stores);
    });
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromForeground();
    };
  }, [services, stores]);

  return stores;
}
