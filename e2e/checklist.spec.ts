import type { APIRequestContext } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  buildChecklistEntry,
  buildEntryPhoto,
  buildEntryStorageItems,
} from '../dev/testing/checklistBuilders';
import { FREE_SCAN_LIMIT } from '../src/types/entitlement';
import { addGalleryPhoto, openSign, seedEntries } from './support/checklistSteps';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

async function exhaustFreeScans(request: APIRequestContext, installId: string) {
  const buffer = await readFile('dev/samples/whole-termite.jpg');
  const image = { name: 'scan.jpg', mimeType: 'image/jpeg', buffer };
  for (let index = 0; index < FREE_SCAN_LIMIT; index += 1) {
    const multipart = { image, installId, mode: 'insect', scaleRef: 'coin' };
    await expect(await request.post('/api/identify', { multipart })).toBeOK();
  }
}

test('acceptance check 7: a found frass entry with a photo persists, with no paywall', async ({
  page,
  preview,
  request,
}) => {
  await preview.openApp();
  await exhaustFreeScans(request, await preview.getInstallId());
  await preview.relaunchApp();
  await expect(page.getByText('0 of 3 left')).toBeVisible();

  await openSign(page, 'Frass');
  await pressButton(page, 'Add an entry');
  await page.getByRole('radio', { name: 'Found', exact: true }).click();
  await page.getByRole('textbox', { name: 'Location' }).fill('Attic');
  await addGalleryPhoto(page);
  await pressButton(page, 'Save entry');
  await expect(page.getByRole('button', { name: 'Edit Attic' })).toBeVisible();
  await preview.relaunchApp();
  await openSign(page, 'Frass, Found, 1 entry');

  await expect(page.getByRole('button', { name: 'Edit Attic' })).toBeVisible();
  const thumbnail = page.getByRole('button', { name: 'View photo 1' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
  await expect(page.getByRole('button', { name: /Restore/ })).toHaveCount(0);
});

test('accents, emoji and line breaks survive a reload and the export', async ({
  page,
  preview,
}) => {
  const note = 'Près de l’évier 🐜\n\nNiño’s room 👨‍👩‍👧';
  await preview.openApp({ isOffline: true });
  await openSign(page, 'Frass');
  await pressButton(page, 'Add an entry');
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Save entry');
  await page.getByRole('button', { name: 'Edit entry' }).waitFor();
  await preview.relaunchApp();

  await pressButton(page, /^Checklist/);
  await pressButton(page, 'Export for an inspector');
  await pressButton(page, 'Share');

  await expect
    .poll(async () => (await preview.getRecords()).sharedContents[0]?.message)
    .toContain(note);
});

test('a draft and its photo come back after a reload', async ({ page, preview }) => {
  await preview.openApp();
  await openSign(page, 'Frass');
  await pressButton(page, 'Add an entry');
  await page.getByRole('textbox', { name: 'Location' }).fill('Attic');
  await addGalleryPhoto(page);

  await preview.relaunchApp();
  await pressButton(page, 'Checklist, 1 unsaved');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue('Attic');
  const thumbnail = page.getByRole('button', { name: 'View photo 1' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
});

test('deleting an entry leaves no photo file', async ({ page, preview }) => {
  const entry = buildChecklistEntry({ location: 'Garage', photos: [buildEntryPhoto()] });
  await preview.openApp({ beforeLaunch: () => seedEntries(preview, [entry]) });
  await openSign(page, 'Mud tubes');

  await pressButton(page, 'Delete Garage');
  await pressButton(page, 'Delete');

  await expect.poll(() => preview.listPhotoFiles('checklist')).toEqual([]);
});

test('scrolling reaches the last of 200 entries', async ({ page, preview }) => {
  const entries = [
    ...Array.from({ length: 199 }, () => buildChecklistEntry()),
    buildChecklistEntry({ location: 'Oldest entry', updatedAt: '2026-01-01T12:00:00.000Z' }),
  ];
  await preview.openApp({
    beforeLaunch: () => preview.seedStorageItems(buildEntryStorageItems(entries)),
  });
  await openSign(page, 'Mud tubes');
  // The center of the screen is over the list at every scroll offset.
  await page.mouse.move(195, 422);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Oldest entry')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test('a press on the reminder shows the Calendar without the editor’s sheet', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await openSign(page, 'Frass');
  await pressButton(page, 'Add an entry');
  await page.getByRole('textbox', { name: 'Location' }).fill('Attic');
  await pressButton(page, 'Back');
  await page.getByText('Discard your changes?').waitFor();

  await preview.pressNotification();

  await expect(page.getByRole('heading', { name: 'Swarm calendar' })).toBeVisible();
  await expect(page.getByText('Discard your changes?')).toBeHidden();
});
