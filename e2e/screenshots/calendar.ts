import type { Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import { openCalendar, submitZip } from '../support/calendarSteps';
import type { PreviewDriver } from '../support/PreviewDriver';
import { captureState } from './support/captureState';

type Fixtures = { page: Page; preview: PreviewDriver };

async function lookUpZip(
  { page, preview }: Fixtures,
  zip: string,
  settings: Partial<PreviewSettings> = {},
): Promise<void> {
  await preview.openApp({ date: '2027-03-12T09:41', ...settings });
  await openCalendar(page);
  await submitZip(page, zip);
}

async function showZone(
  fixtures: Fixtures,
  zip: string,
  settings?: Partial<PreviewSettings>,
): Promise<void> {
  await lookUpZip(fixtures, zip, settings);
  await fixtures.page.getByText('Termite pressure here').waitFor();
}

async function pressReminder(page: Page): Promise<void> {
  await page.getByRole('switch', { name: /^Remind me/ }).click();
}

captureState('calendar-first-use', async ({ page, preview }) => {
  await preview.openApp();
  await openCalendar(page);
});

captureState('calendar-invalid-zip', (fixtures) => lookUpZip(fixtures, '7011'));

captureState('calendar-zip-not-found', async (fixtures) => {
  await lookUpZip(fixtures, '00000');
  await fixtures.page.getByText('ZIP not found').waitFor();
});

captureState('calendar-loading', async (fixtures) => {
  await fixtures.page.route('**/zone/*', () => undefined);
  await lookUpZip(fixtures, '70112');
});

captureState('calendar-offline', (fixtures) => lookUpZip(fixtures, '70112', { isOffline: true }));

captureState('calendar-server-error', async (fixtures) => {
  await fixtures.page.route('**/zone/*', (route) => route.fulfill({ status: 502 }));
  await lookUpZip(fixtures, '70112');
  await fixtures.page.getByRole('alert').waitFor();
});

captureState('calendar-reminder-on', async (fixtures) => {
  await showZone(fixtures, '30307');
  await pressReminder(fixtures.page);
});

captureState('calendar-additional-months', (fixtures) =>
  showZone(fixtures, '33130', { date: '2027-12-30T09:41' }),
);

captureState('calendar-western-species', (fixtures) =>
  showZone(fixtures, '85004', { date: '2027-01-02T09:41' }),
);

captureState('calendar-no-window', (fixtures) => showZone(fixtures, '56649'));

captureState('calendar-notifications-denied', async (fixtures) => {
  await showZone(fixtures, '60601', { notificationPermission: 'denied' });
  await pressReminder(fixtures.page);
});

captureState('calendar-change-zip', async (fixtures) => {
  await showZone(fixtures, '98101');
  await fixtures.page.getByRole('button', { name: /^Change ZIP code/ }).click();
});

captureState('home-next-window', async (fixtures) => {
  await showZone(fixtures, '30307');
  await fixtures.page.getByRole('button', { name: 'Back' }).click();
});

captureState('home-window-open', async (fixtures) => {
  await showZone(fixtures, '70112', { date: '2027-05-09T09:41' });
  await fixtures.page.getByRole('button', { name: 'Back' }).click();
});

captureState('settings-zip-form', async ({ page, preview }) => {
  await preview.openApp();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Add a ZIP code' }).click();
});
