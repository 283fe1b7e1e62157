import { addDays, addMonths, addYears } from 'date-fns';
import type { Billing, Plan, PurchaseOutcome, StorePurchase } from '../../src/types/billing';
import type { PlanId } from '../../src/types/entitlement';
import type { AppServices, KeyValueStore } from '../../src/types/services';
import { decodeFakeReceipt, encodeFakeReceipt, type FakeSubscription } from './fakeReceipt';
import { ListenerSet } from './ListenerSet';

const RECEIPT_STORAGE_KEY = 'fake-billing-receipt';
const TRIAL_DAY_COUNT = 7;

type FakeBillingDependencies = Pick<AppServices, 'clock' | 'storage'>;

function buildPurchase(subscription: FakeSubscription): StorePurchase {
  return {
    store: 'app_store',
    receipt: encodeFakeReceipt(subscription),
    transactionId: `${subscription.storeReference}:${subscription.expiresAt}`,
  };
}

/** A store account. Its subscription lives in `storage`, so it survives a relaunch. */
export class FakeBilling implements Billing {
  /** The outcome of every `purchasePlan` call until it is set again. */
  nextOutcome: PurchaseOutcome['status'] = 'purchased';
  isStoreReachable = true;
  isTrialEligible = true;
  latencyMs = 0;
  readonly requestedPlanIds: PlanId[] = [];
  readonly finishedPurchases: StorePurchase[] = [];

  private pendingPlanId: PlanId | null = null;
  private readonly listeners = new ListenerSet();
  private readonly clock: AppServices['clock'];
  private readonly storage: KeyValueStore;

  constructor({ clock, storage }: FakeBillingDependencies) {
    this.clock = clock;
    this.storage = storage;
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    const trial = this.isTrialEligible ? ({ count: TRIAL_DAY_COUNT, unit: 'day' } as const) : null;
    return [
      { id: 'annual', displayPrice: '$19.99', price: 19.99, trial },
      { id: 'monthly', displayPrice: '$4.99', price: 4.99, trial: null },
    ];
  }

  async purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    this.requestedPlanIds.push(planId);
    await this.connectToStore();
    const status = this.nextOutcome;
    if (status === 'purchased') return { status, purchase: await this.startSubscription(planId) };
    if (status === 'pending') this.pendingPlanId = planId;
    return { status };
  }

  restorePurchases(): Promise<StorePurchase | null> {
    return this.getCurrentEntitlement();
  }

  async getCurrentEntitlement(): Promise<StorePurchase | null> {
    await this.connectToStore();
    return this.getActivePurchase();
  }

  async finishPurchase(purchase: StorePurchase): Promise<void> {
    await this.connectToStore();
    this.finishedPurchases.push(purchase);
  }

  subscribeToPurchases(listener: () => void): () => void {
    return this.listeners.addListener(listener);
  }

  getManageSubscriptionUrl(): string {
    return 'https://apps.apple.com/account/subscriptions';
  }

  /** Reads the account without the latency and failures of the store connection. */
  async getActivePurchase(): Promise<StorePurchase | null> {
    const subscription = await this.readSubscription();
    const isActive = subscription !== null && new Date(subscription.expiresAt) > this.clock.now();
    return isActive ? buildPurchase(subscription) : null;
  }

  /** Subscribes the account without the app's involvement, as a purchase on another phone does. */
  async startSubscription(planId: PlanId): Promise<StorePurchase> {
    const previousSubscription = await this.readSubscription();
    return this.writeSubscription({
      storeReference:
        previousSubscription?.storeReference ?? `fake-${Math.random().toString(36).slice(2)}`,
      plan: planId,
      expiresAt: this.computeExpiryDate(planId).toISOString(),
    });
  }

  async approvePendingPurchase(): Promise<void> {
    if (this.pendingPlanId === null) throw new Error('FakeBilling has no pending purchase');
    await this.startSubscription(this.pendingPlanId);
    this.pendingPlanId = null;
    this.listeners.notifyListeners();
  }

  /** Returns the expired receipt, or null when the account never subscribed. */
  async lapseSubscription(): Promise<StorePurchase | null> {
    const subscription = await this.readSubscription();
    // The epoch is in the past for the server's clock too, whatever the injected clock reads.
    const expiresAt = new Date(0).toISOString();
    return subscription && this.writeSubscription({ ...subscription, expiresAt });
  }

  private computeExpiryDate(planId: PlanId): Date {
    const now = this.clock.now();
    if (planId === 'monthly') return addMonths(now, 1);
    return this.isTrialEligible ? addDays(now, TRIAL_DAY_COUNT) : addYears(now, 1);
  }

  private async connectToStore(): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, this.latencyMs));
    }
    if (!this.isStoreReachable) throw new Error('FakeBilling.isStoreReachable is false');
  }

  private async readSubscription(): Promise<FakeSubscription | null> {
    const receipt = (await this.storage.getMany([RECEIPT_STORAGE_KEY]))[RECEIPT_STORAGE_KEY];
    return receipt ? decodeFakeReceipt(receipt) : null;
  }

  private async writeSubscription(subscription: FakeSubscription): Promise<StorePurchase> {
    const purchase = buildPurchase(subscription);
    await this.storage.setItem(RECEIPT_STORAGE_KEY, purchase.receipt);
    return purchase;
  }
}
