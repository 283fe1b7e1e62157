import type { Rect, Size } from '../../types/geometry';
import type { LocalPhoto } from '../../types/photo';
import { MAX_IMAGE_SIDE_PX, MAX_UPLOAD_BYTES } from '../../types/scan';
import type { AppServices } from '../../types/services';
import { clampValue } from '../geometry/rectMath';
import { renderPhoto } from '../photos/renderPhoto';
import type { RenderFailure } from './captureState';

/** Below this, the antenna of an insect beside a coin is about one pixel wide. */
export const MIN_PHOTO_SIDE_PX = 320;

const MAX_CROP_ZOOM = 12;

/** Tried in order, until the file is within MAX_UPLOAD_BYTES. */
const JPEG_QUALITIES = [0.9, 0.7];

type RenderResult = { photo: LocalPhoto; failure: null } | { photo: null; failure: RenderFailure };

/** The zoom at which the square frame holds MIN_PHOTO_SIDE_PX of the photo. */
export function getMaxCropZoom({ width, height }: Size): number {
  return clampValue(Math.max(width, height) / MIN_PHOTO_SIDE_PX, 1, MAX_CROP_ZOOM);
}

/** Writes `crop` of `source` as the temporary JPEG that is uploaded, drawn on and saved. */
export async function renderUpload(
  { imageEditor, photoFiles }: AppServices,
  source: LocalPhoto,
  crop: Rect,
): Promise<RenderResult> {
  for (const quality of JPEG_QUALITIES) {
    const options = { crop, maxSidePx: MAX_IMAGE_SIDE_PX, quality };
    const output = await renderPhoto(imageEditor, source, options).catch(() => null);
    if (!output) return { photo: null, failure: 'render_failed' };
    const { byteCount, ...photo } = output;
    if (byteCount <= MAX_UPLOAD_BYTES) return { photo, failure: null };
    await photoFiles.deleteTemporaryFile(photo.uri);
  }
  return { photo: null, failure: 'too_large' };
}
