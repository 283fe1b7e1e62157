import { Platform } from 'react-native';
import { storeBillingModule } from 'swarmlens-store-billing';
import { getStoreProducts } from '../../types/storeProducts';
import { createStoreBilling } from './nativeBillingAdapter';

declare const process: { env: Record<string, string | undefined> };

export const nativeBilling = createStoreBilling({
  nativeModule: storeBillingModule,
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  // Babel inlines each variable at build time, so each must be written out in full.
  products: getStoreProducts({
    SWARMLENS_APP_STORE_MONTHLY_PRODUCT_ID: process.env.SWARMLENS_APP_STORE_MONTHLY_PRODUCT_ID,
    SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID: process.env.SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID,
    SWARMLENS_GOOGLE_PLAY_PRODUCT_ID: process.env.SWARMLENS_GOOGLE_PLAY_PRODUCT_ID,
  }),
});
