import { Linking, useWindowDimensions } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import type { AppServices } from '../../types/services';
import { generateUuid } from './generateUuid';
import { createNativeApi } from './nativeApi';
import { nativeCameraPermission } from './nativeCameraPermission';
import { nativeHaptics } from './nativeHaptics';
import { nativeImageEditor } from './nativeImageEditor';
import { nativeLifecycle } from './nativeLifecycle';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifications } from './nativeNotifications';
import { nativePhotoFiles } from './nativePhotoFiles';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharing } from './nativeSharing';
import { nativeStorage } from './nativeStorage';

type NativeServiceOptions = Pick<AppServices, 'billing' | 'CameraView'> & {
  serverUrl: string;
  termsUrl: string;
  privacyUrl: string;
};

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createNativeServices({
  billing,
  CameraView,
  serverUrl,
  termsUrl,
  privacyUrl,
}: NativeServiceOptions): AppServices {
  return {
    api: createNativeApi(serverUrl),
    appInfo: { version: getVersion(), termsUrl, privacyUrl },
    billing,
    CameraView,
    cameraPermission: nativeCameraPermission,
    clock: { now: () => new Date() },
    haptics: nativeHaptics,
    imageEditor: nativeImageEditor,
    lifecycle: nativeLifecycle,
    links: {
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    photoFiles: nativePhotoFiles,
    photoPicker: nativePhotoPicker,
    sharing: nativeSharing,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: nativeStorage,
    generateUuid,
    useFontScale,
  };
}
