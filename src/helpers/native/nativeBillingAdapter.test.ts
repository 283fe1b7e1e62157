import type { PurchaseResult, StoreOffer, StoreTransaction } from 'swarmlens-store-billing';
import type { StoreName } from '../../types/entitlement';
import { getStoreProducts } from '../../types/storeProducts';
import { createStoreBilling } from './nativeBillingAdapter';

const FULL_PRICE = { displayPrice: '19,99 €', price: 19.99, period: 'P1Y', cycleCount: 0 };
const FREE_WEEK = { displayPrice: 'Free', price: 0, period: 'P1W', cycleCount: 1 };
const DISCOUNT = { displayPrice: '9,99 €', price: 9.99, period: 'P1Y', cycleCount: 1 };
const PAID = { id: 'id', productId: 'premium', receipt: 'token', isPaid: true };
const UNPAID = { ...PAID, isPaid: false };
const PURCHASE = { store: 'google_play', receipt: 'token', transactionId: 'id' } as const;

function buildOffer(offerToken = 'base', phases = [FULL_PRICE]): StoreOffer {
  return { productId: 'premium', basePlanId: 'annual', offerToken, phases };
}

function buildBilling({
  store = 'google_play' as StoreName,
  offers = [buildOffer()],
  purchaseResult = { status: 'completed', transactions: [PAID] } as PurchaseResult,
  transactions = [] as StoreTransaction[],
} = {}) {
  const removeListener = jest.fn();
  const nativeModule = {
    getOffers: jest.fn(async () => offers),
    purchaseProduct: jest.fn(async () => purchaseResult),
    getTransactions: jest.fn(async () => transactions),
    syncTransactions: jest.fn(async () => {}),
    finishTransaction: jest.fn(async () => {}),
    onTransactionsChanged: jest.fn().mockReturnValue({ remove: removeListener }),
  };
  const billing = createStoreBilling({ nativeModule, store, products: getStoreProducts({}) });
  return { billing, nativeModule, removeListener };
}

describe('getPlans', () => {
  test('maps App Store products to plans with their localized prices', async () => {
    const offers = [
      { productId: 'premium_annual', phases: [FREE_WEEK, FULL_PRICE] },
      { productId: 'premium_monthly', phases: [{ ...FULL_PRICE, displayPrice: '5 €', price: 5 }] },
    ];
    const { billing } = buildBilling({ store: 'app_store', offers });

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '5 €', price: 5, trial: null },
      { id: 'annual', displayPrice: '19,99 €', price: 19.99, trial: { count: 1, unit: 'week' } },
    ]);
  });

  test.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P1M', 2, { count: 2, unit: 'month' }],
    ['P1W3D', 1, null],
  ])('reads a free phase of %s × %i as trial %j', async (period, cycleCount, trial) => {
    const offers = [buildOffer('trial', [{ ...FREE_WEEK, period, cycleCount }, FULL_PRICE])];

    expect(await buildBilling({ offers }).billing.getPlans()).toMatchObject([{ trial }]);
  });

  test('does not present a paid introductory price as a trial', async () => {
    const offers = [buildOffer('discount', [DISCOUNT, FULL_PRICE])];

    expect(await buildBilling({ offers }).billing.getPlans()).toMatchObject([
      { price: 19.99, trial: null },
    ]);
  });

  test('rejects when the store returns no offer', async () => {
    await expect(buildBilling({ offers: [] }).billing.getPlans()).rejects.toThrow('no offer');
  });
});

describe('purchasePlan', () => {
  test.each([
    ['trial', [buildOffer(), buildOffer('trial', [FREE_WEEK, FULL_PRICE])]],
    ['base', [buildOffer('discount', [DISCOUNT, FULL_PRICE]), buildOffer()]],
  ])('buys the %s offer, whose terms the paywall states', async (expectedToken, offers) => {
    const { billing, nativeModule } = buildBilling({ offers });

    await billing.purchasePlan('annual');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('premium', expectedToken);
  });

  test('returns the receipt of a paid purchase', async () => {
    expect(await buildBilling().billing.purchasePlan('annual')).toEqual({
      status: 'purchased',
      purchase: PURCHASE,
    });
  });

  test('reports an unpaid purchase as pending', async () => {
    const purchaseResult: PurchaseResult = { status: 'completed', transactions: [UNPAID] };

    expect(await buildBilling({ purchaseResult }).billing.purchasePlan('annual')).toEqual({
      status: 'pending',
    });
  });

  test.each(['pending', 'cancelled', 'refused'] as const)('reports status %s', async (status) => {
    const { billing } = buildBilling({ purchaseResult: { status, transactions: [] } });

    expect(await billing.purchasePlan('annual')).toEqual({ status });
  });

  test('returns the existing purchase when the product is already owned', async () => {
    const purchaseResult: PurchaseResult = { status: 'already_owned', transactions: [] };
    const { billing } = buildBilling({ purchaseResult, transactions: [PAID] });

    expect(await billing.purchasePlan('annual')).toMatchObject({ purchase: PURCHASE });
  });

  test('rejects a plan that the store does not offer', async () => {
    await expect(buildBilling().billing.purchasePlan('monthly')).rejects.toThrow('monthly');
  });
});

test('getCurrentEntitlement ignores unpaid purchases and other products', async () => {
  const { billing } = buildBilling({ transactions: [UNPAID, { ...PAID, productId: 'coins' }] });

  expect(await billing.getCurrentEntitlement()).toBeNull();
});

test('getCurrentEntitlement does not synchronize, which could show a prompt', async () => {
  const { billing, nativeModule } = buildBilling({ transactions: [PAID] });

  expect(await billing.getCurrentEntitlement()).toEqual(PURCHASE);
  expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
});

test('restorePurchases returns the purchase that synchronizing delivers', async () => {
  const transactions: StoreTransaction[] = [];
  const { billing, nativeModule } = buildBilling({ transactions });
  nativeModule.syncTransactions.mockImplementation(async () => void transactions.push(PAID));

  expect(await billing.restorePurchases()).toEqual(PURCHASE);
});

test('finishPurchase finishes the transaction by its ID', async () => {
  const { billing, nativeModule } = buildBilling();

  await billing.finishPurchase(PURCHASE);

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith('id');
});

test('unsubscribing removes the native listener', () => {
  const { billing, removeListener } = buildBilling();
  const unsubscribe = billing.subscribeToPurchases(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
