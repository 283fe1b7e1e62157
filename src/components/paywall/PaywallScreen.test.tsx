import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildEntitlement } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { openQuotaPaywall, TRIAL_BUTTON } from '../../../dev/testing/paywallSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';

afterEach(() => jest.restoreAllMocks());

test('does not open by itself when no free scan is left', async () => {
  const services = createFakeServices();
  services.api.entitlement = buildEntitlement({ freeUsed: 3 });

  await renderApp({ services });

  expect(screen.queryByText('Swarmlens Premium')).toBeNull();
});

test('says why it opened and what stays free', async () => {
  await openQuotaPaywall();

  expect(screen.getByText('You’ve used your 3 free checks.')).toBeOnTheScreen();
  expect(screen.getByText('Always free')).toBeOnTheScreen();
});

test('preselects the annual plan, with its price, trial and saving', async () => {
  await openQuotaPaywall();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Annual, $19.99 per year, 7 days free, then yearly, Save 67%',
  );
  expect(screen.getByText(/^Free until January 17, then \$19\.99 a year\./)).toBeOnTheScreen();
});

test('states the terms of the selected plan', async () => {
  await openQuotaPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

  expect(screen.getByRole('button', { name: 'Subscribe for $4.99 a month' })).toBeEnabled();
  expect(screen.getByText(/Renews on February 10 unless you cancel/)).toBeOnTheScreen();
});

test('does not mention a trial to an ineligible account', async () => {
  const services = createFakeServices();
  services.billing.isTrialEligible = false;

  await openQuotaPaywall(services);

  expect(screen.getByRole('button', { name: 'Subscribe for $19.99 a year' })).toBeEnabled();
  expect(screen.queryByText(/trial|days free|Free until/)).toBeNull();
});

test('offers Close while the plans load', async () => {
  const services = createFakeServices();
  jest.spyOn(services.billing, 'getPlans').mockReturnValue(new Promise(() => {}));

  await openQuotaPaywall(services);

  expect(screen.getByRole('button', { name: 'Loading plans…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
});

test('shows an error and no price when the store is unreachable', async () => {
  const services = createFakeServices();
  services.billing.isStoreReachable = false;

  await openQuotaPaywall(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the store/);
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('Retry loads the plans once the store answers', async () => {
  const services = createFakeServices();
  services.billing.isStoreReachable = false;
  await openQuotaPaywall(services);
  services.billing.isStoreReachable = true;

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
] as const)('%s opens appInfo.%s', async (name, urlKey) => {
  const { links, appInfo } = await openQuotaPaywall();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(links.openedUrls).toEqual([appInfo[urlKey]]);
});

test('Close returns to Home', async () => {
  await openQuotaPaywall();

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Check wings' })).toBeOnTheScreen();
});

test('the Android back button from the History teaser returns to Home', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressControl(/^History/);
  await pressControl(/Premium/);
  await screen.findByText('Keep every check, with its photo.');

  await act(async () => addListener.mock.calls[0]![1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByRole('button', { name: 'Check wings' })).toBeOnTheScreen();
});
