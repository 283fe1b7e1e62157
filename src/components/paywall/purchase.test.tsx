import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import {
  openQuotaPaywall,
  PREMIUM_ENTITLEMENT,
  TRIAL_BUTTON,
} from '../../../dev/testing/paywallSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    const { billing } = await openQuotaPaywall();
    billing.nextOutcome = 'cancelled';
    fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

    await pressControl(/^Subscribe/);

    expect(billing.requestedPlanIds).toEqual(['monthly']);
  });

  test('locks the controls while the store sheet is open', async () => {
    const { billing } = await openQuotaPaywall();
    jest.spyOn(billing, 'purchasePlan').mockReturnValue(new Promise(() => {}));

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
  });

  test('grants nothing until the server answers', async () => {
    const { api } = await openQuotaPaywall();
    api.receiptRoute.holdResponse();

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('button', { name: 'Confirming your purchase…' })).toBeDisabled();
  });

  test('shows the plan and its renewal date once confirmed', async () => {
    const { api } = await openQuotaPaywall();
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
    expect(screen.getByText('Renews on January 10, 2028 unless canceled')).toBeOnTheScreen();
  });

  test('continues with the scan that opened the paywall', async () => {
    const { api } = await openQuotaPaywall();
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);
    await pressControl(TRIAL_BUTTON);

    await pressControl('Continue');

    expect(await screen.findByRole('heading', { name: 'Check wings' })).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Purchase canceled'],
    ['refused', 'The store declined the purchase'],
  ] as const)('that is %s leaves the offer open', async (outcome, expectedText) => {
    const { billing } = await openQuotaPaywall();
    billing.nextOutcome = outcome;

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test('that loses the store shows an error', async () => {
    const { billing } = await openQuotaPaywall();
    billing.isStoreReachable = false;

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/The purchase didn’t finish/);
  });

  test('that the server rejects shows an error', async () => {
    const { api } = await openQuotaPaywall();
    api.receiptRoute.failWith('invalid_receipt');

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t confirm this purchase/);
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const services = await openQuotaPaywall();
    services.billing.nextOutcome = 'pending';
    await pressControl(TRIAL_BUTTON);
    return services;
  }

  test('says that it waits for approval', async () => {
    await startPendingPurchase();

    expect(screen.getByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
  });

  test('turns Premium on when it is approved', async () => {
    const { api, billing } = await startPendingPurchase();
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await act(() => billing.approvePendingPurchase());

    expect(await screen.findByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
  });
});

describe('an unverified purchase', () => {
  async function purchaseDuringOutage() {
    const services = await openQuotaPaywall();
    services.api.receiptRoute.failWith('store_unavailable');
    await pressControl(TRIAL_BUTTON);
    return services;
  }

  test('replaces the plans', async () => {
    await purchaseDuringOutage();

    expect(screen.getByRole('heading', { name: 'Your purchase is safe' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('is confirmed by Try again', async () => {
    const { api } = await purchaseDuringOutage();
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
  });

  test('reports a failed Try again', async () => {
    const { api } = await purchaseDuringOutage();
    api.receiptRoute.failWith('network_error');

    await pressControl('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/Still no answer/);
  });

  test('says why the plans return when the server rejects it', async () => {
    const { api } = await purchaseDuringOutage();
    api.receiptRoute.failWith('invalid_receipt');

    await pressControl('Try again');

    expect(screen.getByText(/this subscription isn’t active/)).toBeOnTheScreen();
  });

  test('is confirmed on return to the foreground', async () => {
    const { api, lifecycle } = await purchaseDuringOutage();
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await act(async () => lifecycle.enterForeground());

    expect(await screen.findByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
  });

  test('is confirmed at the next launch', async () => {
    const services = await purchaseDuringOutage();
    services.api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await renderApp({ services });
    await pressControl('Check wings');

    expect(await screen.findByRole('heading', { name: 'Check wings' })).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('turns Premium on for a subscribed account', async () => {
    const { api, billing } = await openQuotaPaywall();
    await billing.startSubscription('annual');
    api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);

    await pressControl('Restore');

    expect(screen.getByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openQuotaPaywall();

    await pressControl('Restore');

    expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  });

  test('does not report an unreachable store as nothing to restore', async () => {
    const services = createFakeServices();
    services.billing.isStoreReachable = false;
    await openQuotaPaywall(services);

    await pressControl('Restore');

    expect(screen.getByRole('heading', { name: 'Couldn’t restore' })).toBeOnTheScreen();
  });
});
