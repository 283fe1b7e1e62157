import type { CameraCapabilities, CameraHandle } from '../../src/types/camera';
import type { Point, Size } from '../../src/types/geometry';
import type { LocalPhoto } from '../../src/types/photo';
import type { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

type CameraSession = { isActive: boolean; zoom: number; isTorchOn: boolean };

/** The device behind `FakeCameraView` in Jest. */
export class FakeCamera implements CameraHandle {
  /** When false, the view calls `onError` instead of `onReady`. */
  isAvailable = true;
  shouldFailCapture = false;
  capabilities: CameraCapabilities = { minZoom: 1, maxZoom: 8, hasTorch: true };
  photoSize: Size = { width: 3024, height: 4032 };
  /** The props of the mounted view, or null without one. */
  session: CameraSession | null = null;
  readonly capturedPhotos: LocalPhoto[] = [];
  readonly focusPoints: Point[] = [];

  constructor(private readonly photoFiles: InMemoryPhotoFiles) {}

  setSession(session: CameraSession | null): void {
    this.session = session;
  }

  async capturePhoto(): Promise<LocalPhoto> {
    if (this.shouldFailCapture) throw new Error('FakeCamera.shouldFailCapture is true');
    const photo = this.photoFiles.createTemporaryPhoto(this.photoSize);
    this.capturedPhotos.push(photo);
    return photo;
  }

  async focusAt(point: Point): Promise<void> {
    this.focusPoints.push(point);
  }
}
