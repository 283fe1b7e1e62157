import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { ANCHORAGE, buildLocation, HONOLULU } from '../../../dev/testing/zoneBuilders';
import { createLocationStore } from './locationStore';
import { createReminderStore } from './reminderStore';

const MARCH_25 = new Date(2027, 2, 25, 9);
const APRIL_24 = new Date(2027, 3, 24, 9);
const NEXT_MARCH_25 = new Date(2028, 2, 25, 9);

async function launchStores(services: FakeServices) {
  const location = createLocationStore(services);
  const reminder = createReminderStore(services, location);
  await Promise.all([location.load(), reminder.load()]);
  await reminder.reconcile();
  return { services, location, reminder };
}

/** New Orleans, on January 10, 2027. */
async function enableReminder() {
  const stores = await launchStores(createFakeServices());
  await stores.location.save(buildLocation());
  await stores.reminder.setEnabled(true);
  return stores;
}

const getFireTimes = ({ notifications }: FakeServices) =>
  notifications.scheduledNotifications.map(({ fireAt }) => fireAt);
const flushPromises = () => new Promise((resolve) => setTimeout(() => resolve(undefined), 0));

test('setEnabled(true) schedules one notification that names the species and date', async () => {
  const { services } = await enableReminder();

  expect(services.notifications.scheduledNotifications).toMatchObject([
    { fireAt: MARCH_25, body: expect.stringMatching(/^Eastern subterranean .* April 1\./) },
  ]);
});

test('setEnabled(false) cancels the notification', async () => {
  const { services, reminder } = await enableReminder();

  await reminder.setEnabled(false);

  expect(getFireTimes(services)).toEqual([]);
});

test('concurrent setEnabled calls end in the last choice', async () => {
  const { services, reminder } = await enableReminder();

  await Promise.all([reminder.setEnabled(true), reminder.setEnabled(false)]);

  expect(getFireTimes(services)).toEqual([]);
});

test('a launch does not request the permission', async () => {
  const { services } = await launchStores(createFakeServices());

  expect(services.notifications.permission.requestCount).toBe(0);
});

test('a changed location reschedules the notification', async () => {
  const { services, location } = await enableReminder();

  await location.save(HONOLULU);
  await flushPromises();

  expect(getFireTimes(services)).toEqual([APRIL_24]);
});

test('a location without windows cancels the notification', async () => {
  const { services, location } = await enableReminder();

  await location.save(ANCHORAGE);
  await flushPromises();

  expect(getFireTimes(services)).toEqual([]);
});

test('a reminder that the system may still deliver is not replaced', async () => {
  const { services, reminder } = await enableReminder();
  services.clock.setDate(new Date(2027, 2, 25, 9, 10));

  await reminder.reconcile();

  expect(getFireTimes(services)).toEqual([MARCH_25]);
});

test('a fired reminder moves to the next year, across relaunches', async () => {
  const { services } = await enableReminder();
  services.clock.setDate(new Date(2027, 2, 26));

  await launchStores(services);
  await launchStores(services);

  expect(getFireTimes(services)).toEqual([NEXT_MARCH_25]);
});

test('turning a fired reminder off and on gives no second one that season', async () => {
  const { services, reminder } = await enableReminder();
  services.clock.setDate(new Date(2027, 2, 26));

  await reminder.setEnabled(false);
  await reminder.setEnabled(true);

  expect(getFireTimes(services)).toEqual([NEXT_MARCH_25]);
});

test('a reminder that was cancelled before its time does not count as fired', async () => {
  const { services, reminder } = await enableReminder();
  await reminder.setEnabled(false);
  services.clock.setDate(new Date(2027, 3, 10));

  await reminder.setEnabled(true);

  expect(getFireTimes(services)).toEqual([APRIL_24]);
});

test('reconcile reports a revoked permission and cancels the notification', async () => {
  const { services, reminder } = await enableReminder();
  services.notifications.permission.status = 'denied';

  await reminder.reconcile();

  expect(reminder.getState().failure).toBe('permission_denied');
  expect(getFireTimes(services)).toEqual([]);
});

test('clear cancels the notification and leaves no record', async () => {
  const { services, location, reminder } = await enableReminder();

  await reminder.clear();
  await location.clear();
  await flushPromises();

  expect(getFireTimes(services)).toEqual([]);
  expect(await services.storage.getAllKeys()).toEqual([]);
});
