import {
  buildChecklistEntry,
  buildEntryPhoto,
  listEntryFileNames,
} from '../../../dev/testing/checklistBuilders';
import { createChecklistServices } from '../../../dev/testing/createChecklistServices';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import type { ChecklistEntry } from '../../types/checklist';
import { createChecklistStore } from './checklistStore';

/** Also waits for the orphan cleanup. */
async function loadStore(services: FakeServices) {
  const store = createChecklistStore(services);
  await store.load();
  await new Promise<void>((resolve) => setImmediate(resolve));
  return store;
}

async function setUpStore(entries: ChecklistEntry[] = []) {
  const services = createChecklistServices(entries);
  const store = await loadStore(services);
  return { services, store, fileNames: services.photoFiles.fileNames.checklist };
}

function buildEntryWithPhoto() {
  return buildChecklistEntry({ photos: [buildEntryPhoto()] });
}

describe('load', () => {
  test('orders the entries newest first', async () => {
    const older = buildChecklistEntry({ updatedAt: '2027-01-01T12:00:00.000Z' });
    const newer = buildChecklistEntry({ updatedAt: '2027-01-02T12:00:00.000Z' });

    const { store } = await setUpStore([older, newer]);

    expect(store.getState().entries).toEqual([newer, older]);
  });

  test('deletes only the files that no record references', async () => {
    const entry = buildEntryWithPhoto();
    const { services, fileNames } = await setUpStore([entry]);
    fileNames.add('orphan.jpg');

    await loadStore(services);

    expect([...fileNames]).toEqual(listEntryFileNames([entry]));
  });

  test('resolves while the orphan cleanup is pending', async () => {
    const services = createChecklistServices();
    services.photoFiles.listFileNames = () => new Promise(() => undefined);

    await expect(createChecklistStore(services).load()).resolves.toBeUndefined();
  });
});

describe('a corrupt record', () => {
  test('leaves the other entries readable', async () => {
    const entry = buildChecklistEntry();
    const services = createChecklistServices([entry]);
    services.storage.items.set('entry:corrupt', '{');

    const store = await loadStore(services);

    expect(store.getState()).toMatchObject({ entries: [entry], unreadableCount: 1 });
  });

  test('is not overwritten by a save', async () => {
    const services = createChecklistServices();
    services.storage.items.set('entry:corrupt', '{');
    const store = await loadStore(services);

    await store.saveEntry(buildChecklistEntry());

    expect(services.storage.items.get('entry:corrupt')).toBe('{');
  });

  test.each(['entry:corrupt', 'draft:corrupt'])('at %s blocks the orphan cleanup', async (key) => {
    const { services, fileNames } = await setUpStore();
    services.storage.items.set(key, '{');
    fileNames.add('unknown.jpg');

    await loadStore(services);

    expect([...fileNames]).toEqual(['unknown.jpg']);
  });
});

describe('saveEntry', () => {
  test('stores accents, emoji and line breaks unchanged', async () => {
    const { services, store } = await setUpStore();
    const entry = buildChecklistEntry({ location: 'Véranda 🏠', note: 'Niño 👨‍👩‍👧\n\n白蟻\r\n"x"' });

    await store.saveEntry(entry);

    expect((await loadStore(services)).getState().entries).toEqual([
      { ...entry, updatedAt: expect.any(String) },
    ]);
  });

  test('stores a location of 80 emoji', async () => {
    const { services, store } = await setUpStore();
    const entry = buildChecklistEntry({ location: '🐜'.repeat(80) });

    await store.saveEntry(entry);

    expect((await loadStore(services)).getState().entries).toEqual([
      { ...entry, updatedAt: expect.any(String) },
    ]);
  });

  test('rejects a note that could not be read back', async () => {
    const { store } = await setUpStore();

    await expect(store.saveEntry(buildChecklistEntry({ note: 'a'.repeat(501) }))).rejects.toThrow();
  });

  test('deletes the files of a removed photo', async () => {
    const entry = buildEntryWithPhoto();
    const { store, fileNames } = await setUpStore([entry]);

    await store.saveEntry({ ...entry, photos: [] });

    expect(fileNames.size).toBe(0);
  });

  test('keeps the entry and its files when the write fails', async () => {
    const entry = buildEntryWithPhoto();
    const { services, store, fileNames } = await setUpStore([entry]);
    services.storage.shouldFailWrites = true;

    await expect(store.saveEntry({ ...entry, photos: [] })).rejects.toThrow();

    expect(store.getState().entries).toEqual([entry]);
    expect([...fileNames]).toEqual(listEntryFileNames([entry]));
  });

  test('removes the draft and keeps its photos', async () => {
    const { services, store, fileNames } = await setUpStore();
    const draft = buildChecklistEntry();
    const photos = await store.addDraftPhotos(draft, [services.photoFiles.createTemporaryPhoto()]);

    await store.saveEntry({ ...draft, photos });

    expect((await loadStore(services)).getState().drafts).toEqual([]);
    expect([...fileNames]).toEqual(listEntryFileNames([{ ...draft, photos }]));
  });
});

describe('a draft', () => {
  test('keeps its photos through the orphan cleanup', async () => {
    const { services, store, fileNames } = await setUpStore();
    await store.addDraftPhotos(buildChecklistEntry(), [services.photoFiles.createTemporaryPhoto()]);

    await loadStore(services);

    expect(fileNames.size).toBe(2);
  });

  test('does not delete a photo that it removes from the saved entry', async () => {
    const entry = buildEntryWithPhoto();
    const { store, fileNames } = await setUpStore([entry]);

    await store.saveDraft({ ...entry, photos: [] });

    expect([...fileNames]).toEqual(listEntryFileNames([entry]));
  });

  test('deletes only its own photos when discarded', async () => {
    const entry = buildEntryWithPhoto();
    const { services, store, fileNames } = await setUpStore([entry]);
    await store.addDraftPhotos(entry, [services.photoFiles.createTemporaryPhoto()]);

    await store.discardDraft(entry.id);

    expect([...fileNames]).toEqual(listEntryFileNames([entry]));
  });

  test('leaves no file when its write fails', async () => {
    const { services, store, fileNames } = await setUpStore();
    const sources = [services.photoFiles.createTemporaryPhoto()];
    services.storage.shouldFailWrites = true;

    await expect(store.addDraftPhotos(buildChecklistEntry(), sources)).rejects.toThrow();

    expect(fileNames.size).toBe(0);
  });

  test('takes the other photos when one cannot be decoded', async () => {
    const { services, store } = await setUpStore();
    const missingSource = { uri: 'file:///missing.jpg', width: 10, height: 10 };
    const sources = [missingSource, services.photoFiles.createTemporaryPhoto()];

    expect(await store.addDraftPhotos(buildChecklistEntry(), sources)).toHaveLength(1);
  });
});

test('deleteEntry leaves no record or file of the entry and its draft', async () => {
  const entry = buildEntryWithPhoto();
  const { services, store, fileNames } = await setUpStore([entry]);
  await store.addDraftPhotos(entry, [services.photoFiles.createTemporaryPhoto()]);

  await store.deleteEntry(entry.id);

  expect([...services.storage.items.keys(), ...fileNames]).toEqual([]);
});

test('clear removes entries, drafts, corrupt records and every file', async () => {
  const { services, store, fileNames } = await setUpStore([buildEntryWithPhoto()]);
  await store.addDraftPhotos(buildChecklistEntry(), [services.photoFiles.createTemporaryPhoto()]);
  services.storage.items.set('entry:corrupt', '{');
  await store.load();

  await store.clear();

  expect([...services.storage.items.keys(), ...fileNames]).toEqual([]);
  expect(store.getState()).toEqual({ entries: [], drafts: [], unreadableCount: 0 });
});
