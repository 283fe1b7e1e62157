import type { PreviewControls } from '../previewControls';
import { fetchBlob } from './canvas';
import type { PreviewServices } from './createPreviewServices';
import { getInstallId, setPremium } from './premium';
import { getBundledSample } from './samples';
import { DEFAULT_SETTINGS, updateSettings, type SettingsStore } from './settingsStore';

export function createPreviewControls(
  services: PreviewServices,
  settingsStore: SettingsStore,
  mountApp: () => void,
): PreviewControls {
  const { billing, lifecycle, links, notifications, photoFiles, splash, storage } = services;

  async function uninstallApp(): Promise<void> {
    await Promise.all([storage.clearItems(), photoFiles.clearFiles()]);
  }

  return {
    launchApp: async () => mountApp(),
    waitUntilLoaded: () => splash.waitUntilHidden(),
    getSettings: async () => settingsStore.getState(),
    updateSettings: (changes) => updateSettings(settingsStore, changes),
    getRecords: async () => ({
      openedUrls: links.openedUrls,
      appSettingsOpenCount: links.appSettingsOpenCount,
      sharedContents: services.sharing.sharedContents,
      scheduledNotifications: notifications.scheduledNotifications,
      hapticEvents: services.haptics.playedEvents,
      temporaryFileCount: photoFiles.temporaryFiles.size,
    }),

    getInstallId: () => getInstallId(services),
    isSubscribed: async () => (await billing.getActivePurchase()) !== null,
    setPremium: (isPremium) => setPremium(services, isPremium),
    approvePendingPurchase: () => billing.approvePendingPurchase(),

    enterBackground: async () => lifecycle.enterBackground(),
    enterForeground: async () => lifecycle.enterForeground(),
    pressNotification: async () => notifications.press(),

    getStorageItems: () => storage.getAllItems(),
    seedStorageItems: (items) => storage.setItems(items),
    listPhotoFiles: (directory) => photoFiles.listFileNames(directory),
    async seedPhotoFiles(directory, fileNames, sampleFile = DEFAULT_SETTINGS.insectSampleFile) {
      const blob = await fetchBlob(getBundledSample(sampleFile).url);
      await photoFiles.writeFiles(blob, directory, fileNames);
    },

    uninstallApp,
    async resetPreview() {
      await uninstallApp();
      await services.billingStorage.clearItems();
      await updateSettings(settingsStore, DEFAULT_SETTINGS);
    },
  };
}
