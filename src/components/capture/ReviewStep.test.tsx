import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../dev/testing/renderApp';
import { openCamera, sendPhoto } from '../../../dev/testing/scanSteps';
import {
  connectBackButton,
  pressControl,
  waitUntilUnmounted,
} from '../../../dev/testing/screenActions';

async function renderPreview(source: 'Take photo' | 'Gallery' = 'Take photo') {
  const { services } = await renderApp();
  services.camera.photoSize = { width: 3000, height: 4000 };
  services.photoPicker.photoSize = { width: 3000, height: 3000 };
  services.api.identifyRoute.holdResponse();
  await openCamera();
  fireEvent(screen.getByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: { width: 324, height: 800 } },
  });
  await pressControl(source);
  return services;
}

describe('the uploaded crop', () => {
  test('of a camera photo is the frame, at full resolution', async () => {
    const { imageEditor } = await renderPreview();

    await pressControl('Use');

    expect(imageEditor.renders[0]?.options.crop).toEqual({
      x: 750,
      y: 1250,
      width: 1500,
      height: 1500,
    });
  });

  test('of a gallery photo is the whole photo', async () => {
    const { imageEditor } = await renderPreview('Gallery');
    await pressControl('Yes');

    await pressControl('Use');

    expect(imageEditor.renders[0]?.options.crop).toEqual({ x: 0, y: 0, width: 3000, height: 3000 });
  });

  test('follows the zoom button', async () => {
    const { imageEditor } = await renderPreview('Gallery');
    await pressControl('Zoom in');
    await pressControl('Yes');

    await pressControl('Use');

    expect(imageEditor.renders[0]?.options.crop).toEqual({
      x: 500,
      y: 500,
      width: 2000,
      height: 2000,
    });
  });

  test('follows a pinch', async () => {
    const { imageEditor } = await renderPreview();
    const pinch = createGestureController('photo-pinch');
    act(() => {
      pinch.begin();
      pinch.activate();
      pinch.update({ scale: 2, focalX: 0, focalY: 0 });
      pinch.end();
    });

    await pressControl('Use');

    expect(imageEditor.renders[0]?.options.crop).toEqual({
      x: 750,
      y: 1250,
      width: 750,
      height: 750,
    });
  });
});

test('the preview says that NOT SURE also uses a check', async () => {
  await renderPreview();

  expect(screen.getByText('A NOT SURE result also uses a free check.')).toBeOnTheScreen();
});

test('a gallery photo without the reference sends nothing and explains a new one', async () => {
  const { api } = await renderPreview('Gallery');

  await pressControl('No');

  expect(screen.getByText('Take one with the penny')).toBeOnTheScreen();
  expect(api.identifyRoute.requests).toEqual([]);
});

test('changing the reference keeps the photo', async () => {
  const { api } = await renderPreview();
  await pressControl(/^Change reference/);
  await pressControl('Ruler', 'radio');
  await pressControl('Continue');

  await sendPhoto();

  expect(api.identifyRoute.requests).toMatchObject([{ scaleRef: 'ruler' }]);
});

test('a failed render is explained and keeps the preview', async () => {
  const { imageEditor } = await renderPreview();
  imageEditor.shouldFail = true;

  await pressControl('Use');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t prepare this photo/);
  expect(screen.getByRole('button', { name: 'Use' })).toBeEnabled();
});

test('Retake deletes the photo', async () => {
  const { photoFiles } = await renderPreview();

  await pressControl('Retake');

  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('the Android back button returns from the preview to the camera', async () => {
  const pressBackButton = connectBackButton();
  await renderPreview();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the Android back button returns from the camera to the Scale step', async () => {
  const pressBackButton = connectBackButton();
  await renderApp();
  await openCamera();

  await pressBackButton();

  await waitUntilUnmounted('Gallery');
  expect(screen.getByRole('radio', { name: 'US coin' })).toBeChecked();
});
