import type { Rect } from '../../types/geometry';
import type { LocalPhoto, PhotoDirectory } from '../../types/photo';
import type { AppServices } from '../../types/services';
import { renderPhoto } from './renderPhoto';

const THUMBNAIL_OPTIONS = { maxSidePx: 320, quality: 0.8 };

export type PhotoFileNames = { imageFileName: string; thumbnailFileName: string };

export type PhotoLibrary = {
  /** Copies a JPEG and adds its thumbnail. On failure it leaves no file behind. */
  addPhoto(photo: LocalPhoto, thumbnailCrop?: Rect): Promise<PhotoFileNames>;
  /** Never rejects: `deleteOrphans` removes at launch whatever this leaves behind. */
  deletePhotos(photos: PhotoFileNames[]): Promise<void>;
  /** Deletes every file that is not in `referencedPhotos`. */
  deleteOrphans(referencedPhotos: PhotoFileNames[]): Promise<void>;
};

function listFileNames(photos: PhotoFileNames[]): string[] {
  return photos.flatMap((photo) => [photo.imageFileName, photo.thumbnailFileName]);
}

/** The permanent photos of one directory. Each is an image file and a thumbnail file. */
export function createPhotoLibrary(
  { photoFiles, imageEditor, generateUuid }: AppServices,
  directory: PhotoDirectory,
): PhotoLibrary {
  async function deletePhotos(photos: PhotoFileNames[]): Promise<void> {
    await Promise.allSettled(
      listFileNames(photos).map((fileName) => photoFiles.deleteFile(directory, fileName)),
    );
  }

  return {
    deletePhotos,
    async addPhoto(photo, crop) {
      const id = generateUuid();
      const fileNames = { imageFileName: `${id}.jpg`, thumbnailFileName: `${id}-thumbnail.jpg` };
      const thumbnail = await renderPhoto(imageEditor, photo, { ...THUMBNAIL_OPTIONS, crop });
      try {
        await photoFiles.copyFile(photo.uri, directory, fileNames.imageFileName);
        await photoFiles.copyFile(thumbnail.uri, directory, fileNames.thumbnailFileName);
        return fileNames;
      } catch (error) {
        await deletePhotos([fileNames]);
        throw error;
      } finally {
        await photoFiles.deleteTemporaryFile(thumbnail.uri);
      }
    },
    async deleteOrphans(referencedPhotos) {
      const referencedFileNames = new Set(listFileNames(referencedPhotos));
      const fileNames = await photoFiles.listFileNames(directory);
      await Promise.all(
        fileNames
          .filter((fileName) => !referencedFileNames.has(fileName))
          .map((fileName) => photoFiles.deleteFile(directory, fileName)),
      );
    },
  };
}
