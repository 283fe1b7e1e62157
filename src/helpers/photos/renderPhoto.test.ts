import { createFakeServices } from '../../../dev/testing/createFakeServices';
import type { Rect, Size } from '../../types/geometry';
import { renderPhoto } from './renderPhoto';

async function getRenderOptions(size: Size, crop?: Rect) {
  const { imageEditor, photoFiles } = createFakeServices();
  const source = photoFiles.createTemporaryPhoto(size);
  await renderPhoto(imageEditor, source, { crop, maxSidePx: 1600, quality: 0.9 });
  return imageEditor.renders[0]!.options;
}

test('renderPhoto scales a 48-megapixel photo to maxSidePx', async () => {
  const { outputSize } = await getRenderOptions({ width: 8064, height: 6048 });

  expect(outputSize).toEqual({ width: 1600, height: 1200 });
});

test('renderPhoto does not enlarge a small photo', async () => {
  const { outputSize } = await getRenderOptions({ width: 400, height: 267 });

  expect(outputSize).toEqual({ width: 400, height: 267 });
});

test('renderPhoto snaps the crop to whole pixels inside the image', async () => {
  const fractionalCrop = { x: -0.7, y: 10.4, width: 1001.2, height: 500.3 };

  const { crop } = await getRenderOptions({ width: 1000, height: 1000 }, fractionalCrop);

  expect(crop).toEqual({ x: 0, y: 10, width: 1000, height: 501 });
});
