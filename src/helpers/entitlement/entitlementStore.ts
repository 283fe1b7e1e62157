import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_ENTITLEMENT, entitlementSchema, type Entitlement } from '../../types/entitlement';
import type { AppServices } from '../../types/services';
import { createStoredValue } from '../storage/storedValue';

export type EntitlementStore = StoreApi<Entitlement> & {
  load(): Promise<void>;
  /** Fetches the server's entitlement. On failure the cached one stays in force. */
  refresh(): Promise<void>;
  /** Applies values that the server returned from another route. */
  update(changes: Partial<Entitlement>): void;
};

/** Cached Premium ends at `expiresAt`, whether or not the server can be reached. */
function applyExpiry(entitlement: Entitlement, now: Date): Entitlement {
  const hasExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  return { ...entitlement, isPremium: entitlement.isPremium && !hasExpired };
}

/** A cache of the entitlement. The server holds the authoritative one. */
export function createEntitlementStore(
  { api, storage, clock }: AppServices,
  installId: string,
): EntitlementStore {
  const storedEntitlement = createStoredValue(storage, 'entitlement', entitlementSchema);
  const store = createStore(() => DEFAULT_ENTITLEMENT);
  let revision = 0;

  function update(changes: Partial<Entitlement>): void {
    revision += 1;
    store.setState(applyExpiry({ ...store.getState(), ...changes }, clock.now()));
    // A failed write only leaves the cache stale until the next refresh.
    storedEntitlement.write(store.getState()).catch(() => undefined);
  }

  return {
    ...store,
    update,
    async load() {
      const cachedEntitlement = await storedEntitlement.read();
      if (cachedEntitlement) store.setState(applyExpiry(cachedEntitlement, clock.now()));
    },
    async refresh() {
      store.setState(applyExpiry(store.getState(), clock.now()));
      revision += 1;
      const requestRevision = revision;
      const result = await api.getEntitlement(installId);
      // A scan, a purchase or a later refresh has newer values than this response.
      if (result.ok && revision === requestRevision) update(result.value);
    },
  };
}
