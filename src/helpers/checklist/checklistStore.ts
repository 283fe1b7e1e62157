import { createStore, type StoreApi } from 'zustand';
import { checklistEntrySchema, type ChecklistEntry } from '../../types/checklist';
import type { AppServices } from '../../types/services';
import { createPhotoLibrary } from '../photos/photoLibrary';
import { createStoredCollection } from '../storage/storedCollection';

type ChecklistState = { entries: ChecklistEntry[]; unreadableCount: number };

export type ChecklistStore = StoreApi<ChecklistState> & {
  load(): Promise<void>;
  clear(): Promise<void>;
};

export function createChecklistStore(services: AppServices): ChecklistStore {
  const storedEntries = createStoredCollection(services.storage, 'entry', checklistEntrySchema);
  const photoLibrary = createPhotoLibrary(services, 'checklist');
  const store = createStore<ChecklistState>(() => ({ entries: [], unreadableCount: 0 }));
  return {
    ...store,
    async load() {
      const { records, unreadableCount } = await storedEntries.readAll();
      store.setState({ entries: records, unreadableCount });
    },
    async clear() {
      await storedEntries.removeAll();
      store.setState({ entries: [], unreadableCount: 0 });
      await photoLibrary.deleteOrphans([]);
    },
  };
}
