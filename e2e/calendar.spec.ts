import { openCalendar, submitZip } from './support/calendarSteps';
import { expect, test } from './support/fixtures';
import type { PreviewDriver } from './support/PreviewDriver';

async function getFireTimes(preview: PreviewDriver) {
  const { scheduledNotifications } = await preview.getRecords();
  return scheduledNotifications.map(({ fireAt }) => fireAt);
}

test('acceptance check 8: four digits are invalid; a Formosan ZIP shows May at night and schedules one reminder', async ({
  page,
  preview,
}) => {
  await preview.openApp({ date: '2027-04-10T12:00' });
  await openCalendar(page);

  await submitZip(page, '7011');
  await expect(page.getByRole('alert')).toHaveText('Enter a 5-digit ZIP code');

  await submitZip(page, '70112');
  await page.getByRole('switch', { name: 'Remind me on April 24' }).click();

  const formosanRow = page.getByRole('img', { name: 'Formosan termites fly in May, at night.' });
  await expect(formosanRow.getByText('May', { exact: true })).toBeVisible();
  await expect(formosanRow.getByText('night')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Remind me on April 24' })).toBeChecked();
  await expect.poll(() => getFireTimes(preview)).toEqual([new Date('2027-04-24T09:00-05:00')]);
});

test('an unassigned ZIP code is not found', async ({ page, preview }) => {
  await preview.openApp();
  await openCalendar(page);

  await submitZip(page, '99999');

  await expect(page.getByRole('alert')).toHaveText('ZIP not found — check and retry');
});

test('a saved zone opens offline after a relaunch', async ({ page, preview }) => {
  await preview.openApp();
  await openCalendar(page);
  await submitZip(page, ' 00901-1234 ');
  await expect(page.getByText('San Juan, PR')).toBeVisible();

  await preview.updateSettings({ isOffline: true });
  await preview.relaunchApp();
  await openCalendar(page);

  await expect(page.getByText('ZIP code 00901')).toBeVisible();
});

test('a ZIP code changed in Settings reschedules the reminder', async ({ page, preview }) => {
  await preview.openApp({ date: '2027-01-10T12:00' });
  await openCalendar(page);
  await submitZip(page, '70112');
  await page.getByRole('switch', { name: 'Remind me on March 25' }).click();
  await expect.poll(() => getFireTimes(preview)).toEqual([new Date('2027-03-25T09:00-05:00')]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Change ZIP code/ }).click();
  await submitZip(page, '96813');

  await expect.poll(() => getFireTimes(preview)).toEqual([new Date('2027-04-24T09:00-05:00')]);
});
