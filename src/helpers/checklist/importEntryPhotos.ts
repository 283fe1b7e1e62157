import type { EntryPhoto } from '../../types/checklist';
import type { LocalPhoto } from '../../types/photo';
import type { AppServices } from '../../types/services';
import type { PhotoLibrary } from '../photos/photoLibrary';
import { renderPhoto } from '../photos/renderPhoto';

/** Sharp enough to show a pellet, and small enough to email several. */
const ENTRY_PHOTO_OPTIONS = { maxSidePx: 1600, quality: 0.8 };

/** Re-encodes `sources` into `photoLibrary`. A photo that fails is left out of the result. */
export async function importEntryPhotos(
  { imageEditor, photoFiles }: AppServices,
  photoLibrary: PhotoLibrary,
  sources: LocalPhoto[],
): Promise<EntryPhoto[]> {
  async function importPhoto(source: LocalPhoto): Promise<EntryPhoto> {
    const jpeg = await renderPhoto(imageEditor, source, ENTRY_PHOTO_OPTIONS);
    try {
      return { ...(await photoLibrary.addPhoto(jpeg)), width: jpeg.width, height: jpeg.height };
    } finally {
      await photoFiles.deleteTemporaryFile(jpeg.uri);
    }
  }

  const photos: EntryPhoto[] = [];
  // One at a time: a decoded camera photo takes 50 MB or more.
  for (const source of sources) {
    const photo = await importPhoto(source).catch(() => null);
    if (photo) photos.push(photo);
  }
  return photos;
}
