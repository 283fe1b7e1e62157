import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that discards the user's data. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      illustration={<IconTile icon={Trash} tone="danger" size={48} isRound />}
      actions={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
