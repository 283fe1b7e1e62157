import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../../types/photo';
import { readLocalPhoto } from './readLocalPhoto';

const UNREADABLE: PhotoPickResult = { status: 'failed', reason: 'unreadable' };

/** The library has already copied each asset, a content:// one too, to a temporary file. */
async function readPickResult(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): Promise<PhotoPickResult> {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'failed', reason: 'permission_denied' };
  if (errorCode === 'camera_unavailable') return { status: 'failed', reason: errorCode };

  // The document picker of older Android versions ignores selectionLimit.
  const uris = assets.flatMap(({ uri }) => uri ?? []).slice(0, maxCount);
  try {
    // A failed copy or iCloud download still yields a URI, so each file is read here.
    const [firstPhoto, ...otherPhotos] = await Promise.all(uris.map(readLocalPhoto));
    return firstPhoto ? { status: 'picked', photos: [firstPhoto, ...otherPhotos] } : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickFromGallery(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Converts HEIC to JPEG at full resolution on both platforms.
      assetRepresentationMode: 'compatible',
    });
    return readPickResult(response, maxCount);
  },

  async takePhoto() {
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return readPickResult(response, 1);
  },
};
