import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Scan } from '../../types/scan';
import { useStores } from '../app/appContext';
import { getThumbnailCrop } from './subjectBounds';
import type { TemporaryFile } from './useTemporaryFile';

export type SaveStatus = 'unsaved' | 'awaiting_premium' | 'saving' | 'saved' | 'failed';

type SaveControl = { status: SaveStatus; requestSave: () => void };

/** For a free user, `requestSave` opens the paywall and the scan is saved once Premium starts. */
export function useSaveScan(scan: Scan, photoFile: TemporaryFile): SaveControl {
  const navigation = useNavigation();
  const { entitlement, history, toast } = useStores();
  const [status, setStatus] = useState<SaveStatus>('unsaved');

  async function saveScan(): Promise<void> {
    setStatus('saving');
    try {
      await history.saveScan(scan, photoFile.uri, getThumbnailCrop(scan));
      setStatus('saved');
    } catch {
      setStatus('failed');
      if (!navigation.isFocused()) toast.show('Your result couldn’t be saved to history.');
    }
  }

  const startSave = (): void => photoFile.retainUntil(saveScan());
  const onPremiumStart = useEffectEvent(startSave);

  useEffect(() => {
    if (status !== 'awaiting_premium') return;
    return entitlement.subscribe((current, previous) => {
      if (current.isPremium && !previous.isPremium) onPremiumStart();
    });
  }, [entitlement, status]);

  function requestSave(): void {
    if (entitlement.getState().isPremium) {
      startSave();
      return;
    }
    setStatus('awaiting_premium');
    navigation.navigate('Paywall', { origin: 'save' });
  }

  return { status, requestSave };
}
