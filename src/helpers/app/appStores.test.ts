import { createVersion1Services } from '../../../dev/testing/createVersion1Services';
import version1Records from '../../../dev/testing/fixtures/storage-v1.json';
import { clearAllData, loadAppStores } from './appStores';

function getVersion1Data(keyPrefix: string) {
  return Object.entries(version1Records)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, record]) => record.data);
}

async function loadVersion1Stores() {
  const services = createVersion1Services();
  const stores = await loadAppStores(services);
  await stores.history.load();
  return { services, stores };
}

describe('schema version 1', () => {
  test('the install ID loads', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.installId).toBe(version1Records.install.data.id);
  });

  test('the scans load whole', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.history.getState().scans).toEqual(getVersion1Data('scan:'));
  });

  test('the checklist entries and drafts load whole', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.checklist.getState()).toEqual({
      entries: getVersion1Data('entry:'),
      drafts: getVersion1Data('draft:'),
      unreadableCount: 0,
    });
  });

  test('the location loads whole', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.location.getState().location).toEqual(version1Records.location.data);
  });

  test('the entitlement loads whole', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.entitlement.getState()).toEqual(version1Records.entitlement.data);
  });

  test('the reminder stays enabled', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.reminder.getState().record).toMatchObject({
      isEnabled: true,
      notifiedSeasonYear: 2026,
    });
  });

  test('the consent stays granted', async () => {
    const { stores } = await loadVersion1Stores();

    expect(stores.consent.getState().hasConsent).toBe(true);
  });
});

describe('clearAllData', () => {
  test('keeps only the install ID and the entitlement in storage', async () => {
    const { services, stores } = await loadVersion1Stores();

    await clearAllData(stores, services);

    expect([...services.storage.items.keys()]).toEqual(['install', 'entitlement']);
  });

  test('deletes every photo file', async () => {
    const { services, stores } = await loadVersion1Stores();

    await clearAllData(stores, services);

    expect(services.photoFiles.fileNames).toEqual({ scans: new Set(), checklist: new Set() });
  });

  test('deletes the temporary copies that sharing leaves', async () => {
    const { services, stores } = await loadVersion1Stores();
    services.photoFiles.createTemporaryPhoto();

    await clearAllData(stores, services);

    expect(services.photoFiles.temporaryUris.size).toBe(0);
  });

  test('cancels the scheduled reminder', async () => {
    const { services, stores } = await loadVersion1Stores();
    await services.notifications.permission.request();
    await stores.reminder.reconcile();
    expect(services.notifications.scheduledNotifications).toHaveLength(1);

    await clearAllData(stores, services);

    expect(services.notifications.scheduledNotifications).toEqual([]);
  });
});
