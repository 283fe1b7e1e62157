import type { ReactElement } from 'react';
import { useStores } from '../../helpers/app/appContext';
import type { ChecklistEntry } from '../../types/checklist';
import { ConfirmSheet } from '../common/ConfirmSheet';

type Props = {
  /** The sheet is closed while this is null. */
  entry: ChecklistEntry | null;
  onClose: () => void;
};

export function DeleteEntrySheet({ entry, onClose }: Props): ReactElement {
  const { checklist, toast } = useStores();

  function deleteEntry(): void {
    if (!entry) return;
    onClose();
    checklist
      .deleteEntry(entry.id)
      .catch(() => toast.show('Couldn’t delete the entry. Try again.'));
  }

  return (
    <ConfirmSheet
      isVisible={entry !== null}
      title="Delete this entry?"
      message="Its note and photos are deleted from Swarmlens too. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={deleteEntry}
      onCancel={onClose}
    />
  );
}
