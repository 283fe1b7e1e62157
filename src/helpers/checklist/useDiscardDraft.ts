import { useStores } from '../app/appContext';

/** The returned function never rejects: a draft that cannot be removed stays on the checklist. */
export function useDiscardDraft(): (entryId: string) => Promise<void> {
  const { checklist, toast } = useStores();
  return (entryId) =>
    checklist
      .discardDraft(entryId)
      .catch(() => toast.show('Couldn’t discard the draft. Try again.'));
}
