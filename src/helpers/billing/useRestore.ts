import { useState } from 'react';
import { useStores } from '../app/appContext';
import type { RestoreResult } from './purchaseStore';

export type Restore = {
  /** Outlasts `isResultVisible`, so that the sheet keeps its text while it fades out. */
  result: RestoreResult | null;
  isResultVisible: boolean;
  start: () => void;
  dismissResult: () => void;
};

export function useRestore(): Restore {
  const { purchase } = useStores();
  const [result, setResult] = useState<RestoreResult | null>(null);
  const [isResultVisible, setIsResultVisible] = useState(false);

  async function restorePurchases(): Promise<void> {
    if (purchase.getState().activity !== null) return;
    setResult(await purchase.restorePurchases());
    setIsResultVisible(true);
  }

  return {
    result,
    isResultVisible,
    start: () => void restorePurchases(),
    dismissResult: () => setIsResultVisible(false),
  };
}
