import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { PREMIUM_ENTITLEMENT, TRIAL_BUTTON } from '../../../dev/testing/paywallSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';

async function openSettings({ isPremium = false } = {}) {
  const services = createFakeServices();
  if (isPremium) services.api.entitlement = PREMIUM_ENTITLEMENT;
  await renderApp({ services });
  await pressControl('Settings');
  return services;
}

test('shows a subscriber the plan and its renewal date', async () => {
  await openSettings({ isPremium: true });

  expect(screen.getByText('Annual plan')).toBeOnTheScreen();
  expect(screen.getByText('Renews on January 10, 2028 unless canceled')).toBeOnTheScreen();
});

test('Manage subscription opens the store’s page', async () => {
  const { billing, links } = await openSettings({ isPremium: true });

  await pressControl(/^Manage subscription/);

  expect(links.openedUrls).toEqual([billing.getManageSubscriptionUrl()]);
});

test('closing the paywall returns to Settings', async () => {
  await openSettings();
  await pressControl(/^Get Premium/);

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: /^Get Premium/ })).toBeOnTheScreen();
});

test('a purchase returns to Settings, which shows the plan', async () => {
  const { api } = await openSettings();
  api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);
  await pressControl(/^Get Premium/);
  await pressControl(TRIAL_BUTTON);

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: /^Manage subscription/ })).toBeOnTheScreen();
});

test('Restore purchases confirms a restored subscription', async () => {
  const { api, billing } = await openSettings();
  await billing.startSubscription('annual');
  api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

  await pressControl('Restore purchases');

  expect(screen.getByRole('heading', { name: 'Premium restored' })).toBeOnTheScreen();
});

test.each([
  ['network_error', 'Found, but not confirmed yet'],
  ['invalid_receipt', 'That subscription isn’t active'],
] as const)('Restore purchases reports %s', async (failure, expectedTitle) => {
  const { api, billing } = await openSettings();
  await billing.startSubscription('annual');
  api.receiptRoute.failWith(failure);

  await pressControl('Restore purchases');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
