import type { Point, Rect, Size } from '../../types/geometry';
import type { NormalizedBox } from '../../types/scan';

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The scale at which the whole of `contentSize` fits inside `viewSize`. */
export function getFitScale(contentSize: Size, viewSize: Size): number {
  return Math.min(viewSize.width / contentSize.width, viewSize.height / contentSize.height);
}

/** Limits `value` to the range between the two bounds, which may be in either order. */
export function clampBetween(value: number, boundA: number, boundB: number): number {
  return clampValue(value, Math.min(boundA, boundB), Math.max(boundA, boundB));
}

export function buildRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getArea(size: Size | null): number {
  return size ? size.width * size.height : 0;
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getNearestPoint({ x, y, width, height }: Rect, point: Point): Point {
  return { x: clampBetween(point.x, x, x + width), y: clampBetween(point.y, y, y + height) };
}

/** A negative `padding` shrinks the rectangle. */
export function padRect({ x, y, width, height }: Rect, padding: number): Rect {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

/** Returns null when the rectangles share no area. */
export function intersectRects(a: Rect, b: Rect): Rect | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Returns null for an empty list. */
export function getBoundingRect(rects: Rect[]): Rect | null {
  if (rects.length === 0) return null;
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

/** Converts `box` to pixels of `image`. Returns null when less than one pixel of it is inside. */
export function convertBoxToPixels({ x, y, w, h }: NormalizedBox, image: Size): Rect | null {
  const { width, height } = image;
  const rect = { x: x * width, y: y * height, width: w * width, height: h * height };
  const visibleRect = intersectRects(rect, buildRect(image));
  return getArea(visibleRect) >= 1 ? visibleRect : null;
}

/** Converts `rect` from pixels of `image` to the coordinates in which `imageRect` is given. */
export function projectRect(rect: Rect, image: Size, imageRect: Rect): Rect {
  const scaleX = imageRect.width / image.width;
  const scaleY = imageRect.height / image.height;
  return {
    x: imageRect.x + rect.x * scaleX,
    y: imageRect.y + rect.y * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}
