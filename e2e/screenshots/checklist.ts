import type { Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import {
  buildChecklistEntry,
  buildEntryPhoto,
  buildEntryStorageItems,
} from '../../dev/testing/checklistBuilders';
import { signSchema, type ChecklistEntry } from '../../src/types/checklist';
import { addGalleryPhoto, openSign, seedEntries } from '../support/checklistSteps';
import { pressButton } from '../support/pressButton';
import type { PreviewDriver } from '../support/PreviewDriver';
import { captureState } from './support/captureState';

type Context = { page: Page; preview: PreviewDriver };

const TYPICAL_ENTRIES = [
  buildChecklistEntry({
    location: 'North wall, by the hose',
    note: 'Three tubes, running all the way up to the siding.',
    photos: [buildEntryPhoto(), buildEntryPhoto()],
  }),
  buildChecklistEntry({
    status: 'not_found',
    location: 'Garage, back corner',
    note: 'Moved the boxes and checked the whole slab.',
    photos: [buildEntryPhoto()],
    updatedAt: '2027-01-09T18:00:00.000Z',
  }),
  buildChecklistEntry({ sign: 'frass', status: 'not_found', location: '', note: '' }),
  buildChecklistEntry({ sign: 'blistered_paint', status: 'not_found', location: '', note: '' }),
];

const LONGEST_ENTRY = buildChecklistEntry({
  sign: 'blistered_paint',
  location: 'Downstairs guest bathroom, behind the washing machine, left of the water heater.',
  note: 'The paint ripples for two feet and gives way when pressed.\n'.repeat(9).slice(0, 500),
  photos: Array.from({ length: 6 }, buildEntryPhoto),
  updatedAt: '2026-11-28T18:00:00.000Z',
});

function openApp(
  preview: PreviewDriver,
  entries: ChecklistEntry[],
  settings: Partial<PreviewSettings> = {},
): Promise<void> {
  return preview.openApp({
    date: '2027-01-10T12:00',
    beforeLaunch: () => seedEntries(preview, entries),
    ...settings,
  });
}

async function openChecklist({ page, preview }: Context, entries: ChecklistEntry[]): Promise<void> {
  await openApp(preview, entries);
  await pressButton(page, /^Checklist/);
}

async function openSignDetail(
  { page, preview }: Context,
  signName: string,
  entries: ChecklistEntry[] = [],
): Promise<void> {
  await openApp(preview, entries);
  await openSign(page, signName);
}

async function openNewEntry(context: Context): Promise<void> {
  await openSignDetail(context, 'Frass');
  await pressButton(context.page, 'Add an entry');
}

async function fillNewEntry(context: Context): Promise<void> {
  await openNewEntry(context);
  await addGalleryPhoto(context.page);
  await context.page.getByLabel('Location').fill('Attic, above the garage');
  await context.page.getByLabel('Note').fill('A teaspoon of pellets under a pinhole.');
}

async function relaunchWithDraft(context: Context): Promise<void> {
  await fillNewEntry(context);
  await addGalleryPhoto(context.page, 2);
  await context.preview.relaunchApp();
}

captureState('checklist-tile', ({ preview }) => openApp(preview, TYPICAL_ENTRIES));

captureState('checklist-tile-draft', relaunchWithDraft);

captureState('checklist-empty', (context) => openChecklist(context, []));

captureState('checklist-full', (context) => openChecklist(context, TYPICAL_ENTRIES));

captureState('checklist-nothing-found', (context) =>
  openChecklist(
    context,
    signSchema.options.map((sign) => buildChecklistEntry({ sign, status: 'not_found' })),
  ),
);

captureState('checklist-unreadable', async ({ page, preview }) => {
  const items = { ...buildEntryStorageItems(TYPICAL_ENTRIES), 'entry:corrupt': '{' };
  await preview.openApp({ beforeLaunch: () => preview.seedStorageItems(items) });
  await pressButton(page, /^Checklist/);
});

captureState('checklist-draft', async (context) => {
  await relaunchWithDraft(context);
  await pressButton(context.page, /^Checklist/);
});

captureState('checklist-export', async (context) => {
  await openChecklist(context, TYPICAL_ENTRIES);
  await pressButton(context.page, 'Export for an inspector');
});

captureState('checklist-export-empty', async (context) => {
  await openChecklist(context, []);
  await pressButton(context.page, 'Export for an inspector');
});

captureState('sign-empty', (context) => openSignDetail(context, 'Hollow wood'));

captureState('sign-full', (context) => openSignDetail(context, 'Mud tubes', TYPICAL_ENTRIES));

captureState('sign-not-found', (context) => openSignDetail(context, 'Frass', TYPICAL_ENTRIES));

captureState('sign-longest-text', async (context) => {
  await openSignDetail(context, 'Blistered paint', [LONGEST_ENTRY]);
  await pressButton(context.page, 'More about this sign');
});

captureState('sign-missing-photos', async ({ page, preview }) => {
  const items = buildEntryStorageItems(TYPICAL_ENTRIES);
  await preview.openApp({ beforeLaunch: () => preview.seedStorageItems(items) });
  await openSign(page, 'Mud tubes');
});

captureState('sign-save-failed', async (context) => {
  await openSignDetail(context, 'Shed wings');
  await context.preview.updateSettings({ isStorageFull: true });
  await pressButton(context.page, 'Mark as not found');
});

captureState('sign-delete', async (context) => {
  await openSignDetail(context, 'Mud tubes', TYPICAL_ENTRIES);
  await pressButton(context.page, /^Delete North wall/);
});

captureState('sign-photo', async (context) => {
  await openSignDetail(context, 'Mud tubes', TYPICAL_ENTRIES);
  await pressButton(context.page, 'View photo 1');
});

captureState('entry-new', openNewEntry);

captureState('entry-filled', fillNewEntry);

captureState('entry-over-limits', async (context) => {
  await openSignDetail(context, 'Blistered paint', [LONGEST_ENTRY]);
  await pressButton(context.page, /^Edit Downstairs/);
  await context.page
    .getByRole('textbox', { name: 'Location' })
    .fill(`${LONGEST_ENTRY.location} Low down.`);
  await context.page.getByRole('textbox', { name: 'Note' }).fill(`${LONGEST_ENTRY.note} No leak.`);
});

captureState('entry-camera-denied', async (context) => {
  await openNewEntry(context);
  await context.preview.updateSettings({ cameraPermission: 'denied' });
  await pressButton(context.page, 'Camera');
});

captureState('entry-photo-failed', async (context) => {
  await openNewEntry(context);
  await context.preview.updateSettings({ pickOutcome: 'unreadable' });
  await pressButton(context.page, 'Gallery');
});

captureState('entry-save-failed', async (context) => {
  await fillNewEntry(context);
  await context.preview.updateSettings({ isStorageFull: true });
  await pressButton(context.page, 'Save entry');
});

captureState('entry-discard', async (context) => {
  await fillNewEntry(context);
  await pressButton(context.page, 'Back');
});
