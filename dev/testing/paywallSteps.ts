import { act, fireEvent, screen } from '@testing-library/react-native';
import { FREE_SCAN_LIMIT } from '../../src/types/entitlement';
import { buildEntitlement } from './builders';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';

export const TRIAL_BUTTON = 'Start 7-day free trial';
export const PREMIUM_ENTITLEMENT = buildEntitlement({ isPremium: true, freeUsed: FREE_SCAN_LIMIT });

/** Also waits for the promises that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Launches the app with no free scan left, and asks for a wing scan. */
export async function openQuotaPaywall(services = createFakeServices()): Promise<FakeServices> {
  services.api.entitlement = buildEntitlement({ freeUsed: FREE_SCAN_LIMIT });
  await renderApp({ services });
  await pressButton('Check wings');
  return services;
}
