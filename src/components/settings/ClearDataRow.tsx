import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useServices, useStores } from '../../helpers/app/appContext';
import { clearAllData } from '../../helpers/app/appStores';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';

export function ClearDataRow(): ReactElement {
  const services = useServices();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    clearAllData(stores, services).then(
      () => stores.toast.show('Your data was cleared.'),
      () => stores.toast.show('Some data couldn’t be cleared. Try again.'),
    );
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Clear all data"
        description="Saved scans, checklist and ZIP"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear all data?"
        message={
          'This deletes the scans, checklist entries and photos saved in Swarmlens, and your ZIP code, reminder and photo consent. It can’t be undone.\n\nYour gallery isn’t touched. Your count of free checks and Premium stay as they are.'
        }
        confirmLabel="Delete everything"
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
