import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_ENTRY_PHOTO_COUNT } from '../../types/checklist';
import type { PhotoPickResult } from '../../types/photo';
import { useServices, useStores } from '../app/appContext';
import type { EntryDraftControls } from './useEntryDraft';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoFailure =
  Extract<PhotoPickResult, { status: 'failed' }>['reason'] | 'import_failed' | 'write_failed';

export type DraftPhotoControls = {
  /** The source of the pick in progress. */
  pendingSource: PhotoSource | null;
  failure: PhotoFailure | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
};

export function useDraftPhotos({
  draft,
  hasUnsavedChanges,
  appendPhotos,
}: EntryDraftControls): DraftPhotoControls {
  const { cameraPermission, photoFiles, photoPicker } = useServices();
  const { checklist } = useStores();
  const navigation = useNavigation();
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    if (source === 'gallery') {
      return photoPicker.pickFromGallery(MAX_ENTRY_PHOTO_COUNT - draft.photos.length);
    }
    const isGranted = await cameraPermission.request();
    return isGranted ? photoPicker.takePhoto() : { status: 'failed', reason: 'permission_denied' };
  }

  async function pickAndImportPhotos(source: PhotoSource): Promise<PhotoFailure | null> {
    // Android can destroy the activity while a picker is open.
    if (hasUnsavedChanges) await checklist.saveDraft(draft);
    const result = await pickPhotos(source);
    if (result.status === 'cancelled') return null;
    if (result.status === 'failed') return result.reason;
    try {
      // The user can discard the draft while iOS downloads the selection from iCloud.
      if (!navigation.isFocused()) return null;
      const photos = await checklist.addDraftPhotos(draft, result.photos);
      appendPhotos(photos);
      return photos.length < result.photos.length ? 'import_failed' : null;
    } finally {
      await Promise.all(result.photos.map(({ uri }) => photoFiles.deleteTemporaryFile(uri)));
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    setFailure(null);
    setPendingSource(source);
    setFailure(await pickAndImportPhotos(source).catch(() => 'write_failed' as const));
    setPendingSource(null);
  }

  return { pendingSource, failure, addPhotos };
}
