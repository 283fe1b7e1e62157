import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createCaptureFlow } from './captureFlow';

function buildFlow() {
  const services = createFakeServices();
  const flow = createCaptureFlow(services);
  const takePhoto = () => flow.takePhoto(services.camera, { width: 390, height: 560 });
  return { ...services, flow, takePhoto };
}

test('a second shutter press during a capture takes no photo', async () => {
  const { camera, takePhoto } = buildFlow();

  await Promise.all([takePhoto(), takePhoto()]);

  expect(camera.capturedPhotos).toHaveLength(1);
});

test('a second Use during a render prepares no upload', async () => {
  const { flow, takePhoto } = buildFlow();
  await takePhoto();

  const [, secondUpload] = await Promise.all([flow.prepareUpload(), flow.prepareUpload()]);

  expect(secondUpload).toBeNull();
});

test('a photo that arrives after a reset is deleted', async () => {
  const { flow, photoFiles, takePhoto } = buildFlow();
  const capture = takePhoto();

  flow.sendEvent({ type: 'reset' });
  await capture;

  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('an upload that is rendered after a reset is deleted', async () => {
  const { flow, photoFiles, takePhoto } = buildFlow();
  await takePhoto();
  const upload = flow.prepareUpload();

  flow.sendEvent({ type: 'reset' });

  expect(await upload).toBeNull();
  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('a photo below MIN_PHOTO_SIDE_PX is deleted', async () => {
  const { flow, photoFiles, photoPicker } = buildFlow();
  photoPicker.photoSize = { width: 2000, height: 319 };

  await flow.pickPhoto();

  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('a gallery photo cannot be used before the reference is confirmed', async () => {
  const { flow } = buildFlow();
  await flow.pickPhoto();

  expect(await flow.prepareUpload()).toBeNull();
});

test('a new photo gets a new requestId', async () => {
  const { flow, takePhoto } = buildFlow();
  await takePhoto();
  const firstUpload = await flow.prepareUpload();
  flow.sendEvent({ type: 'reset' });

  await takePhoto();

  expect((await flow.prepareUpload())!.requestId).not.toBe(firstUpload!.requestId);
});
