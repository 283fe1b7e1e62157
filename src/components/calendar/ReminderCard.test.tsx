import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderCalendar } from '../../../dev/testing/renderCalendar';
import { buildLocation } from '../../../dev/testing/zoneBuilders';

const pressSwitch = () => act(async () => fireEvent.press(screen.getByRole('switch')));

async function renderDeniedReminder() {
  const services = await renderCalendar(buildLocation());
  services.notifications.permission.status = 'denied';
  await pressSwitch();
  return services;
}

test('the switch shows the date and schedules the reminder', async () => {
  const { notifications } = await renderCalendar(buildLocation());

  await pressSwitch();

  expect(screen.getByRole('switch', { name: 'Remind me on March 25' })).toBeChecked();
  expect(notifications.scheduledNotifications).toHaveLength(1);
});

test('after the reminder has fired, the switch shows the date in the next year', async () => {
  const { clock, lifecycle } = await renderCalendar(buildLocation());
  await pressSwitch();
  clock.setDate(new Date(2027, 2, 26));

  await act(async () => lifecycle.enterForeground());

  expect(screen.getByRole('switch', { name: 'Remind me on March 25' })).toBeChecked();
  expect(screen.getByText('A week before the 2028 season')).toBeOnTheScreen();
});

test('a launch restores a reminder that a reboot dropped', async () => {
  const services = await renderCalendar(buildLocation());
  await pressSwitch();
  services.notifications.dropSchedule();

  await renderApp({ services });

  expect(services.notifications.scheduledNotifications).toMatchObject([
    { fireAt: new Date(2027, 2, 25, 9) },
  ]);
});

test('a denied permission leaves the switch off and says why', async () => {
  await renderDeniedReminder();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Notifications off in Settings')).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const { links } = await renderDeniedReminder();

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(links.appSettingsOpenCount).toBe(1);
});

test('the reminder turns on when the user returns with the permission granted', async () => {
  const { lifecycle, notifications } = await renderDeniedReminder();
  notifications.permission.status = 'granted';

  await act(async () => lifecycle.enterForeground());

  expect(screen.getByRole('switch')).toBeChecked();
  expect(notifications.scheduledNotifications).toHaveLength(1);
});

test('a failed schedule leaves the switch off and shows an error', async () => {
  const { notifications } = await renderCalendar(buildLocation());
  notifications.shouldFail = true;

  await pressSwitch();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Couldn’t update the reminder')).toBeOnTheScreen();
});

test('a failed write schedules nothing and shows an error', async () => {
  const { notifications, storage } = await renderCalendar(buildLocation());
  storage.shouldFailWrites = true;

  await pressSwitch();

  expect(notifications.scheduledNotifications).toEqual([]);
  expect(screen.getByText('Couldn’t update the reminder')).toBeOnTheScreen();
});
