import { useState } from 'react';
import { useStore } from 'zustand';
import type { EntryDraft, EntryPhoto, Sign } from '../../types/checklist';
import { useServices, useStores } from '../app/appContext';
import { createEntryDraft, hasSameContent } from './entryDraft';

export type EntryDraftControls = {
  draft: EntryDraft;
  isNewEntry: boolean;
  hasUnsavedChanges: boolean;
  updateDraft: (changes: Partial<EntryDraft>) => void;
  appendPhotos: (photos: EntryPhoto[]) => void;
};

/** Starts from the stored draft of `entryId`, else from its entry, else from an empty form. */
export function useEntryDraft(sign: Sign, entryId: string | undefined): EntryDraftControls {
  const { generateUuid } = useServices();
  const { checklist } = useStores();
  const [{ initialDraft, isNewEntry }] = useState(() => {
    const { entries, drafts } = checklist.getState();
    const entry = entries.find(({ id }) => id === entryId);
    const storedDraft = drafts.find(({ id }) => id === entryId);
    return {
      initialDraft: storedDraft ?? entry ?? createEntryDraft(generateUuid(), sign),
      isNewEntry: !entry,
    };
  });
  const [draft, setDraft] = useState<EntryDraft>(initialDraft);
  const isStored = useStore(checklist, ({ drafts }) => drafts.some(({ id }) => id === draft.id));

  return {
    draft,
    isNewEntry,
    hasUnsavedChanges: isStored || !hasSameContent(draft, initialDraft),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    appendPhotos: (photos) =>
      setDraft((current) => ({ ...current, photos: [...current.photos, ...photos] })),
  };
}
