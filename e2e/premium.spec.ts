import type { Locator, Page } from '@playwright/test';
import { buildSavedScan } from '../dev/testing/historyBuilders';
import { FREE_SCAN_LIMIT } from '../src/types/entitlement';
import { expect, test } from './support/fixtures';
import { getScanRows, openHistory, seedScans, swipeLeft } from './support/historySteps';
import { pressButton } from './support/pressButton';
import { completeScan } from './support/scanSteps';

const TRIAL_BUTTON = 'Start 7-day free trial';

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

async function exhaustFreeScans(page: Page): Promise<void> {
  for (let scanCount = 0; scanCount < FREE_SCAN_LIMIT; scanCount += 1) {
    await completeScan(page, 'wings');
    await pressButton(page, 'Done');
  }
}

async function openPaywallFromHistory(page: Page): Promise<void> {
  await openHistory(page);
  await pressButton(page, 'See Premium plans');
}

/** From the paywall back to the interrupted task. */
async function purchasePremium(page: Page): Promise<void> {
  await pressButton(page, TRIAL_BUTTON);
  await expect(getHeading(page, 'Premium is on')).toBeVisible();
  await pressButton(page, 'Continue');
}

test('acceptance check 1: after three wing checks Home shows 0 left and a fourth opens the paywall', async ({
  page,
  preview,
}) => {
  await preview.openApp();

  await exhaustFreeScans(page);
  await expect(page.getByText('0 of 3 left')).toBeVisible();
  await pressButton(page, 'Check wings');

  await expect(getHeading(page, 'Swarmlens Premium')).toBeVisible();
  await expect(page.getByText('You’ve used your 3 free checks.')).toBeVisible();
});

test('acceptance check 9: History shows the teaser, and as Premium a saved scan can be deleted', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await openHistory(page);
  await expect(getHeading(page, 'Keep every result')).toBeVisible();

  await pressButton(page, 'See Premium plans');
  await purchasePremium(page);
  await expect(page.getByText('No saved scans yet.')).toBeVisible();

  await pressButton(page, 'Back');
  await completeScan(page, 'wings');
  await pressButton(page, 'Save to history');
  await pressButton(page, 'Done');
  await openHistory(page);
  await expect(getScanRows(page)).toHaveCount(1);

  await swipeLeft(page, getScanRows(page));
  await pressButton(page, 'Delete');
  await expect(page.getByText('No saved scans yet.')).toBeVisible();
});

test('a purchase continues with the fourth check, which the server accepts', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await exhaustFreeScans(page);
  await pressButton(page, 'Check wings');

  await purchasePremium(page);
  await expect(getHeading(page, 'Add something for scale')).toBeVisible();
  await pressButton(page, 'Back');
  await completeScan(page, 'wings');

  await expect(page.getByRole('button', { name: 'Save to history' })).toBeVisible();
});

test('Close from the History teaser returns to Home', async ({ page, preview }) => {
  await preview.openApp();
  await openPaywallFromHistory(page);

  await pressButton(page, 'Close');

  await expect(getHeading(page, 'Termite or flying ant?')).toBeVisible();
});

test('Close from Save to history returns to the unsaved result', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);
  await pressButton(page, 'Save to history');
  await expect(getHeading(page, 'Keep it with Premium')).toBeVisible();

  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Save to history' })).toBeVisible();
});

test('a purchase from Save to history saves the waiting result', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);
  await pressButton(page, 'Save to history');

  await purchasePremium(page);

  await expect(page.getByRole('button', { name: 'Saved to history' })).toBeVisible();
  await pressButton(page, 'Done');
  await openHistory(page);
  await expect(getScanRows(page)).toHaveCount(1);
});

test('Restore moves a subscription to a new install ID', async ({ page, preview, servers }) => {
  await preview.openApp({ isPremium: true });
  const previousInstallId = await preview.getInstallId();
  // Otherwise the new install resubmits the purchase at launch, before Restore can be pressed.
  await preview.updateSettings({ isStoreUnreachable: true });
  await preview.uninstallApp();
  await preview.relaunchApp();
  await openPaywallFromHistory(page);
  await preview.updateSettings({ isStoreUnreachable: false });

  await pressButton(page, 'Restore');

  await expect(getHeading(page, 'Premium is on')).toBeVisible();
  const installId = await preview.getInstallId();
  const response = await page.request.get(`${servers.serverUrl}/entitlement/${installId}`);
  expect(installId).not.toBe(previousInstallId);
  expect(await response.json()).toMatchObject({ isPremium: true, plan: 'monthly' });
});

test('a lapse hides the history, and resubscribing brings it back', async ({ page, preview }) => {
  await preview.openApp({
    isPremium: true,
    beforeLaunch: () => seedScans(preview, [buildSavedScan()]),
  });
  await openHistory(page);
  await expect(getScanRows(page)).toHaveCount(1);

  await preview.setPremium(false);
  await expect(page.getByText('1 saved scan still on this phone')).toBeVisible();
  await expect(getScanRows(page)).toHaveCount(0);

  await pressButton(page, 'See Premium plans');
  await purchasePremium(page);
  await expect(getScanRows(page)).toHaveCount(1);
});

test('a purchase that the server missed is confirmed at the next launch', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await openPaywallFromHistory(page);
  await page.route('**/receipt', (route) => route.abort(), { times: 1 });
  await pressButton(page, TRIAL_BUTTON);
  await expect(getHeading(page, 'Your purchase is safe')).toBeVisible();

  await preview.relaunchApp();
  await openHistory(page);

  await expect(page.getByText('No saved scans yet.')).toBeVisible();
});
