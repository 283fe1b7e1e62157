import { createStore, type StoreApi } from 'zustand';
import {
  checklistEntrySchema,
  entryDraftSchema,
  type ChecklistEntry,
  type EntryDraft,
  type EntryPhoto,
} from '../../types/checklist';
import type { LocalPhoto } from '../../types/photo';
import type { AppServices } from '../../types/services';
import { createPhotoLibrary } from '../photos/photoLibrary';
import { createSerialQueue } from '../storage/serialQueue';
import { createStoredCollection } from '../storage/storedCollection';
import { importEntryPhotos } from './importEntryPhotos';

type ChecklistState = {
  /** Newest first. */
  entries: ChecklistEntry[];
  /** Unsaved edits, kept in case the system ends the app. */
  drafts: EntryDraft[];
  unreadableCount: number;
};

export type ChecklistStore = StoreApi<ChecklistState> & {
  /** Resolves before the orphan cleanup has run. */
  load(): Promise<void>;
  /** Replaces the entry and removes the draft with the same ID. */
  saveEntry(draft: EntryDraft): Promise<void>;
  /** Also discards the entry's draft. */
  deleteEntry(entryId: string): Promise<void>;
  saveDraft(draft: EntryDraft): Promise<void>;
  /** Stores `draft` with copies of `sources` appended, and returns the copies that succeeded. */
  addDraftPhotos(draft: EntryDraft, sources: LocalPhoto[]): Promise<EntryPhoto[]>;
  discardDraft(entryId: string): Promise<void>;
  clear(): Promise<void>;
};

const EMPTY_STATE: ChecklistState = { entries: [], drafts: [], unreadableCount: 0 };

function excludeId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function listPhotos({ entries, drafts }: ChecklistState): EntryPhoto[] {
  return [...entries, ...drafts].flatMap((record) => record.photos);
}

/** A photo's files exist for as long as an entry or a draft references them. */
export function createChecklistStore(services: AppServices): ChecklistStore {
  const storedEntries = createStoredCollection(services.storage, 'entry', checklistEntrySchema);
  const storedDrafts = createStoredCollection(services.storage, 'draft', entryDraftSchema);
  const photoLibrary = createPhotoLibrary(services, 'checklist');
  const store = createStore<ChecklistState>(() => EMPTY_STATE);
  // Serial, so that the orphan cleanup cannot delete a photo that is being added.
  const enqueue = createSerialQueue();

  async function load(): Promise<void> {
    const [entries, drafts] = await Promise.all([storedEntries.readAll(), storedDrafts.readAll()]);
    store.setState({
      entries: entries.records.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
      drafts: drafts.records,
      unreadableCount: entries.unreadableCount + drafts.unreadableCount,
    });
    // A failed cleanup is repeated at the next launch.
    enqueue(deleteOrphans).catch(() => undefined);
  }

  async function deleteOrphans(): Promise<void> {
    const state = store.getState();
    // An unreadable record may reference any file.
    if (state.unreadableCount === 0) await photoLibrary.deleteOrphans(listPhotos(state));
  }

  /** Also deletes the photos that `changes` leaves without a reference. */
  async function applyChanges(changes: Partial<ChecklistState>): Promise<void> {
    const previousPhotos = listPhotos(store.getState());
    store.setState(changes);
    const fileNames = new Set(listPhotos(store.getState()).map((photo) => photo.imageFileName));
    await photoLibrary.deletePhotos(
      previousPhotos.filter((photo) => !fileNames.has(photo.imageFileName)),
    );
  }

  async function saveEntry(draft: EntryDraft): Promise<void> {
    const entry = checklistEntrySchema.parse({
      ...draft,
      location: draft.location.trim(),
      note: draft.note.trim(),
      updatedAt: services.clock.now().toISOString(),
    });
    await storedEntries.write(entry);
    await applyChanges({ entries: [entry, ...excludeId(store.getState().entries, entry.id)] });
    await discardDraft(entry.id);
  }

  async function deleteEntry(entryId: string): Promise<void> {
    await discardDraft(entryId);
    await storedEntries.remove(entryId);
    await applyChanges({ entries: excludeId(store.getState().entries, entryId) });
  }

  async function saveDraft(draft: EntryDraft): Promise<void> {
    await storedDrafts.write(draft);
    await applyChanges({ drafts: [draft, ...excludeId(store.getState().drafts, draft.id)] });
  }

  async function addDraftPhotos(draft: EntryDraft, sources: LocalPhoto[]): Promise<EntryPhoto[]> {
    const photos = await importEntryPhotos(services, photoLibrary, sources);
    if (photos.length === 0) return photos;
    try {
      await saveDraft({ ...draft, photos: [...draft.photos, ...photos] });
      return photos;
    } catch (error) {
      await photoLibrary.deletePhotos(photos);
      throw error;
    }
  }

  async function discardDraft(entryId: string): Promise<void> {
    const { drafts } = store.getState();
    if (!drafts.some((draft) => draft.id === entryId)) return;
    await storedDrafts.remove(entryId);
    await applyChanges({ drafts: excludeId(drafts, entryId) });
  }

  async function clear(): Promise<void> {
    await storedDrafts.removeAll();
    await storedEntries.removeAll();
    store.setState(EMPTY_STATE);
    await deleteOrphans();
  }

  return {
    ...store,
    load: () => enqueue(load),
    saveEntry: (draft) => enqueue(() => saveEntry(draft)),
    deleteEntry: (entryId) => enqueue(() => deleteEntry(entryId)),
    saveDraft: (draft) => enqueue(() => saveDraft(draft)),
    addDraftPhotos: (draft, sources) => enqueue(() => addDraftPhotos(draft, sources)),
    discardDraft: (entryId) => enqueue(() => discardDraft(entryId)),
    clear: () => enqueue(clear),
  };
}
