import { useEffect } from 'react';
import type { EntryDraft } from '../../types/checklist';
import { useServices, useStores } from '../app/appContext';

/** Stores `draft` when the app leaves the foreground, where the system may end it. */
export function useDraftAutosave(draft: EntryDraft, isEnabled: boolean): void {
  const { lifecycle } = useServices();
  const { checklist } = useStores();
  useEffect(() => {
    if (!isEnabled) return;
    return lifecycle.subscribeToForeground((isForeground) => {
      // After a failed write the form still holds the draft, and Save reports the failure.
      if (!isForeground) checklist.saveDraft(draft).catch(() => undefined);
    });
  }, [checklist, draft, isEnabled, lifecycle]);
}
