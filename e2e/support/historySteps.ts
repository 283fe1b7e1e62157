import type { Locator, Page } from '@playwright/test';
import { buildScanItems, listScanFileNames } from '../../dev/testing/historyBuilders';
import type { SavedScan } from '../../src/types/scan';
import type { PreviewDriver } from './PreviewDriver';

export async function seedScans(
  preview: PreviewDriver,
  scans: SavedScan[],
  sampleFile?: string,
): Promise<void> {
  await preview.seedStorageItems(buildScanItems(scans));
  await preview.seedPhotoFiles('scans', listScanFileNames(scans), sampleFile);
}

export function openHistory(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^History/ }).click();
}

export function getScanRows(page: Page): Locator {
  return page.getByRole('button', { name: /^(TERMITE|FLYING ANT|NOT SURE), / });
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 120, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}
