import {
  fitViewport,
  getTranslation,
  getVisibleRect,
  panViewport,
  zoomViewport,
  type ZoomLayout,
} from './viewport';

const layout: ZoomLayout = {
  imageSize: { width: 4000, height: 2000 },
  viewSize: { width: 500, height: 500 },
  maxZoom: 8,
};
const wholeImage = { x: 0, y: 0, width: 4000, height: 2000 };
const squareRect = { x: 1000, y: 500, width: 1000, height: 1000 };
const viewCenter = { x: 250, y: 250 };

test.each([wholeImage, squareRect])('fitViewport shows exactly the rectangle %j', (rect) => {
  expect(getVisibleRect(fitViewport(rect, layout), layout)).toEqual(rect);
});

test('zoomViewport keeps the pixel at focalPoint in position', () => {
  const viewport = zoomViewport(fitViewport(squareRect, layout), 2, { x: 0, y: 500 }, layout);

  expect(getVisibleRect(viewport, layout)).toEqual({ x: 1000, y: 1000, width: 500, height: 500 });
});

test('zoomViewport stops at maxZoom', () => {
  expect(zoomViewport(fitViewport(squareRect, layout), 100, viewCenter, layout).zoom).toBe(8);
});

test('zoomViewport stops at the whole image', () => {
  const viewport = zoomViewport(fitViewport(squareRect, layout), 0.01, viewCenter, layout);

  expect(getVisibleRect(viewport, layout)).toEqual(wholeImage);
});

test('panViewport converts view points to image pixels', () => {
  const viewport = panViewport(fitViewport(squareRect, layout), { x: 50, y: -50 }, layout);

  expect(getVisibleRect(viewport, layout)).toMatchObject({ x: 900, y: 600 });
});

test('panViewport stops at the image edges', () => {
  const viewport = panViewport(fitViewport(squareRect, layout), { x: 9999, y: -9999 }, layout);

  expect(getVisibleRect(viewport, layout)).toMatchObject({ x: 0, y: 1000 });
});

test('getTranslation moves the visible rectangle to the center of the view', () => {
  expect(getTranslation(fitViewport(squareRect, layout), layout)).toEqual({ x: 250, y: 0 });
});
