import { NativeModules } from 'react-native';
import { NativeCameraView } from '../src/components/capture/NativeCameraView';
import { registerApp } from '../src/components/registerApp';
import { createNativeServices } from '../src/helpers/native/createNativeServices';
import { nativeStorage } from '../src/helpers/native/nativeStorage';
import { FakeBilling } from './fakes/FakeBilling';

const DEV_SERVER_PORT = 3000;

// The dev server runs beside Metro, whose host differs on a simulator, an emulator and a phone.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const metroHost = new URL(scriptURL).hostname || 'localhost';

registerApp(
  createNativeServices({
    billing: new FakeBilling({ clock: { now: () => new Date() }, storage: nativeStorage }),
    CameraView: NativeCameraView,
    serverUrl: `http://${metroHost}:${DEV_SERVER_PORT}`,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  }),
);
