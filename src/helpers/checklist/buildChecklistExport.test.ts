import fc from 'fast-check';
import { TEST_DATE } from '../../../dev/testing/builders';
import { buildChecklistEntry, buildEntryPhoto } from '../../../dev/testing/checklistBuilders';
import { createChecklistServices } from '../../../dev/testing/createChecklistServices';
import type { ChecklistEntry } from '../../types/checklist';
import { buildChecklistExport } from './buildChecklistExport';

const DEFAULT_OPTIONS = {
  date: TEST_DATE,
  zip: '30307',
  unreadableCount: 0,
  shouldAttachPhotos: true,
};

function buildExport(entries: ChecklistEntry[], overrides = {}) {
  const { photoFiles } = createChecklistServices(entries);
  return buildChecklistExport(photoFiles, { ...DEFAULT_OPTIONS, entries, ...overrides });
}

test('the summary has the date, the ZIP, each entry and the signs not checked', async () => {
  const { message } = await buildExport([
    buildChecklistEntry({ sign: 'frass', status: 'not_found', location: '', note: '' }),
    buildChecklistEntry({
      location: 'North wall',
      note: 'Three tubes.',
      photos: [buildEntryPhoto()],
    }),
    buildChecklistEntry({ status: 'unchecked', location: 'Crawlspace', note: 'Hatch is stuck.' }),
  ]);

  expect(message).toBe(`Termite checklist
Date: January 10, 2027
ZIP: 30307

Found: Mud tubes
Not found: Frass
Not checked: Blistered paint, Hollow wood, Shed wings

MUD TUBES: FOUND
1. Found (January 10, 2027)
Location: North wall
Note: Three tubes.
Photos: mud-tubes-north-wall-1.jpg

2. Not checked (January 10, 2027)
Location: Crawlspace
Note: Hatch is stuck.

FRASS: NOT FOUND
1. Not found (January 10, 2027)

Recorded with Swarmlens. These are the occupant’s own observations, not an inspection.`);
});

test('the summary has no ZIP line when none is saved', async () => {
  const { message } = await buildExport([buildChecklistEntry()], { zip: null });

  expect(message).not.toContain('ZIP');
});

test('the summary reports unreadable entries', async () => {
  const { message } = await buildExport([buildChecklistEntry()], { unreadableCount: 2 });

  expect(message).toContain('Left out: 2 entries that couldn’t be read');
});

test('the summary keeps accents, emoji and line breaks', async () => {
  const entry = buildChecklistEntry({ location: 'Véranda 🏠', note: 'Niño 👨‍👩‍👧\n\n白蟻 <b> & %20' });

  const { message } = await buildExport([entry]);

  expect(message).toContain(`Location: ${entry.location}\nNote: ${entry.note}`);
});

test('an attachment is the full photo, not its thumbnail', async () => {
  const photo = buildEntryPhoto();

  const { attachments } = await buildExport([buildChecklistEntry({ photos: [photo] })]);

  expect(attachments).toMatchObject([
    { uri: `file:///documents/checklist/${photo.imageFileName}` },
  ]);
});

test.each([
  ['Niño’s room', 'mud-tubes-ninos-room-1.jpg'],
  ['../Attic / east: 50%?', 'mud-tubes-attic-east-50-1.jpg'],
  ['🏠 屋根裏', 'mud-tubes-1.jpg'],
  ['', 'mud-tubes-1.jpg'],
])('a photo at location %j is named %s', async (location, fileName) => {
  const entry = buildChecklistEntry({ location, photos: [buildEntryPhoto()] });

  expect((await buildExport([entry])).attachments).toMatchObject([{ fileName }]);
});

test('attachment names are unique and safe for any location', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 80 }), async (location) => {
      const entries = [location, location].map((text) =>
        buildChecklistEntry({ location: text, photos: [buildEntryPhoto(), buildEntryPhoto()] }),
      );

      const fileNames = (await buildExport(entries)).attachments.map(({ fileName }) => fileName);

      expect(new Set(fileNames).size).toBe(4);
      fileNames.forEach((fileName) => expect(fileName).toMatch(/^[a-z0-9-]{1,70}\.jpg$/));
    }),
  ));

test('a missing photo file is left out and noted', async () => {
  const [missingPhoto, photo] = [buildEntryPhoto(), buildEntryPhoto()];
  const entries = [buildChecklistEntry({ photos: [missingPhoto, photo] })];
  const { photoFiles } = createChecklistServices(entries);
  await photoFiles.deleteFile('checklist', missingPhoto.imageFileName);

  const content = await buildChecklistExport(photoFiles, { ...DEFAULT_OPTIONS, entries });

  expect(content.attachments).toMatchObject([
    { uri: expect.stringContaining(photo.imageFileName) },
  ]);
  expect(content.message).toContain('1 photo not attached');
});
