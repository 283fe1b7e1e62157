import type { ReactElement } from 'react';
import { ConfirmSheet } from '../common/ConfirmSheet';

type Props = {
  isVisible: boolean;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function DiscardSheet(props: Props): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="Unsaved text and photos will be lost."
      confirmLabel="Discard changes"
      {...props}
    />
  );
}
