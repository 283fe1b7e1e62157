import type { PlanId } from './entitlement';

export type StoreProducts = {
  /** One auto-renewable subscription per plan, in the same subscription group. */
  appStoreProductIds: Record<PlanId, string>;
  /** One subscription, whose base plan IDs are the `PlanId` values. */
  googlePlayProductId: string;
};

type ProductSettings = Partial<
  Record<
    | 'SWARMLENS_APP_STORE_MONTHLY_PRODUCT_ID'
    | 'SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID'
    | 'SWARMLENS_GOOGLE_PLAY_PRODUCT_ID',
    string | undefined
  >
>;

/** Shared by the app and the server, so that their defaults cannot differ. */
export function getStoreProducts(settings: ProductSettings): StoreProducts {
  return {
    appStoreProductIds: {
      monthly: settings.SWARMLENS_APP_STORE_MONTHLY_PRODUCT_ID?.trim() || 'premium_monthly',
      annual: settings.SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID?.trim() || 'premium_annual',
    },
    googlePlayProductId: settings.SWARMLENS_GOOGLE_PLAY_PRODUCT_ID?.trim() || 'premium',
  };
}
