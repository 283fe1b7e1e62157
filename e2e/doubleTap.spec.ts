import type { Page } from '@playwright/test';
import { openSign } from './support/checklistSteps';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import { completeScan, openCamera } from './support/scanSteps';

/**
 * Taps the button, then taps the same point once `nextText` is rendered. The clock is paused
 * in between, so the gap is that of a double tap on a machine of any speed.
 */
async function doubleTapButton(page: Page, name: string, nextText: string): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await button.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(150);
  await page.getByText(nextText).waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test.beforeEach(async ({ page, preview }) => {
  await page.clock.install();
  await preview.openApp();
});

test('a double tap on Save to history starts no purchase', async ({ page }) => {
  await completeScan(page);

  await doubleTapButton(page, 'Save to history', 'Start 7-day free trial');

  await expect(page.getByRole('button', { name: 'Start 7-day free trial' })).toBeEnabled();
});

test('a double tap on the paywall’s Close keeps the unsaved result', async ({ page }) => {
  await completeScan(page);
  await pressButton(page, 'Save to history');

  await doubleTapButton(page, 'Close', 'What each model saw');

  await expect(page.getByRole('button', { name: 'Save to history' })).toBeVisible();
});

test('a double tap on Add an entry saves no entry', async ({ page }) => {
  await openSign(page, 'Frass');

  await doubleTapButton(page, 'Add an entry', 'New entry');

  await expect(page.getByRole('button', { name: 'Save entry' })).toBeEnabled();
});

test('a double tap on Yes does not send the gallery photo', async ({ page }) => {
  await openCamera(page);
  await pressButton(page, 'Gallery');

  await doubleTapButton(page, 'Yes', 'Retake');

  await expect(page.getByRole('button', { name: 'Use', exact: true })).toBeEnabled();
});
