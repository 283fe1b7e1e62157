import { expect, type Page } from '@playwright/test';
import { IDENTIFY_TIMEOUT_MS } from '../../src/helpers/api/createApi';
import { SCAN_TITLES } from '../../src/helpers/format/scanLabels';
import type { ScanMode } from '../../src/types/scan';
import { pressButton } from './pressButton';

/** From Home to the camera. `reference` is a label of the Scale step. */
export async function openCamera(
  page: Page,
  mode: ScanMode = 'insect',
  reference = 'US coin',
): Promise<void> {
  await pressButton(page, SCAN_TITLES[mode]);
  await page.getByRole('radio', { name: reference }).click();
  await pressButton(page, 'Continue');
}

/** From the camera to the Use/Retake preview, through the gallery and its question. */
export async function pickPhoto(page: Page, buttonName = 'Gallery'): Promise<void> {
  await pressButton(page, buttonName);
  await pressButton(page, 'Yes');
}

/** From the Use/Retake preview to the upload. It agrees on the consent sheet, if that appears. */
export async function sendPhoto(page: Page): Promise<void> {
  const hasConsent = await page.evaluate(
    async () => 'consent' in (await (await window.preview).getStorageItems()),
  );
  await pressButton(page, 'Use');
  if (!hasConsent) await pressButton(page, 'Agree and send');
}

/** From the Use/Retake preview to an expired upload. Install `page.clock` before the app opens. */
export async function sendPhotoUntilTimeout(page: Page): Promise<void> {
  await page.route('**/identify', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/identify'), sendPhoto(page)]);
  await page.clock.fastForward(IDENTIFY_TIMEOUT_MS);
  await page.getByText('That took too long').waitFor();
}

/** Waits until the Analyzing screen has given way to the next one. */
async function waitUntilAnalyzed(page: Page): Promise<void> {
  await expect(page.getByText('Is everything clear?')).toHaveCount(0);
  await expect(page.getByText('Taking a close look')).toHaveCount(0);
}

/** From Home to the Result, with a penny. A gallery photo is the whole sample, uncropped. */
export async function completeScan(
  page: Page,
  mode: ScanMode = 'insect',
  source: 'camera' | 'gallery' = 'camera',
): Promise<void> {
  await openCamera(page, mode);
  await (source === 'camera' ? pressButton(page, 'Take photo') : pickPhoto(page));
  await sendPhoto(page);
  await waitUntilAnalyzed(page);
}
