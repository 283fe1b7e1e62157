import { buildEntitlement } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createEntitlementStore } from './entitlementStore';

const PREMIUM = buildEntitlement({ isPremium: true, expiresAt: '2027-02-01T00:00:00.000Z' });

function createEntitlement(services = createFakeServices()) {
  return { services, entitlement: createEntitlementStore(services, 'install-id') };
}

test('load restores cached Premium without a request', async () => {
  const { services, entitlement } = createEntitlement();
  entitlement.update(PREMIUM);
  const relaunchedEntitlement = createEntitlement(services).entitlement;

  await relaunchedEntitlement.load();

  expect(relaunchedEntitlement.getState()).toEqual(PREMIUM);
});

test('cached Premium ends at expiresAt while the server is unreachable', async () => {
  const { services, entitlement } = createEntitlement();
  entitlement.update(PREMIUM);
  services.clock.setDate(new Date('2027-02-01T00:00:01Z'));
  services.api.entitlementRoute.failWith('network_error');

  await entitlement.refresh();

  expect(entitlement.getState().isPremium).toBe(false);
});

test('a failed refresh keeps the cached entitlement', async () => {
  const { services, entitlement } = createEntitlement();
  entitlement.update({ freeUsed: 2 });
  services.api.entitlementRoute.failWith('timeout');

  await entitlement.refresh();

  expect(entitlement.getState().freeUsed).toBe(2);
});

test('a refresh that started before a purchase does not revoke it', async () => {
  const { services, entitlement } = createEntitlement();
  const response = services.api.entitlementRoute.holdResponse();
  const refresh = entitlement.refresh();
  entitlement.update(PREMIUM);

  response.respondWith(buildEntitlement());
  await refresh;

  expect(entitlement.getState().isPremium).toBe(true);
});
