import { createStore, type StoreApi } from 'zustand';
import type { CameraHandle } from '../../types/camera';
import type { Rect, Size } from '../../types/geometry';
import type { LocalPhoto } from '../../types/photo';
import type { AppServices } from '../../types/services';
import {
  getDraft,
  getNextState,
  INITIAL_CAPTURE_STATE,
  type AcquisitionFailure,
  type CaptureEvent,
  type CaptureState,
  type Draft,
} from './captureState';
import { getFrameCrop } from './frameGeometry';
import { MIN_PHOTO_SIDE_PX, renderUpload } from './renderUpload';

export type CaptureFlow = StoreApi<CaptureState> & {
  /** Returns whether the current state had a transition for `event`. */
  sendEvent: (event: CaptureEvent) => boolean;
  takePhoto(camera: CameraHandle, viewSize: Size): Promise<void>;
  pickPhoto(): Promise<void>;
  /** Renders the cropped draft. The caller owns the returned temporary file. */
  prepareUpload(): Promise<{ photo: LocalPhoto; requestId: string } | null>;
};

/** Runs the capture state machine, and deletes each draft's file when no state holds it. */
export function createCaptureFlow(services: AppServices): CaptureFlow {
  const { haptics, photoFiles, photoPicker, generateUuid } = services;
  const store = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE);

  function sendEvent(event: CaptureEvent): boolean {
    const draft = getDraft(store.getState());
    const nextState = getNextState(store.getState(), event);
    if (!nextState) return false;
    store.setState(nextState, true);
    if (draft && !getDraft(nextState)) void photoFiles.deleteTemporaryFile(draft.photo.uri);
    return true;
  }

  function reportFailure(failure: AcquisitionFailure): void {
    sendEvent({ type: 'acquisition_failed', failure });
  }

  function acceptPhoto(photo: LocalPhoto, origin: Draft['origin'], crop: Rect): void {
    const { width, height } = photo;
    if (Math.min(width, height) < MIN_PHOTO_SIDE_PX) {
      reportFailure({ reason: 'too_small', width, height });
    } else {
      const draft = { photo, origin, crop, requestId: generateUuid() };
      if (sendEvent({ type: 'photo_acquired', draft })) return;
    }
    void photoFiles.deleteTemporaryFile(photo.uri);
  }

  return {
    ...store,
    sendEvent,

    async takePhoto(camera, viewSize) {
      if (!sendEvent({ type: 'shutter_pressed' })) return;
      haptics.play('shutter');
      const photo = await camera.capturePhoto().catch(() => null);
      if (photo) acceptPhoto(photo, 'camera', getFrameCrop(viewSize, photo));
      else reportFailure({ reason: 'capture_failed' });
    },

    async pickPhoto() {
      if (!sendEvent({ type: 'gallery_opened' })) return;
      const result = await photoPicker.pickFromGallery(1);
      if (result.status === 'cancelled') {
        sendEvent({ type: 'reset' });
      } else if (result.status === 'failed') {
        const isDenied = result.reason === 'permission_denied';
        reportFailure({ reason: isDenied ? 'gallery_denied' : 'unreadable' });
      } else {
        const [photo] = result.photos;
        acceptPhoto(photo, 'gallery', { x: 0, y: 0, width: photo.width, height: photo.height });
      }
    },

    async prepareUpload() {
      const draft = getDraft(store.getState());
      if (!draft || !sendEvent({ type: 'use_pressed' })) return null;
      const { photo, failure } = await renderUpload(services, draft.photo, draft.crop);
      // The user can go back, and take another photo, while a large one renders.
      const isCurrentDraft = getDraft(store.getState())?.requestId === draft.requestId;
      if (isCurrentDraft) sendEvent({ type: 'render_ended', renderFailure: failure });
      if (!photo) return null;
      if (isCurrentDraft) return { photo, requestId: draft.requestId };
      await photoFiles.deleteTemporaryFile(photo.uri);
      return null;
    },
  };
}
