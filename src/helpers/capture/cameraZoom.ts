import type { CameraCapabilities } from '../../types/camera';
import { clampValue } from '../geometry/rectMath';

/** At 2× the subject fills the frame from a distance at which the main lens can focus. */
export const INITIAL_CAMERA_ZOOM = 2;

const ZOOM_STEPS = [1, 2, 3];

/** Above this, digital zoom adds no detail. */
const MAX_CAMERA_ZOOM = 8;

/** Stays at 1× or more, because the ultra-wide lens distorts lengths. */
export function clampCameraZoom(zoom: number, { minZoom, maxZoom }: CameraCapabilities): number {
  return clampValue(zoom, Math.max(1, minZoom), Math.min(MAX_CAMERA_ZOOM, maxZoom));
}

export function getZoomSteps(capabilities: CameraCapabilities): number[] {
  return ZOOM_STEPS.filter((step) => clampCameraZoom(step, capabilities) === step);
}

export function roundZoom(zoom: number): number {
  return Math.round(zoom * 10) / 10;
}
