import type { Page } from '@playwright/test';
import { buildEntryStorageItems, listEntryFileNames } from '../../dev/testing/checklistBuilders';
import type { ChecklistEntry } from '../../src/types/checklist';
import { pressButton } from './pressButton';
import type { PreviewDriver } from './PreviewDriver';

/** Stores `entries` and their photo files. Call it from `beforeLaunch`. */
export async function seedEntries(
  preview: PreviewDriver,
  entries: ChecklistEntry[],
): Promise<void> {
  await preview.seedStorageItems(buildEntryStorageItems(entries));
  await preview.seedPhotoFiles(
    'checklist',
    listEntryFileNames(entries),
    'drawn-termite-four-wings.jpg',
  );
}

/** Goes from Home to the detail screen of the sign named `signName`. */
export async function openSign(page: Page, signName: string): Promise<void> {
  await pressButton(page, /^Checklist/);
  await pressButton(page, new RegExp(`^${signName}`));
}

/** Resolves when the editor shows the photo as number `photoNumber`. */
export async function addGalleryPhoto(page: Page, photoNumber = 1): Promise<void> {
  await pressButton(page, 'Gallery');
  await page.getByRole('button', { name: `Remove photo ${photoNumber}` }).waitFor();
}
