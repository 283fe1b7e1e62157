import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { storeReceiptSchema, type Entitlement } from '../../src/types/entitlement';
import { parseInput, uuidSchema } from '../http/parseInput';
import type { FreeScanQuota } from './FreeScanQuota';
import type { SubscriptionService } from './SubscriptionService';

const paramsSchema = z.object({ installId: uuidSchema });

type EntitlementRouteOptions = { subscriptions: SubscriptionService; quota: FreeScanQuota };

export async function entitlementRoutes(
  server: FastifyInstance,
  { subscriptions, quota }: EntitlementRouteOptions,
): Promise<void> {
  async function getEntitlement(installId: string): Promise<Entitlement> {
    const subscription = await subscriptions.getActiveSubscription(installId);
    return {
      isPremium: subscription !== null,
      plan: subscription?.plan ?? null,
      expiresAt: subscription ? new Date(subscription.expiresAtMs).toISOString() : null,
      freeUsed: quota.getFreeUsed(installId),
    };
  }

  server.get('/entitlement/:installId', async (request, reply) => {
    const { installId } = parseInput(paramsSchema, request.params);
    reply.header('Cache-Control', 'no-store');
    return getEntitlement(installId);
  });

  // Rate limited because each receipt spends some of the store's API quota.
  server.post('/entitlement/:installId/receipt', { config: { rateLimit: {} } }, async (request) => {
    const { installId } = parseInput(paramsSchema, request.params);
    await subscriptions.submitReceipt(installId, parseInput(storeReceiptSchema, request.body));
    return getEntitlement(installId);
  });
}
