import { buildSavedScan } from '../dev/testing/historyBuilders';
import { expect, test } from './support/fixtures';
import { getScanRows, openHistory, seedScans, swipeLeft } from './support/historySteps';

test.beforeEach(async ({ page, preview }) => {
  await preview.openApp({
    isPremium: true,
    beforeLaunch: () => seedScans(preview, [buildSavedScan()]),
  });
  await openHistory(page);
});

test('a swipe to the left reveals Delete, which removes the scan and its files', async ({
  page,
  preview,
}) => {
  await swipeLeft(page, getScanRows(page));
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No saved scans yet.')).toBeVisible();
  await expect.poll(() => preview.listPhotoFiles('scans')).toEqual([]);
});

test('a tap on a swiped row closes it and keeps the scan', async ({ page }) => {
  await swipeLeft(page, getScanRows(page));
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
  await expect(getScanRows(page)).toHaveCount(1);
});

test('the history opens offline after a reload', async ({ page, preview }) => {
  await expect(getScanRows(page)).toHaveCount(1);
  await preview.updateSettings({ isOffline: true });

  await preview.relaunchApp();
  await openHistory(page);

  await expect(getScanRows(page)).toHaveCount(1);
});
