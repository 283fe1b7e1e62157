import { v4 as generateUuid } from 'uuid';
import { encodeRecord } from '../../src/helpers/storage/recordCodec';
import type { ChecklistEntry, EntryPhoto } from '../../src/types/checklist';
import { TEST_DATE } from './builders';

/** A square photo with new file names. */
export function buildEntryPhoto(): EntryPhoto {
  const id = generateUuid();
  return {
    imageFileName: `${id}.jpg`,
    thumbnailFileName: `${id}-thumbnail.jpg`,
    width: 1200,
    height: 1200,
  };
}

/** A found mud tubes entry without photos, with a new `id`. */
export function buildChecklistEntry(overrides: Partial<ChecklistEntry> = {}): ChecklistEntry {
  return {
    id: generateUuid(),
    sign: 'mud_tubes',
    status: 'found',
    location: 'North wall',
    note: 'Three tubes, running up to the siding.',
    photos: [],
    updatedAt: TEST_DATE.toISOString(),
    ...overrides,
  };
}

/** The storage keys and values of `entries`. */
export function buildEntryStorageItems(entries: ChecklistEntry[]): Record<string, string> {
  return Object.fromEntries(entries.map((entry) => [`entry:${entry.id}`, encodeRecord(entry)]));
}

/** The image and thumbnail file names of `entries`, in the `checklist` directory. */
export function listEntryFileNames(entries: ChecklistEntry[]): string[] {
  return entries
    .flatMap((entry) => entry.photos)
    .flatMap((photo) => [photo.imageFileName, photo.thumbnailFileName]);
}
