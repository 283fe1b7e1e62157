import type { Page } from '@playwright/test';
import type { ApiErrorCode } from '../../src/types/api';
import { pressButton } from '../support/pressButton';
import { completeScan, openCamera, sendPhoto, sendPhotoUntilTimeout } from '../support/scanSteps';
import { captureState } from './support/captureState';

const IDENTIFY_URL = '**/identify';

async function takePhoto(page: Page): Promise<void> {
  await openCamera(page);
  await pressButton(page, 'Take photo');
}

captureState('analyzing-consent', async ({ page, preview }) => {
  await preview.openApp();
  await takePhoto(page);
  await pressButton(page, 'Use');
  await page.getByText('Agree and send').waitFor();
});

captureState('analyzing-progress', async ({ page, preview }) => {
  await page.route(IDENTIFY_URL, () => undefined);
  await preview.openApp();
  await takePhoto(page);
  await sendPhoto(page);
});

captureState('analyzing-offline', async ({ page, preview }) => {
  await preview.openApp({ isOffline: true });
  await takePhoto(page);
  await pressButton(page, 'Use');
  await page.getByText('Back to Home').waitFor();
});

captureState('analyzing-network-error', async ({ page, preview }) => {
  await page.route(IDENTIFY_URL, (route) => route.abort());
  await preview.openApp();
  await takePhoto(page);
  await sendPhoto(page);
  await page.getByText('Back to Home').waitFor();
});

captureState('analyzing-timeout-premium', async ({ page, preview }) => {
  await page.clock.install();
  await preview.openApp({ isPremium: true });
  await takePhoto(page);
  await sendPhotoUntilTimeout(page);
});

captureState('analyzing-canceled-repeat', async ({ page, preview }) => {
  await preview.openApp({ modelBCall: 'fail' });
  await completeScan(page);
  await page.route(IDENTIFY_URL, () => undefined);
  await pressButton(page, 'Try again');
  await pressButton(page, 'Cancel');
});

/** One code for each action, and the one with the longest title. */
const ERROR_STATUSES: Partial<Record<ApiErrorCode, number>> = {
  quota_exhausted: 402,
  invalid_image: 422,
  internal_error: 500,
  daily_limit_exceeded: 503,
};

for (const [code, status] of Object.entries(ERROR_STATUSES)) {
  captureState(`analyzing-${code.replaceAll('_', '-')}`, async ({ page, preview }) => {
    await page.route(IDENTIFY_URL, (route) =>
      route.fulfill({ status, json: { error: { code, message: code } } }),
    );
    await preview.openApp();
    await takePhoto(page);
    await sendPhoto(page);
    await page.getByText('Back to Home').waitFor();
  });
}
