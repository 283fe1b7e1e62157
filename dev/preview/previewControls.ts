import type { PhotoObservation } from '../../server/vision/photoObservation';
import type { PurchaseOutcome } from '../../src/types/billing';
import type { PhotoDirectory } from '../../src/types/photo';
import type { HapticEvent, LocalNotification, ShareContent } from '../../src/types/services';
import type { PermissionStatus } from '../fakes/FakePermission';
import type { PickOutcome } from '../fakes/FakePhotoPicker';
import type { ModelScript } from '../server/scanScript';

/** An image and each model's reading of it, in its pixels. A null reading gives `unsure`. */
export type Sample = {
  url: string;
  observationA: PhotoObservation | null;
  observationB: PhotoObservation | null;
};

export type PreviewSettings = {
  /** File names in dev/samples. */
  insectSampleFile: string;
  wingsSampleFile: string;
  /** Replaces the sample of both modes. Its `url` is a data URL. */
  customSample: Sample | null;
  /** A null call or length keeps the value of the sample's observation. */
  modelACall: ModelScript['call'];
  modelBCall: ModelScript['call'];
  modelALengthMm: number | null;
  modelBLengthMm: number | null;
  latencyMs: number;

  isOffline: boolean;
  isStorageFull: boolean;
  isCameraAvailable: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  pickOutcome: PickOutcome;
  /** Local time as `yyyy-MM-ddTHH:mm`, from which the clock runs. Null is the real time. */
  date: string | null;
  /** Null follows the browser. */
  colorScheme: 'light' | 'dark' | null;
  fontScale: number;

  purchaseOutcome: PurchaseOutcome['status'];
  isStoreUnreachable: boolean;
  isTrialEligible: boolean;
  storeLatencyMs: number;
};

/** What the app has done since the page loaded. */
export type PreviewRecords = {
  openedUrls: string[];
  appSettingsOpenCount: number;
  sharedContents: ShareContent[];
  scheduledNotifications: LocalNotification[];
  hapticEvents: HapticEvent[];
  temporaryFileCount: number;
};

/** `window.preview` of phone.html. Every argument and result can cross into Playwright. */
export interface PreviewControls {
  /** Mounts the app on a page that was opened with `MANUAL_LAUNCH_PARAMETER`. */
  launchApp(): Promise<void>;
  /** Resolves when the app has hidden the splash screen. */
  waitUntilLoaded(): Promise<void>;
  getSettings(): Promise<PreviewSettings>;
  updateSettings(changes: Partial<PreviewSettings>): Promise<void>;
  getRecords(): Promise<PreviewRecords>;

  getInstallId(): Promise<string>;
  /** Whether the fake store account has an active subscription. */
  isSubscribed(): Promise<boolean>;
  /** Starts or lapses the subscription, posts its receipt, and foregrounds the app. */
  setPremium(isPremium: boolean): Promise<void>;
  approvePendingPurchase(): Promise<void>;

  enterBackground(): Promise<void>;
  enterForeground(): Promise<void>;
  pressNotification(): Promise<void>;

  getStorageItems(): Promise<Record<string, string>>;
  /** The app reads storage at launch, so seed before `launchApp` or reload afterwards. */
  seedStorageItems(items: Record<string, string>): Promise<void>;
  listPhotoFiles(directory: PhotoDirectory): Promise<string[]>;
  /** Writes `sampleFile`, by default the whole termite, under each of `fileNames`. */
  seedPhotoFiles(
    directory: PhotoDirectory,
    fileNames: string[],
    sampleFile?: string,
  ): Promise<void>;

  /** Deletes storage and photos, as an uninstall does. Reload afterwards. */
  uninstallApp(): Promise<void>;
  /** Also deletes the store account and the settings. Reload afterwards. */
  resetPreview(): Promise<void>;
}

/** With this query parameter, phone.html waits for `launchApp`. */
export const MANUAL_LAUNCH_PARAMETER = 'manualLaunch';

declare global {
  interface Window {
    /** Resolves once the stored settings and photo files are loaded. */
    preview: Promise<PreviewControls>;
  }
}
