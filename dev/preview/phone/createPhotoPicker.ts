import type { StoreApi } from 'zustand';
import type { PhotoPicker, PhotoPickResult } from '../../../src/types/photo';
import type { Sample } from '../previewControls';
import { fetchBlob } from './canvas';
import type { IndexedDbPhotoFiles } from './IndexedDbPhotoFiles';
import type { SettingsStore } from './settingsStore';

/** Both pickers return the selected sample, whole. */
export function createPhotoPicker(
  photoFiles: IndexedDbPhotoFiles,
  sampleStore: StoreApi<Sample>,
  settingsStore: SettingsStore,
): PhotoPicker {
  async function pickSample(): Promise<PhotoPickResult> {
    const { pickOutcome } = settingsStore.getState();
    if (pickOutcome === 'cancelled') return { status: 'cancelled' };
    if (pickOutcome !== 'picked') return { status: 'failed', reason: pickOutcome };

    const sample = sampleStore.getState();
    try {
      const blob = await fetchBlob(sample.url);
      const { width, height } = await createImageBitmap(blob);
      const rect = { x: 0, y: 0, width, height };
      const uri = photoFiles.createTemporaryFile(blob, { sample, rect });
      return { status: 'picked', photos: [{ uri, width, height }] };
    } catch {
      return { status: 'failed', reason: 'unreadable' };
    }
  }

  return { pickFromGallery: pickSample, takePhoto: pickSample };
}
