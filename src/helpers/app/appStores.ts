import type { AppServices } from '../../types/services';
import { createPurchaseStore, type PurchaseStore } from '../billing/purchaseStore';
import { createLocationStore, type LocationStore } from '../calendar/locationStore';
import { createReminderStore, type ReminderStore } from '../calendar/reminderStore';
import { createChecklistStore, type ChecklistStore } from '../checklist/checklistStore';
import { createConsentStore, type ConsentStore } from '../consent/consentStore';
import { createEntitlementStore, type EntitlementStore } from '../entitlement/entitlementStore';
import { createHistoryStore, type HistoryStore } from '../history/historyStore';
import { loadInstallId } from './loadInstallId';
import { createToastStore, type ToastStore } from './toastStore';

export type AppStores = {
  installId: string;
  checklist: ChecklistStore;
  consent: ConsentStore;
  entitlement: EntitlementStore;
  history: HistoryStore;
  location: LocationStore;
  purchase: PurchaseStore;
  reminder: ReminderStore;
  toast: ToastStore;
};

/** Reads what Home needs from the device. It makes no network request. */
export async function loadAppStores(services: AppServices): Promise<AppStores> {
  const installId = await loadInstallId(services);
  const entitlement = createEntitlementStore(services, installId);
  const location = createLocationStore(services);
  const stores: AppStores = {
    installId,
    checklist: createChecklistStore(services),
    consent: createConsentStore(services),
    entitlement,
    history: createHistoryStore(services),
    location,
    purchase: createPurchaseStore(services, installId, entitlement),
    reminder: createReminderStore(services, location),
    toast: createToastStore(),
  };
  await Promise.all([
    stores.checklist.load(),
    stores.consent.load(),
    stores.entitlement.load(),
    stores.location.load(),
    stores.reminder.load(),
  ]);
  return stores;
}

/** Runs at launch and on each return to the foreground. A failed step is repeated next time. */
export async function synchronizeStores(stores: AppStores): Promise<void> {
  await Promise.allSettled([
    stores.entitlement.refresh().then(() => stores.purchase.resubmit()),
    stores.reminder.reconcile(),
  ]);
}

/** Keeps the install ID and the entitlement, so the free count and Premium stay. */
export async function clearAllData(stores: AppStores, { photoFiles }: AppServices): Promise<void> {
  await stores.reminder.clear();
  await Promise.all([
    stores.checklist.clear(),
    stores.consent.clear(),
    stores.history.clear(),
    stores.location.clear(),
    photoFiles.clearTemporaryFiles(),
  ]);
}
