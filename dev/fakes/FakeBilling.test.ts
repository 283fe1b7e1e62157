import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

function buildBilling({ storage = new InMemoryKeyValueStore(), clock = new FakeClock() } = {}) {
  return new FakeBilling({ clock, storage });
}

test('a subscription survives a relaunch on the same storage', async () => {
  const storage = new InMemoryKeyValueStore();
  const purchase = await buildBilling({ storage }).startSubscription('monthly');

  expect(await buildBilling({ storage }).getCurrentEntitlement()).toEqual(purchase);
});

test('the annual trial expires after seven days on the injected clock', async () => {
  const clock = new FakeClock(new Date(2027, 0, 10));
  const billing = buildBilling({ clock });
  await billing.purchasePlan('annual');

  clock.setDate(new Date(2027, 0, 18));

  expect(await billing.getCurrentEntitlement()).toBeNull();
});

test('a pending purchase grants no subscription', async () => {
  const billing = buildBilling();
  billing.nextOutcome = 'pending';

  await billing.purchasePlan('annual');

  expect(await billing.getCurrentEntitlement()).toBeNull();
});

test('approving a pending purchase notifies subscribers', async () => {
  const billing = buildBilling();
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);
  billing.nextOutcome = 'pending';
  await billing.purchasePlan('annual');

  await billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
});
