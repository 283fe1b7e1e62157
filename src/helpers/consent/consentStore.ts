import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../types/services';
import { createStoredValue } from '../storage/storedValue';

const consentSchema = z.object({ grantedAt: z.iso.datetime() });

export type ConsentStore = StoreApi<{ hasConsent: boolean }> & {
  load(): Promise<void>;
  grant(): Promise<void>;
  clear(): Promise<void>;
};

/** The user's permission to send photos to the two model providers. */
export function createConsentStore({ storage, clock }: AppServices): ConsentStore {
  const storedConsent = createStoredValue(storage, 'consent', consentSchema);
  const store = createStore(() => ({ hasConsent: false }));
  return {
    ...store,
    async load() {
      store.setState({ hasConsent: (await storedConsent.read()) !== null });
    },
    async grant() {
      await storedConsent.write({ grantedAt: clock.now().toISOString() });
      store.setState({ hasConsent: true });
    },
    async clear() {
      await storedConsent.remove();
      store.setState({ hasConsent: false });
    },
  };
}
