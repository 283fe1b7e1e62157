import type { AppServices } from '../../types/services';
import type { LocationStore } from './locationStore';

export type ReminderStore = {
  load(): Promise<void>;
  reconcile(): Promise<void>;
  clear(): Promise<void>;
};

// TODO: schedule the reminder.
export function createReminderStore(
  _services: AppServices,
  _location: LocationStore,
): ReminderStore {
  return { load: async () => {}, reconcile: async () => {}, clear: async () => {} };
}
