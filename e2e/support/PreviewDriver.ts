import type { Page } from '@playwright/test';
import {
  MANUAL_LAUNCH_PARAMETER,
  type PreviewControls,
  type PreviewSettings,
} from '../../dev/preview/previewControls';

type OpenOptions = Partial<PreviewSettings> & {
  isPremium?: boolean;
  /** Seeds storage or photo files before the app reads them. */
  beforeLaunch?: () => Promise<void>;
};

type UntypedControl = (...values: unknown[]) => Promise<unknown>;

const TEST_SETTINGS: Partial<PreviewSettings> = { latencyMs: 0, storeLatencyMs: 0 };

/** Calls `window.preview` of phone.html from a test. */
export class PreviewDriver implements PreviewControls {
  launchApp = this.bindControl('launchApp');
  waitUntilLoaded = this.bindControl('waitUntilLoaded');
  getSettings = this.bindControl('getSettings');
  updateSettings = this.bindControl('updateSettings');
  getRecords = this.bindControl('getRecords');
  getInstallId = this.bindControl('getInstallId');
  isSubscribed = this.bindControl('isSubscribed');
  setPremium = this.bindControl('setPremium');
  approvePendingPurchase = this.bindControl('approvePendingPurchase');
  enterBackground = this.bindControl('enterBackground');
  enterForeground = this.bindControl('enterForeground');
  pressNotification = this.bindControl('pressNotification');
  getStorageItems = this.bindControl('getStorageItems');
  seedStorageItems = this.bindControl('seedStorageItems');
  listPhotoFiles = this.bindControl('listPhotoFiles');
  seedPhotoFiles = this.bindControl('seedPhotoFiles');
  uninstallApp = this.bindControl('uninstallApp');
  resetPreview = this.bindControl('resetPreview');

  constructor(private readonly page: Page) {}

  /** Loads the phone page, applies the settings, launches the app and waits until it has loaded. */
  async openApp({ isPremium, beforeLaunch, ...settings }: OpenOptions = {}): Promise<void> {
    await this.page.goto(`/phone.html?${MANUAL_LAUNCH_PARAMETER}`);
    await this.updateSettings({ ...TEST_SETTINGS, ...settings });
    await beforeLaunch?.();
    if (isPremium) await this.setPremium(true);
    await this.launchApp();
    await this.waitUntilLoaded();
  }

  /** Keeps storage, photo files, the store account and the settings. Clears the records. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  private bindControl<Name extends keyof PreviewControls>(name: Name): PreviewControls[Name] {
    const callControl: UntypedControl = (...values) =>
      this.page.evaluate<unknown, { name: keyof PreviewControls; values: unknown[] }>(
        async (call) => {
          const controls = await window.preview;
          return (controls[call.name] as UntypedControl)(...call.values);
        },
        { name, values },
      );
    return callControl as PreviewControls[Name];
  }
}
