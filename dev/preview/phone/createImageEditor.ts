import { projectRect } from '../../../src/helpers/geometry/rectMath';
import type { ImageEditor } from '../../../src/types/photo';
import { assertCropInBounds } from '../../fakes/assertCropInBounds';
import { createCanvasContext, loadBitmap } from './canvas';
import type { IndexedDbPhotoFiles } from './IndexedDbPhotoFiles';

export function createImageEditor(photoFiles: IndexedDbPhotoFiles): ImageEditor {
  return {
    async renderJpeg(source, { crop, outputSize, quality }) {
      const bitmap = await loadBitmap(source.uri);
      assertCropInBounds(crop, bitmap);
      const { width, height } = outputSize;
      const context = createCanvasContext(outputSize);
      // As on the phone, transparent pixels turn white.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
      bitmap.close();
      const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });

      const sourceRegion = photoFiles.temporaryFiles.get(source.uri);
      const region = sourceRegion
        ? { sample: sourceRegion.sample, rect: projectRect(crop, source, sourceRegion.rect) }
        : null;
      const uri = photoFiles.createTemporaryFile(blob, region);
      return { uri, width, height, byteCount: blob.size };
    },
  };
}
