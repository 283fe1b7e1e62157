import type { Ref } from 'react';
import type { Point } from './geometry';
import type { LocalPhoto } from './photo';

/** Zoom factors are relative to the main wide lens, as the user reads them: 1 is "1×". */
export type CameraCapabilities = { minZoom: number; maxZoom: number; hasTorch: boolean };

export interface CameraHandle {
  /** Writes a full-resolution temporary file that shows the sensor's whole field of view. */
  capturePhoto(): Promise<LocalPhoto>;
  /** `point` is in the view's coordinates. Never rejects. */
  focusAt(point: Point): Promise<void>;
}

/** The view fills its parent and shows the sensor image centered and scaled to cover it. */
export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  zoom: number;
  isTorchOn: boolean;
  onReady: (capabilities: CameraCapabilities) => void;
  /** The device has no back camera, or the session failed. */
  onError: () => void;
};
