import type { ReceiptVerifiers } from '../entitlements/receiptVerifier';
import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';
import type { StoreConfig } from './storeConfig';

/** Below the app's 15 s request timeout, so that the app receives `store_unavailable`. */
const STORE_TIMEOUT_MS = 10_000;

export function createReceiptVerifiers({ appStore, googlePlay }: StoreConfig): ReceiptVerifiers {
  const options = { fetch, timeoutMs: STORE_TIMEOUT_MS };
  return {
    ...(appStore && {
      app_store: createAppStoreVerifier(appStore, {
        ...options,
        checksCertificateRevocation: true,
      }),
    }),
    ...(googlePlay && { google_play: createGooglePlayVerifier(googlePlay, options) }),
  };
}
