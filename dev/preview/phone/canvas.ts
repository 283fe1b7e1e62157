import type { Size } from '../../../src/types/geometry';

export async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

/** The bitmap is upright: the browser applies the EXIF orientation. */
export async function loadBitmap(url: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(url));
}

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
  context.imageSmoothingQuality = 'medium';
  return context;
}
