import { VisionCamera } from 'react-native-vision-camera';
import type { Permission } from '../../types/services';

async function isGranted(): Promise<boolean> {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const nativeCameraPermission: Permission = {
  isGranted,
  // Android can report "denied" before any prompt, so only "authorized" skips the request. A
  // redundant request pauses the activity, which the app reads as leaving the foreground.
  request: async () => (await isGranted()) || VisionCamera.requestCameraPermission(),
};
