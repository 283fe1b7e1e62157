import type { ComponentType } from 'react';
import type { Api } from './api';
import type { Billing } from './billing';
import type { CameraViewProps } from './camera';
import type { ImageEditor, PhotoFiles, PhotoPicker } from './photo';

type Unsubscribe = () => void;

export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Permission {
  /** Reads the status without a prompt. */
  isGranted(): Promise<boolean>;
  /** Prompts when the system still allows it, and resolves to whether access is granted. */
  request(): Promise<boolean>;
}

export type LocalNotification = { id: string; title: string; body: string; fireAt: Date };

export interface Notifications {
  permission: Permission;
  /** Replaces a notification with the same `id`. Rejects when `fireAt` is not in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}

/** A JPEG at `uri`, which the recipient receives as `fileName`. */
export type ShareAttachment = { uri: string; fileName: string };
export type ShareContent = { title: string; message: string; attachments: ShareAttachment[] };

export interface Sharing {
  /** Opens the system share sheet. Resolves when the user dismisses it, too. */
  shareContent(content: ShareContent): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Lifecycle {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type HapticEvent = 'shutter' | 'verdict';

export type AppInfo = { version: string; termsUrl: string; privacyUrl: string };

/** Everything outside the JavaScript runtime. An entry point passes it to `App`. */
export interface AppServices {
  api: Api;
  appInfo: AppInfo;
  billing: Billing;
  CameraView: ComponentType<CameraViewProps>;
  cameraPermission: Permission;
  clock: { now(): Date };
  haptics: { play(event: HapticEvent): void };
  imageEditor: ImageEditor;
  lifecycle: Lifecycle;
  links: Links;
  network: { isConnected(): Promise<boolean> };
  notifications: Notifications;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  splash: { hide(): Promise<void> };
  storage: KeyValueStore;
  generateUuid: () => string;
  /** A hook that returns the system text size: 1 is the default, 2 is 200%. */
  useFontScale: () => number;
}
