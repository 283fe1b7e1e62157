import { useStore } from 'zustand';
import { FREE_SCAN_LIMIT, type Entitlement } from '../../types/entitlement';
import { useStores } from '../app/appContext';

type EntitlementStatus = Entitlement & { freeScansLeft: number; canScan: boolean };

export function useEntitlement(): EntitlementStatus {
  const entitlement = useStore(useStores().entitlement);
  const freeScansLeft = Math.max(0, FREE_SCAN_LIMIT - entitlement.freeUsed);
  return { ...entitlement, freeScansLeft, canScan: entitlement.isPremium || freeScansLeft > 0 };
}
