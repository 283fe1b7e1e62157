import type { Sign } from './checklist';
import type { LocalPhoto } from './photo';
import type { Scan, ScanMode, ScanSetup } from './scan';

/** `upload` is a photo that the server refused for quota. It waits beneath the paywall. */
export type PaywallOrigin = 'quota' | 'upload' | 'retake' | 'history' | 'save' | 'settings';

export type RouteParams = {
  Home: undefined;
  Scale: { mode: ScanMode };
  Capture: { setup: ScanSetup };
  /** `photo` is the temporary upload file. A retry of the same photo repeats `requestId`. */
  Analyzing: { setup: ScanSetup; photo: LocalPhoto; requestId: string };
  /** `imageUri` is the temporary upload file, which this screen deletes when the user leaves. */
  Result: { scan: Scan; imageUri: string };
  SavedResult: { scanId: string };
  /** `resumeMode` is the scan to start after a purchase. */
  Paywall: { origin: PaywallOrigin; resumeMode?: ScanMode };
  Checklist: undefined;
  SignDetail: { sign: Sign };
  EntryEditor: { sign: Sign; entryId?: string };
  Calendar: undefined;
  History: undefined;
  Guidance: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  License: { name: string; text: string };
};
