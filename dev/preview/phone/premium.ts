import { z } from 'zod';
import { API_PATH } from '../apiPath';
import type { PreviewServices } from './createPreviewServices';

const INSTALL_KEY = 'install';
const installRecordSchema = z.object({ data: z.object({ id: z.uuid() }) });

/** Creates the app's install record when it has none yet, so Premium can be set before launch. */
export async function getInstallId(services: PreviewServices): Promise<string> {
  const record = (await services.storage.getMany([INSTALL_KEY]))[INSTALL_KEY];
  if (record) return installRecordSchema.parse(JSON.parse(record)).data.id;

  const data = { id: services.generateUuid(), createdAt: services.clock.now().toISOString() };
  await services.storage.setItems({ [INSTALL_KEY]: JSON.stringify({ schemaVersion: 1, data }) });
  return data.id;
}

/** Posts the receipt itself, so that the control also works while the phone is offline. */
export async function setPremium(services: PreviewServices, isPremium: boolean): Promise<void> {
  const { billing, lifecycle } = services;
  const purchase = await (isPremium
    ? billing.startSubscription('monthly')
    : billing.lapseSubscription());
  if (!purchase) return;

  const response = await fetch(`${API_PATH}/entitlement/${await getInstallId(services)}/receipt`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ store: purchase.store, receipt: purchase.receipt }),
  });
  // The server ends the subscription of an expired receipt, and then rejects the receipt.
  const expectedStatus = isPremium ? 200 : 422;
  if (response.status !== expectedStatus) {
    throw new Error(`receipt route returned ${response.status}: ${await response.text()}`);
  }
  lifecycle.enterForeground();
}
