import { NativeCameraView } from './src/components/capture/NativeCameraView';
import { registerApp } from './src/components/registerApp';
import { createNativeServices } from './src/helpers/native/createNativeServices';
import { nativeBilling } from './src/helpers/native/nativeBilling';

registerApp(
  createNativeServices({
    billing: nativeBilling,
    CameraView: NativeCameraView,
    // scripts/buildSettings.js validates and inlines these three values.
    serverUrl: process.env.SWARMLENS_SERVER_URL,
    termsUrl: process.env.SWARMLENS_TERMS_URL,
    privacyUrl: process.env.SWARMLENS_PRIVACY_URL,
  }),
);
