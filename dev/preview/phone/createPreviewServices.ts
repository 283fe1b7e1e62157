import { max } from 'date-fns';
import { v4 as generateUuid } from 'uuid';
import { useStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../../src/types/services';
import { FAKE_APP_INFO } from '../../fakes/fakeAppInfo';
import { FakeBilling } from '../../fakes/FakeBilling';
import { FakeClock } from '../../fakes/FakeClock';
import { FakeHaptics } from '../../fakes/FakeHaptics';
import { FakeLifecycle } from '../../fakes/FakeLifecycle';
import { FakeLinks } from '../../fakes/FakeLinks';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { FakeNotifications } from '../../fakes/FakeNotifications';
import { FakeSharing } from '../../fakes/FakeSharing';
import { FakeSplash } from '../../fakes/FakeSplash';
import type { Sample } from '../previewControls';
import { createCameraView } from './createCameraView';
import { createImageEditor } from './createImageEditor';
import { createPhotoPicker } from './createPhotoPicker';
import { createScriptedApi } from './createScriptedApi';
import { IndexedDbKeyValueStore } from './IndexedDbKeyValueStore';
import { IndexedDbPhotoFiles } from './IndexedDbPhotoFiles';
import { PersistedPermission } from './PersistedPermission';
import type { SettingsStore } from './settingsStore';

export interface PreviewServices extends AppServices {
  billing: FakeBilling;
  /** The store account, which outlives an uninstall. */
  billingStorage: IndexedDbKeyValueStore;
  clock: FakeClock;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
  notifications: FakeNotifications;
  photoFiles: IndexedDbPhotoFiles;
  sharing: FakeSharing;
  splash: FakeSplash;
  storage: IndexedDbKeyValueStore;
}

export async function createPreviewServices(
  settingsStore: SettingsStore,
  sampleStore: StoreApi<Sample>,
): Promise<PreviewServices> {
  const photoFiles = new IndexedDbPhotoFiles();
  await photoFiles.loadFiles();

  const clock = new FakeClock();
  // The server keeps the real time, so a receipt has to be valid on both clocks.
  const billingClock = { now: () => max([clock.now(), new Date()]) };
  const billingStorage = new IndexedDbKeyValueStore('store-account');
  const notificationPermission = new PersistedPermission(settingsStore, 'notificationPermission');

  return {
    api: createScriptedApi(photoFiles, settingsStore),
    appInfo: FAKE_APP_INFO,
    billing: new FakeBilling({ clock: billingClock, storage: billingStorage }),
    billingStorage,
    CameraView: createCameraView({ photoFiles, sampleStore, settingsStore }),
    cameraPermission: new PersistedPermission(settingsStore, 'cameraPermission'),
    clock,
    haptics: new FakeHaptics(),
    imageEditor: createImageEditor(photoFiles),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(clock, notificationPermission),
    photoFiles,
    photoPicker: createPhotoPicker(photoFiles, sampleStore, settingsStore),
    sharing: new FakeSharing(),
    splash: new FakeSplash(),
    storage: new IndexedDbKeyValueStore('app-storage'),
    generateUuid,
    useFontScale: () => useStore(settingsStore, (settings) => settings.fontScale),
  };
}
