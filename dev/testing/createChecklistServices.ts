import type { ChecklistEntry } from '../../src/types/checklist';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { buildEntryStorageItems, listEntryFileNames } from './checklistBuilders';
import { createFakeServices, type FakeServices } from './createFakeServices';

/** A phone that holds `entries` and their photo files. */
export function createChecklistServices(entries: ChecklistEntry[] = []): FakeServices {
  const storage = new InMemoryKeyValueStore(buildEntryStorageItems(entries));
  const services = createFakeServices({ storage });
  services.photoFiles.fileNames.checklist = new Set(listEntryFileNames(entries));
  return services;
}
