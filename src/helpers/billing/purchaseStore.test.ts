import { buildEntitlement } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createEntitlementStore } from '../entitlement/entitlementStore';
import { createPurchaseStore } from './purchaseStore';

const PREMIUM = buildEntitlement({ isPremium: true });

function buildStores() {
  const services = createFakeServices();
  const entitlement = createEntitlementStore(services, 'install-id');
  const purchase = createPurchaseStore(services, 'install-id', entitlement);
  const finishPurchase = jest.spyOn(services.billing, 'finishPurchase');
  return { ...services, entitlement, purchase, finishPurchase };
}

test('a confirmed purchase is finished', async () => {
  const { api, purchase, finishPurchase } = buildStores();
  api.receiptRoute.respondWith(PREMIUM);

  await purchase.purchasePlan('annual');

  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

test.each(['network_error', 'timeout', 'store_unavailable', 'rate_limited'] as const)(
  'a purchase stays unfinished and grants nothing after %s',
  async (failure) => {
    const { api, entitlement, purchase, finishPurchase } = buildStores();
    api.receiptRoute.failWith(failure);

    expect(await purchase.purchasePlan('annual')).toBe('unverified');
    expect(finishPurchase).not.toHaveBeenCalled();
    expect(entitlement.getState().isPremium).toBe(false);
  },
);

test('a failure to finish does not undo a confirmed purchase', async () => {
  const { api, purchase, finishPurchase } = buildStores();
  api.receiptRoute.respondWith(PREMIUM);
  finishPurchase.mockRejectedValue(new Error('finish failed'));

  expect(await purchase.purchasePlan('annual')).toBe('confirmed');
});

test('resubmit sends an unverified purchase even when the store is unreachable', async () => {
  const { api, billing, entitlement, purchase } = buildStores();
  api.receiptRoute.failWith('timeout');
  await purchase.purchasePlan('annual');
  billing.isStoreReachable = false;
  api.receiptRoute.respondWith(PREMIUM);

  await purchase.resubmit();

  expect(entitlement.getState().isPremium).toBe(true);
});

test('resubmit sends nothing without a purchase', async () => {
  const { api, purchase } = buildStores();

  await purchase.resubmit();

  expect(api.receiptRoute.requests).toEqual([]);
});

test('an outage during resubmit leaves a subscriber unchanged', async () => {
  const { api, billing, entitlement, purchase } = buildStores();
  entitlement.update(PREMIUM);
  await billing.startSubscription('annual');
  api.receiptRoute.failWith('store_unavailable');

  await purchase.resubmit();

  expect(entitlement.getState().isPremium).toBe(true);
  expect(purchase.getState().unverifiedPurchase).toBeNull();
});

test('a rejected receipt ends cached Premium that the server has revoked', async () => {
  const { api, billing, entitlement, purchase } = buildStores();
  entitlement.update(PREMIUM);
  await billing.startSubscription('annual');
  api.receiptRoute.failWith('invalid_receipt');

  await purchase.resubmit();

  expect(entitlement.getState().isPremium).toBe(false);
});
