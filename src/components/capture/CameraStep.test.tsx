import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { openCamera } from '../../../dev/testing/scanSteps';
import { pressControl } from '../../../dev/testing/screenActions';

async function renderCamera(services = createFakeServices()) {
  await renderApp({ services });
  await openCamera();
  return services;
}

function pinchCamera(scale: number) {
  const pinch = createGestureController('camera-pinch');
  act(() => {
    pinch.begin();
    pinch.activate();
    pinch.update({ scale });
    pinch.end();
  });
}

describe('the camera session', () => {
  test('starts at 2× with the flashlight off', async () => {
    const { camera } = await renderCamera();

    expect(camera.session).toEqual({ isActive: true, zoom: 2, isTorchOn: false });
  });

  test('stops in the background', async () => {
    const { camera, lifecycle } = await renderCamera();

    await act(async () => lifecycle.enterBackground());

    expect(camera.session?.isActive).toBe(false);
  });

  test('stops beneath another screen', async () => {
    const { camera } = await renderCamera();

    await pressControl(/^Change reference/);

    expect(camera.session?.isActive).toBe(false);
  });

  test('ends during the preview', async () => {
    const { camera } = await renderCamera();

    await pressControl('Take photo');

    expect(camera.session).toBeNull();
  });

  test('keeps the zoom step and the flashlight for a retake', async () => {
    const { camera } = await renderCamera();
    await pressControl('Zoom 3×', 'radio');
    await pressControl('Flashlight', 'switch');
    await pressControl('Take photo');

    await pressControl('Retake');

    expect(camera.session).toEqual({ isActive: true, zoom: 3, isTorchOn: true });
  });
});

describe('the controls', () => {
  test.each([
    { scale: 1.2, expectedZoom: 2.4 },
    { scale: 100, expectedZoom: 8 },
    { scale: 0.01, expectedZoom: 1 },
  ])('a pinch by $scale zooms to $expectedZoom×', async ({ scale, expectedZoom }) => {
    const { camera } = await renderCamera();

    pinchCamera(scale);

    expect(camera.session?.zoom).toBe(expectedZoom);
  });

  test('a tap focuses at its point', async () => {
    const { camera } = await renderCamera();
    const tap = createGestureController('camera-tap');

    act(() => {
      tap.begin();
      tap.activate({ x: 80, y: 200 });
      tap.end();
    });

    expect(camera.focusPoints).toEqual([{ x: 80, y: 200 }]);
  });

  test('the shutter plays a haptic', async () => {
    const { haptics } = await renderCamera();

    await pressControl('Take photo');

    expect(haptics.playedEvents).toEqual(['shutter']);
  });

  test('a camera without zoom or torch shows neither control', async () => {
    const services = createFakeServices();
    services.camera.capabilities = { minZoom: 1, maxZoom: 1, hasTorch: false };

    await renderCamera(services);

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('the camera permission', () => {
  test('is requested before the camera opens', async () => {
    const services = createFakeServices();
    services.cameraPermission.status = 'undetermined';

    await renderCamera(services);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('is read again on return from Settings', async () => {
    const services = createFakeServices();
    services.cameraPermission.status = 'denied';
    await renderCamera(services);
    await pressControl('Open Settings');
    services.cameraPermission.status = 'granted';

    await act(async () => services.lifecycle.enterForeground());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('a failure', () => {
  test('to start the camera can be retried', async () => {
    const services = createFakeServices();
    services.camera.isAvailable = false;
    await renderCamera(services);
    services.camera.isAvailable = true;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('to capture is explained', async () => {
    const { camera } = await renderCamera();
    camera.shouldFailCapture = true;

    await pressControl('Take photo');

    expect(screen.getByText('The photo wasn’t taken')).toBeOnTheScreen();
  });

  test.each([
    ['unreadable', 'That photo won’t open'],
    ['permission_denied', 'Photo access is off'],
    ['cancelled', 'Get the head and waist in view'],
  ] as const)('to pick a photo as %s shows "%s"', async (outcome, text) => {
    const { photoPicker } = await renderCamera();
    photoPicker.nextOutcome = outcome;

    await pressControl('Gallery');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('of a tiny photo names its size', async () => {
    const { photoPicker } = await renderCamera();
    photoPicker.photoSize = { width: 70, height: 60 };

    await pressControl('Gallery');

    expect(screen.getByText(/70 × 60 pixels/)).toBeOnTheScreen();
  });
});
