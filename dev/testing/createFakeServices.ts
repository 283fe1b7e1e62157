import { v4 as generateUuid } from 'uuid';
import type { AppServices } from '../../src/types/services';
import { createFakeCameraView } from '../fakes/createFakeCameraView';
import { FakeApi } from '../fakes/FakeApi';
import { FAKE_APP_INFO } from '../fakes/fakeAppInfo';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeImageEditor } from '../fakes/FakeImageEditor';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeLinks } from '../fakes/FakeLinks';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakePermission } from '../fakes/FakePermission';
import { FakePhotoPicker } from '../fakes/FakePhotoPicker';
import { FakeSharing } from '../fakes/FakeSharing';
import { FakeSplash } from '../fakes/FakeSplash';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { InMemoryPhotoFiles } from '../fakes/InMemoryPhotoFiles';
import { TEST_DATE } from './builders';

export interface FakeServices extends AppServices {
  api: FakeApi;
  billing: FakeBilling;
  /** The device behind `CameraView`. */
  camera: FakeCamera;
  cameraPermission: FakePermission;
  clock: FakeClock;
  haptics: FakeHaptics;
  imageEditor: FakeImageEditor;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
  notifications: FakeNotifications;
  photoFiles: InMemoryPhotoFiles;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
  splash: FakeSplash;
  storage: InMemoryKeyValueStore;
}

/** A fresh install on an online phone with camera access, at `TEST_DATE`. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? new FakeClock(TEST_DATE);
  const photoFiles = overrides.photoFiles ?? new InMemoryPhotoFiles();
  const camera = overrides.camera ?? new FakeCamera(photoFiles);
  return {
    api: new FakeApi(),
    appInfo: FAKE_APP_INFO,
    // The store account is not part of the app's storage.
    billing: new FakeBilling({ clock, storage: new InMemoryKeyValueStore() }),
    camera,
    CameraView: createFakeCameraView(camera),
    cameraPermission: new FakePermission(),
    clock,
    haptics: new FakeHaptics(),
    imageEditor: new FakeImageEditor(photoFiles),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(clock),
    photoFiles,
    photoPicker: new FakePhotoPicker(photoFiles),
    sharing: new FakeSharing(),
    splash: new FakeSplash(),
    storage: new InMemoryKeyValueStore(),
    generateUuid,
    useFontScale: () => 1,
    ...overrides,
  };
}
