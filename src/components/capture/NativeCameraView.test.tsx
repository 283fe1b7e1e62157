import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { Camera, getDefaultCameraDevice, useCameraDevice } from 'react-native-vision-camera';
import type { CameraHandle, CameraViewProps } from '../../types/camera';
import { NativeCameraView } from './NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/app/tmp/1.jpg' }) }),
}));

function buildDevice(lensTypes: string[], zoomLensSwitchFactors: number[], minZoom = 1) {
  const physicalDevices = lensTypes.map((type) => ({ type }));
  return { physicalDevices, zoomLensSwitchFactors, minZoom, maxZoom: 10, hasTorch: true };
}

const IPHONE_PRO = buildDevice(['ultra-wide-angle', 'wide-angle', 'telephoto'], [2, 6]);
const IPHONE_WITH_TELEPHOTO = buildDevice(['wide-angle', 'telephoto'], [2]);
const ANDROID_PHONE = buildDevice(['unknown', 'unknown'], [], 0.6);

const getCameraProps = () => (Camera as unknown as jest.Mock).mock.lastCall[0];
const startSession = () => act(async () => getCameraProps().onStarted());

async function renderCamera(
  overrides: Partial<CameraViewProps> = {},
  device: typeof IPHONE_PRO | null = IPHONE_PRO,
) {
  const setZoom = jest.fn(async () => {});
  const setTorchMode = jest.fn(async () => {});
  const focusTo = jest.fn(async () => {});
  const controller = { ...device, setZoom, setTorchMode };
  (useCameraDevice as jest.Mock).mockReturnValue(device ?? undefined);
  (getDefaultCameraDevice as jest.Mock).mockResolvedValue(device ?? undefined);
  (Camera as unknown as jest.Mock).mockImplementation(function MockCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller, focusTo }));
    return null;
  });

  const ref = createRef<CameraHandle>();
  const props = {
    isActive: true,
    zoom: 2,
    isTorchOn: false,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeCameraView {...props} {...overrides} ref={ref} />);
  await (device ? startSession() : act(async () => {}));
  return { ...props, handle: ref.current!, setZoom, setTorchMode, focusTo };
}

test.each([
  ['an iPhone with an ultra-wide lens', IPHONE_PRO, 4],
  ['an iPhone without an ultra-wide lens', IPHONE_WITH_TELEPHOTO, 2],
  ['an Android phone', ANDROID_PHONE, 2],
])('applies 2× relative to the wide lens on %s', async (_, device, deviceZoom) => {
  const { setZoom } = await renderCamera({ zoom: 2 }, device);

  expect(setZoom).toHaveBeenLastCalledWith(deviceZoom);
});

test('reports the zoom range relative to the wide lens', async () => {
  const { onReady } = await renderCamera();

  expect(onReady).toHaveBeenCalledWith({ minZoom: 0.5, maxZoom: 5, hasTorch: true });
});

test('does not call onReady again when the session restarts', async () => {
  const { onReady } = await renderCamera();

  await startSession();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('clamps the zoom to the range of the device', async () => {
  const { setZoom } = await renderCamera({ zoom: 8 });

  expect(setZoom).toHaveBeenLastCalledWith(10);
});

test('restores the torch when the session restarts', async () => {
  const { setTorchMode } = await renderCamera({ isTorchOn: true });
  setTorchMode.mockClear();

  await startSession();

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

test('does not report a superseded zoom request as a camera failure', async () => {
  const { setZoom, onError } = await renderCamera();
  setZoom.mockRejectedValue(new Error('There is a new zoomRatio being set'));

  await startSession();

  expect(onError).not.toHaveBeenCalled();
});

test('reports a failed session', async () => {
  const { onError } = await renderCamera();

  getCameraProps().onError(new Error('Camera disabled'));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a device without a back camera', async () => {
  const { onError } = await renderCamera({}, null);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('capturePhoto returns a file URI with upright dimensions', async () => {
  const size = { width: 3024, height: 4032 };
  (jest.spyOn(Image, 'getSize') as jest.SpyInstance).mockResolvedValue(size);
  const { handle } = await renderCamera();

  expect(await handle.capturePhoto()).toEqual({ uri: 'file:///app/tmp/1.jpg', ...size });
});

test('focusAt resolves when the camera cannot focus', async () => {
  const { handle, focusTo } = await renderCamera();
  focusTo.mockRejectedValue(new Error('Focus timed out'));

  await expect(handle.focusAt({ x: 10, y: 20 })).resolves.toBeUndefined();
});
