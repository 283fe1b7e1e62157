import type { Size } from '../../src/types/geometry';
import type { PhotoPicker, PhotoPickResult } from '../../src/types/photo';
import type { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

export type PickOutcome =
  'picked' | 'cancelled' | Extract<PhotoPickResult, { status: 'failed' }>['reason'];

export class FakePhotoPicker implements PhotoPicker {
  /** The outcome of every pick until it is set again. */
  nextOutcome: PickOutcome = 'picked';
  /** How many photos the user selects in the gallery, up to its `maxCount`. */
  selectionCount = 1;
  photoSize: Size = { width: 4032, height: 3024 };
  readonly requests: { source: 'gallery' | 'camera'; maxCount: number }[] = [];

  constructor(private readonly photoFiles: InMemoryPhotoFiles) {}

  async pickFromGallery(maxCount: number): Promise<PhotoPickResult> {
    this.requests.push({ source: 'gallery', maxCount });
    return this.buildResult(Math.min(this.selectionCount, maxCount));
  }

  async takePhoto(): Promise<PhotoPickResult> {
    this.requests.push({ source: 'camera', maxCount: 1 });
    return this.buildResult(1);
  }

  private buildResult(photoCount: number): PhotoPickResult {
    if (this.nextOutcome === 'cancelled') return { status: 'cancelled' };
    if (this.nextOutcome !== 'picked') return { status: 'failed', reason: this.nextOutcome };
    const firstPhoto = this.photoFiles.createTemporaryPhoto(this.photoSize);
    const otherPhotos = Array.from({ length: photoCount - 1 }, () =>
      this.photoFiles.createTemporaryPhoto(this.photoSize),
    );
    return { status: 'picked', photos: [firstPhoto, ...otherPhotos] };
  }
}
