import type { Point, Rect, Size } from '../../types/geometry';
import { clampValue, getFitScale } from '../geometry/rectMath';

/** `zoom` 1 fits the whole image. `center` is the image pixel at the center of the view. */
export type Viewport = { zoom: number; center: Point };

export type ZoomLayout = { imageSize: Size; viewSize: Size; maxZoom: number };

/** View points per image pixel. */
function getDisplayScale(zoom: number, { imageSize, viewSize }: ZoomLayout): number {
  return zoom * getFitScale(imageSize, viewSize);
}

/** The size of the part of the image that the view shows, in image pixels. */
function getVisibleSize(zoom: number, layout: ZoomLayout): Size {
  const scale = getDisplayScale(zoom, layout);
  return {
    width: Math.min(layout.imageSize.width, layout.viewSize.width / scale),
    height: Math.min(layout.imageSize.height, layout.viewSize.height / scale),
  };
}

/** On each axis the image either covers the view or is centered in it. */
export function clampViewport({ zoom, center }: Viewport, layout: ZoomLayout): Viewport {
  const clampedZoom = clampValue(zoom, 1, layout.maxZoom);
  const { width, height } = getVisibleSize(clampedZoom, layout);
  return {
    zoom: clampedZoom,
    center: {
      x: clampValue(center.x, width / 2, layout.imageSize.width - width / 2),
      y: clampValue(center.y, height / 2, layout.imageSize.height - height / 2),
    },
  };
}

/** The closest viewport that shows all of `rect`, which is in image pixels. */
export function fitViewport(rect: Rect, layout: ZoomLayout): Viewport {
  const zoom = getFitScale(rect, layout.viewSize) / getDisplayScale(1, layout);
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  return clampViewport({ zoom, center }, layout);
}

/** Moves the image by `distance`, in view points. */
export function panViewport(viewport: Viewport, distance: Point, layout: ZoomLayout): Viewport {
  const { zoom, center } = viewport;
  const scale = getDisplayScale(zoom, layout);
  return clampViewport(
    { zoom, center: { x: center.x - distance.x / scale, y: center.y - distance.y / scale } },
    layout,
  );
}

/** Multiplies the zoom by `factor`. The pixel at `focalPoint`, in view points, does not move. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): Viewport {
  const zoom = clampValue(viewport.zoom * factor, 1, layout.maxZoom);
  const shift = 1 / getDisplayScale(viewport.zoom, layout) - 1 / getDisplayScale(zoom, layout);
  const center = {
    x: viewport.center.x + (focalPoint.x - layout.viewSize.width / 2) * shift,
    y: viewport.center.y + (focalPoint.y - layout.viewSize.height / 2) * shift,
  };
  return clampViewport({ zoom, center }, layout);
}

/** In image pixels. */
export function getVisibleRect({ zoom, center }: Viewport, layout: ZoomLayout): Rect {
  const { width, height } = getVisibleSize(zoom, layout);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** The offset of the image's center from the view's center, in view points. */
export function getTranslation({ zoom, center }: Viewport, layout: ZoomLayout): Point {
  const scale = getDisplayScale(zoom, layout);
  return {
    x: (layout.imageSize.width / 2 - center.x) * scale,
    y: (layout.imageSize.height / 2 - center.y) * scale,
  };
}
