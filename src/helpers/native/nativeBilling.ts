import { Platform } from 'react-native';
import { storeBillingModule } from 'swarmlens-store-billing';
import { getStoreProducts } from '../../types/storeProducts';
import { createStoreBilling } from './nativeBillingAdapter';

export const nativeBilling = createStoreBilling({
  nativeModule: storeBillingModule,
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  products: getStoreProducts({}),
});
