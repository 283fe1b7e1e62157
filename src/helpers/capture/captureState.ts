import type { Rect } from '../../types/geometry';
import type { LocalPhoto } from '../../types/photo';

/** A full-resolution photo before it is sent. Every Use of it repeats `requestId`. */
export type Draft = {
  photo: LocalPhoto;
  origin: 'camera' | 'gallery';
  crop: Rect;
  requestId: string;
};

export type AcquisitionFailure =
  | { reason: 'capture_failed' | 'unreadable' | 'gallery_denied' }
  | { reason: 'too_small'; width: number; height: number };

export type RenderFailure = 'render_failed' | 'too_large';

export type CameraState = { status: 'framing' | 'capturing' | 'picking' };

export type DraftState = { draft: Draft } & (
  | { status: 'confirming_reference' | 'reference_missing' | 'rendering' }
  | { status: 'reviewing'; renderFailure: RenderFailure | null }
);

export type CaptureState =
  CameraState | DraftState | { status: 'failed'; failure: AcquisitionFailure };

export type CaptureEvent =
  | { type: 'shutter_pressed' | 'gallery_opened' | 'use_pressed' | 'help_closed' | 'reset' }
  | { type: 'photo_acquired'; draft: Draft }
  | { type: 'acquisition_failed'; failure: AcquisitionFailure }
  | { type: 'reference_answered'; isVisible: boolean }
  | { type: 'crop_changed'; crop: Rect }
  | { type: 'render_ended'; renderFailure: RenderFailure | null };

export const INITIAL_CAPTURE_STATE: CaptureState = { status: 'framing' };

export function getDraft(state: CaptureState): Draft | null {
  return 'draft' in state ? state.draft : null;
}

/** Returns null when `state` has no transition for `event`, as for a second shutter press. */
export function getNextState(state: CaptureState, event: CaptureEvent): CaptureState | null {
  const isAcquiring = state.status === 'capturing' || state.status === 'picking';
  switch (event.type) {
    case 'reset':
      return INITIAL_CAPTURE_STATE;
    case 'shutter_pressed':
      return state.status === 'framing' ? { status: 'capturing' } : null;
    case 'gallery_opened':
      return state.status === 'framing' || state.status === 'failed' ? { status: 'picking' } : null;
    case 'acquisition_failed':
      return isAcquiring ? { status: 'failed', failure: event.failure } : null;
    case 'photo_acquired':
      if (!isAcquiring) return null;
      return event.draft.origin === 'gallery'
        ? { status: 'confirming_reference', draft: event.draft }
        : { status: 'reviewing', draft: event.draft, renderFailure: null };
    case 'reference_answered':
      if (state.status !== 'confirming_reference') return null;
      return event.isVisible
        ? { status: 'reviewing', draft: state.draft, renderFailure: null }
        : { status: 'reference_missing', draft: state.draft };
    case 'help_closed':
      if (state.status !== 'reference_missing') return null;
      return { status: 'confirming_reference', draft: state.draft };
    case 'crop_changed':
      return 'draft' in state ? { ...state, draft: { ...state.draft, crop: event.crop } } : null;
    case 'use_pressed':
      return state.status === 'reviewing' ? { status: 'rendering', draft: state.draft } : null;
    case 'render_ended':
      if (state.status !== 'rendering') return null;
      return { status: 'reviewing', draft: state.draft, renderFailure: event.renderFailure };
  }
}
