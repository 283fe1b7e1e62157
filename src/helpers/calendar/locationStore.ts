import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../types/services';
import { savedLocationSchema, type SavedLocation } from '../../types/zone';
import { createStoredValue } from '../storage/storedValue';

type LocationState = { location: SavedLocation | null };

export type LocationStore = StoreApi<LocationState> & {
  load(): Promise<void>;
  save(location: SavedLocation): Promise<void>;
  clear(): Promise<void>;
};

export function createLocationStore({ storage }: AppServices): LocationStore {
  const storedLocation = createStoredValue(storage, 'location', savedLocationSchema);
  const store = createStore<LocationState>(() => ({ location: null }));
  return {
    ...store,
    async load() {
      store.setState({ location: await storedLocation.read() });
    },
    async save(location) {
      await storedLocation.write(location);
      store.setState({ location });
    },
    async clear() {
      await storedLocation.remove();
      store.setState({ location: null });
    },
  };
}
