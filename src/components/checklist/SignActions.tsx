import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useServices, useStores } from '../../helpers/app/appContext';
import { createEntryDraft } from '../../helpers/checklist/entryDraft';
import type { Sign, SignStatus } from '../../types/checklist';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

type Props = { sign: Sign; status: SignStatus };

export function SignActions({ sign, status }: Props): ReactElement {
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const { checklist } = useStores();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function markNotFound(): Promise<void> {
    setSaveStatus('saving');
    try {
      await checklist.saveEntry({ ...createEntryDraft(generateUuid(), sign), status: 'not_found' });
      setSaveStatus('idle');
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      setSaveStatus('failed');
    }
  }

  return (
    <>
      {status === 'unchecked' && saveStatus === 'failed' && (
        <Notice tone="danger" message="Couldn’t save. Free up some space and try again." />
      )}
      {status === 'unchecked' && (
        <Button
          label="Mark as not found"
          variant="secondary"
          icon={Check}
          isBusy={saveStatus === 'saving'}
          onPress={() => void markNotFound()}
        />
      )}
      <Button
        label="Add an entry"
        icon={Plus}
        onPress={() => navigation.navigate('EntryEditor', { sign })}
      />
    </>
  );
}
