import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import type { PreviewDriver } from './support/PreviewDriver';
import {
  completeScan,
  openCamera,
  pickPhoto,
  sendPhoto,
  sendPhotoUntilTimeout,
} from './support/scanSteps';

function getVerdict(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Reads the authoritative count from the server. */
async function getFreeUsed(page: Page, preview: PreviewDriver): Promise<number> {
  const response = await page.request.get(`/api/entitlement/${await preview.getInstallId()}`);
  return (await response.json()).freeUsed;
}

test('acceptance check 2: Continue stays disabled without a reference', async ({
  page,
  preview,
}) => {
  await preview.openApp();

  await pressButton(page, 'Check insect');

  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('acceptance check 3: four equal wings and two termite calls give TERMITE', async ({
  page,
  preview,
}) => {
  await preview.openApp({
    wingsSampleFile: 'drawn-termite-four-wings.jpg',
    modelACall: 'termite',
    modelBCall: 'termite',
  });

  await completeScan(page, 'wings');

  await expect(getVerdict(page, 'TERMITE')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find a licensed inspector' })).toBeVisible();
});

test('acceptance check 4: disagreement gives NOT SURE with a tip, and counts', async ({
  page,
  preview,
}) => {
  await preview.openApp({ modelACall: 'termite', modelBCall: 'ant' });

  await completeScan(page);

  await expect(getVerdict(page, 'NOT SURE')).toBeVisible();
  await expect(page.getByText('Photograph next')).toBeVisible();
  expect(await getFreeUsed(page, preview)).toBe(1);
});

test('acceptance check 5: Use while offline shows the message and costs nothing', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await preview.updateSettings({ isOffline: true });

  await pressButton(page, 'Use');

  await expect(page.getByText('No connection — nothing was used')).toBeVisible();
  expect(await getFreeUsed(page, preview)).toBe(0);
});

test('acceptance check 6: lengths of 3 mm and 10 mm give NOT SURE', async ({ page, preview }) => {
  await preview.openApp({ modelALengthMm: 3, modelBLengthMm: 10 });

  await completeScan(page);

  await expect(getVerdict(page, 'NOT SURE')).toBeVisible();
  // 3 mm is also below the minimum length, which alone gives NOT SURE.
  await expect(page.getByText('The lengths don’t match')).toBeVisible();
});

test('acceptance check 10: a denied camera offers Settings, and the gallery works', async ({
  page,
  preview,
}) => {
  await preview.openApp({ cameraPermission: 'denied' });
  await openCamera(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await pickPhoto(page, 'Choose from gallery');
  await sendPhoto(page);

  await expect(getVerdict(page, 'TERMITE')).toBeVisible();
});

test('a returning user reaches a verdict in five taps', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);
  await preview.relaunchApp();

  await pressButton(page, 'Check insect');
  await page.getByRole('radio', { name: 'US coin' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use');

  await expect(getVerdict(page, 'TERMITE')).toBeVisible();
});

test('Cancel during the model calls costs nothing', async ({ page, preview }) => {
  await preview.openApp({ latencyMs: 20_000 });
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await Promise.all([page.waitForRequest('**/identify'), sendPhoto(page)]);

  await pressButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  expect(await getFreeUsed(page, preview)).toBe(0);
});

test('Retry after the 30 s timeout gives the verdict', async ({ page, preview }) => {
  await page.clock.install();
  await preview.openApp();
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await sendPhotoUntilTimeout(page);

  await pressButton(page, 'Retry');

  await expect(getVerdict(page, 'TERMITE')).toBeVisible();
});

/** Lets the next scan reach the server, and drops its response as a failed connection would. */
function dropNextScanResponse(page: Page): Promise<void> {
  return page.evaluate(() => {
    const originalFetch = window.fetch;
    window.fetch = async (url, init) => {
      const response = await originalFetch(url, init);
      if (!response.url.endsWith('/identify')) return response;
      window.fetch = originalFetch;
      throw new TypeError('the response of /identify was dropped');
    };
  });
}

test('a second Use after a lost verdict is not counted again', async ({ page, preview }) => {
  await preview.openApp();
  await dropNextScanResponse(page);
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await sendPhoto(page);
  await page.getByText('Couldn’t reach Swarmlens').waitFor();
  await pressButton(page, 'Close');

  await pressButton(page, 'Use');

  await expect(getVerdict(page, 'TERMITE')).toBeVisible();
  expect(await getFreeUsed(page, preview)).toBe(1);
});

test('dragging the reference out of the frame crops it from the upload', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await openCamera(page);
  await pickPhoto(page);
  await page.mouse.dblclick(195, 380);
  await page.mouse.move(40, 380);
  await page.mouse.down();
  await page.mouse.move(370, 380, { steps: 10 });
  await page.mouse.up();

  await sendPhoto(page);

  await expect(page.getByText(/reference not visible/i)).toBeVisible();
});

test('a finished scan leaves no temporary file', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);

  await pressButton(page, 'Done');

  await expect.poll(async () => (await preview.getRecords()).temporaryFileCount).toBe(0);
});
