import { VisionCamera } from 'react-native-vision-camera';
import { nativeCameraPermission } from './nativeCameraPermission';

let mockStatus = 'not-determined';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockStatus;
    },
    requestCameraPermission: async () => true,
  },
}));

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
])('maps the status %s to isGranted %s', async (status, isGranted) => {
  mockStatus = status;

  expect(await nativeCameraPermission.isGranted()).toBe(isGranted);
});

test('prompts even when the status is already denied', async () => {
  mockStatus = 'denied';

  expect(await nativeCameraPermission.request()).toBe(true);
});

test('makes no request when the status is authorized', async () => {
  mockStatus = 'authorized';
  const requestPermission = jest.spyOn(VisionCamera, 'requestCameraPermission');

  expect(await nativeCameraPermission.request()).toBe(true);
  expect(requestPermission).not.toHaveBeenCalled();
});
