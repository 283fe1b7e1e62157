import { Appearance } from 'react-native';
import type { PreviewSettings } from '../previewControls';
import type { PreviewServices } from './createPreviewServices';
import type { SettingsStore } from './settingsStore';

/** Applies the settings to the fakes, now and after every change. */
export function bindSettings(settingsStore: SettingsStore, services: PreviewServices): void {
  const { billing, clock, network, photoFiles, storage } = services;

  function applySettings(settings: PreviewSettings, previousSettings?: PreviewSettings): void {
    network.isOnline = !settings.isOffline;
    storage.shouldFailWrites = settings.isStorageFull;
    photoFiles.shouldFailWrites = settings.isStorageFull;
    billing.nextOutcome = settings.purchaseOutcome;
    billing.isStoreReachable = !settings.isStoreUnreachable && !settings.isOffline;
    billing.isTrialEligible = settings.isTrialEligible;
    billing.latencyMs = settings.storeLatencyMs;
    Appearance.setColorScheme(settings.colorScheme ?? 'unspecified');
    if (settings.date !== previousSettings?.date) {
      clock.setDate(new Date(settings.date ?? Date.now()));
    }
  }

  applySettings(settingsStore.getState());
  settingsStore.subscribe(applySettings);
}
