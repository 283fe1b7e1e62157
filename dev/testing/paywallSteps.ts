import { FREE_SCAN_LIMIT } from '../../src/types/entitlement';
import { buildEntitlement } from './builders';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { pressControl } from './screenActions';

export const TRIAL_BUTTON = 'Start 7-day free trial';
export const PREMIUM_ENTITLEMENT = buildEntitlement({ isPremium: true, freeUsed: FREE_SCAN_LIMIT });

/** Launches the app with no free scan left, and asks for a wing scan. */
export async function openQuotaPaywall(services = createFakeServices()): Promise<FakeServices> {
  services.api.entitlement = buildEntitlement({ freeUsed: FREE_SCAN_LIMIT });
  await renderApp({ services });
  await pressControl('Check wings');
  return services;
}
