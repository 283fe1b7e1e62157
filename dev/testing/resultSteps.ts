import type { Entitlement } from '../../src/types/entitlement';
import type { IdentifyResponse, ScanMode } from '../../src/types/scan';
import { buildEntitlement } from './builders';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { completeScan } from './scanSteps';

type ResultOptions = {
  mode?: ScanMode;
  response?: IdentifyResponse;
  entitlement?: Partial<Entitlement>;
};

/** Launches the app and completes one scan, by default a free user's TERMITE. */
export async function openResult({
  entitlement,
  ...scan
}: ResultOptions = {}): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.entitlement = buildEntitlement(entitlement);
  await renderApp({ services });
  await completeScan(services, scan);
  return services;
}
