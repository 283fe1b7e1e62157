import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { MAX_UPLOAD_BYTES } from '../../types/scan';
import { getMaxCropZoom, renderUpload } from './renderUpload';

async function renderWholePhoto(
  size = { width: 4000, height: 3000 },
  services = createFakeServices(),
) {
  const source = services.photoFiles.createTemporaryPhoto(size);
  return renderUpload(services, source, { x: 0, y: 0, ...size });
}

test('a 48-megapixel photo is scaled to 1600 px', async () => {
  const { photo } = await renderWholePhoto({ width: 6048, height: 8064 });

  expect(photo).toMatchObject({ width: 1200, height: 1600 });
});

test('a photo below 1600 px is not enlarged', async () => {
  const { photo } = await renderWholePhoto({ width: 640, height: 480 });

  expect(photo).toMatchObject({ width: 640, height: 480 });
});

test('an output above MAX_UPLOAD_BYTES is rendered again at a lower quality', async () => {
  const services = createFakeServices();
  services.imageEditor.getByteCount = ({ quality }) => MAX_UPLOAD_BYTES + (quality > 0.8 ? 1 : 0);

  const { photo } = await renderWholePhoto(undefined, services);

  expect(photo).toEqual(services.imageEditor.renders[1]?.output);
});

test('an output that stays above MAX_UPLOAD_BYTES fails and leaves only the source', async () => {
  const services = createFakeServices();
  services.imageEditor.getByteCount = () => MAX_UPLOAD_BYTES + 1;

  const { failure } = await renderWholePhoto(undefined, services);

  expect(failure).toBe('too_large');
  expect(services.photoFiles.temporaryUris.size).toBe(1);
});

test('the crop cannot be zoomed below MIN_PHOTO_SIDE_PX', () => {
  expect(getMaxCropZoom({ width: 640, height: 480 })).toBe(2);
});
