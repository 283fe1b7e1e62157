import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { SwitchRow } from '../common/SwitchRow';

export function ConsentRow(): ReactElement {
  const { consent, toast } = useStores();
  const { hasConsent } = useStore(consent);

  function changeConsent(isGranted: boolean): void {
    const change = isGranted ? consent.grant() : consent.clear();
    change.catch(() => toast.show('Couldn’t save that choice. Is your phone’s storage full?'));
  }

  return (
    <SwitchRow
      icon={Send}
      title="Allow photo analysis"
      description={
        hasConsent
          ? 'Photos you check go to Anthropic and OpenAI'
          : 'We’ll ask before a photo goes to Anthropic and OpenAI'
      }
      isOn={hasConsent}
      onChange={changeConsent}
    />
  );
}
