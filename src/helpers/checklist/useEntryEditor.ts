import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Sign } from '../../types/checklist';
import { useStores } from '../app/appContext';
import { useDiscardDraft } from './useDiscardDraft';
import { useDraftAutosave } from './useDraftAutosave';
import { useDraftPhotos, type DraftPhotoControls } from './useDraftPhotos';
import { useEntryDraft, type EntryDraftControls } from './useEntryDraft';

type SaveStatus = 'idle' | 'saving' | 'failed' | 'saved';

type EntryEditor = EntryDraftControls & {
  photoControls: DraftPhotoControls;
  isAddingPhotos: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Leaves the screen when the write succeeds. */
  saveEntry: () => void;
  /** The user went back with unsaved changes, and has yet to confirm or cancel. */
  isLeavePending: boolean;
  discardAndLeave: () => void;
  cancelLeave: () => void;
};

export function useEntryEditor(sign: Sign, entryId: string | undefined): EntryEditor {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { checklist } = useStores();
  const discardDraft = useDiscardDraft();
  const draftControls = useEntryDraft(sign, entryId);
  const photoControls = useDraftPhotos(draftControls);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  const { draft, hasUnsavedChanges } = draftControls;
  const isAddingPhotos = photoControls.pendingSource !== null;
  const isSaving = saveStatus === 'saving' || saveStatus === 'saved';

  // During an import `draft` lacks the new photos, so storing it would delete them.
  useDraftAutosave(draft, hasUnsavedChanges && !isSaving && !isAddingPhotos);

  usePreventRemove((hasUnsavedChanges || isAddingPhotos) && saveStatus !== 'saved', ({ data }) => {
    Keyboard.dismiss();
    if (!isSaving) setLeaveAction(data.action);
  });

  // An effect, so that usePreventRemove is already off.
  useEffect(() => {
    if (saveStatus === 'saved' && isFocused) navigation.goBack();
  }, [isFocused, navigation, saveStatus]);

  return {
    ...draftControls,
    photoControls,
    isAddingPhotos,
    isSaving,
    hasSaveFailed: saveStatus === 'failed',
    saveEntry() {
      setSaveStatus('saving');
      checklist.saveEntry(draft).then(
        () => setSaveStatus('saved'),
        () => setSaveStatus('failed'),
      );
    },
    isLeavePending: leaveAction !== null,
    discardAndLeave() {
      if (!leaveAction) return;
      setLeaveAction(null);
      void discardDraft(draft.id);
      navigation.dispatch(leaveAction);
    },
    cancelLeave: () => setLeaveAction(null),
  };
}
