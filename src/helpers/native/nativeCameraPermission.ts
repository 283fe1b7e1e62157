import { VisionCamera } from 'react-native-vision-camera';
import type { Permission } from '../../types/services';

export const nativeCameraPermission: Permission = {
  isGranted: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  // Android can report "denied" before any prompt, so the status must not gate the request.
  request: () => VisionCamera.requestCameraPermission(),
};
