import type { Rect, Size } from '../../types/geometry';
import type { ImageEditor, LocalPhoto } from '../../types/photo';

type RenderOptions = { crop?: Rect; maxSidePx: number; quality: number };

/** Scales `size` down, never up, until its longest side is at most `maxSidePx`. */
function fitSize(size: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The native croppers reject a fractional rectangle and one that leaves the image. */
function snapToPixels(crop: Rect, imageSize: Size): Rect {
  const x = Math.min(imageSize.width - 1, Math.max(0, Math.round(crop.x)));
  const y = Math.min(imageSize.height - 1, Math.max(0, Math.round(crop.y)));
  return {
    x,
    y,
    width: Math.max(1, Math.min(imageSize.width, Math.round(crop.x + crop.width)) - x),
    height: Math.max(1, Math.min(imageSize.height, Math.round(crop.y + crop.height)) - y),
  };
}

/** Writes the `crop` of `source`, by default all of it, as a temporary JPEG. */
export function renderPhoto(
  imageEditor: ImageEditor,
  source: LocalPhoto,
  { crop = { x: 0, y: 0, ...source }, maxSidePx, quality }: RenderOptions,
): ReturnType<ImageEditor['renderJpeg']> {
  const pixelCrop = snapToPixels(crop, source);
  return imageEditor.renderJpeg(source, {
    crop: pixelCrop,
    outputSize: fitSize(pixelCrop, maxSidePx),
    quality,
  });
}
