import { get, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand';
import type { PreviewSettings } from '../previewControls';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS: PreviewSettings = {
  insectSampleFile: 'whole-termite.jpg',
  wingsSampleFile: 'drawn-termite-four-wings.jpg',
  customSample: null,
  modelACall: null,
  modelBCall: null,
  modelALengthMm: null,
  modelBLengthMm: null,
  latencyMs: 1500,
  isOffline: false,
  isStorageFull: false,
  isCameraAvailable: true,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  pickOutcome: 'picked',
  date: null,
  colorScheme: null,
  fontScale: 1,
  purchaseOutcome: 'purchased',
  isStoreUnreachable: false,
  isTrialEligible: true,
  storeLatencyMs: 600,
};

export type SettingsStore = StoreApi<PreviewSettings>;

export async function loadSettingsStore(): Promise<SettingsStore> {
  const storedSettings = await get<PreviewSettings>(SETTINGS_KEY);
  return createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
}

/** Resolves when the change is persisted, so a reload right after it cannot lose it. */
export async function updateSettings(
  settingsStore: SettingsStore,
  changes: Partial<PreviewSettings>,
): Promise<void> {
  settingsStore.setState(changes);
  await set(SETTINGS_KEY, settingsStore.getState());
}
