import { buildScan } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { buildSavedScan } from '../../../dev/testing/historyBuilders';
import { seedScans } from '../../../dev/testing/seedScans';
import { createHistoryStore } from './historyStore';

function createHistory(savedScans = [buildSavedScan()]) {
  const services = createFakeServices();
  seedScans(services, savedScans);
  const imageUri = services.photoFiles.createTemporaryPhoto().uri;
  const fileNames = services.photoFiles.fileNames.scans;
  return { services, history: createHistoryStore(services), imageUri, fileNames };
}

test('load orders the scans newest first', async () => {
  const olderScan = buildSavedScan({ createdAt: '2026-05-01T10:00:00.000Z' });
  const newerScan = buildSavedScan({ createdAt: '2026-06-01T10:00:00.000Z' });
  const { history } = createHistory([olderScan, newerScan]);

  await history.load();

  expect(history.getState().scans).toEqual([newerScan, olderScan]);
});

test('load deletes a file that no scan references', async () => {
  const { history, fileNames } = createHistory([]);
  fileNames.add('orphan.jpg');

  await history.load();

  expect([...fileNames]).toEqual([]);
});

test('load deletes no file while a record is unreadable', async () => {
  const { services, history, fileNames } = createHistory([]);
  services.storage.items.set('scan:corrupt', '{');
  fileNames.add('corrupt.jpg');

  await history.load();

  expect([...fileNames]).toEqual(['corrupt.jpg']);
});

test('saveScan stores a scan that a new store loads', async () => {
  const { services, history, imageUri } = createHistory([]);
  const scan = buildScan();

  await history.saveScan(scan, imageUri);

  const relaunchedHistory = createHistoryStore(services);
  await relaunchedHistory.load();
  expect(relaunchedHistory.getState().scans).toMatchObject([scan]);
});

test('saveScan during load keeps its files', async () => {
  const { history, imageUri, fileNames } = createHistory([]);

  await Promise.all([history.load(), history.saveScan(buildScan(), imageUri)]);

  expect(fileNames.size).toBe(2);
});

test('saveScan with a saved ID replaces the files of that scan', async () => {
  const { history, imageUri, fileNames } = createHistory([]);
  const scan = buildScan();
  await history.saveScan(scan, imageUri);

  await history.saveScan(scan, imageUri);

  const [savedScan] = history.getState().scans;
  expect([...fileNames]).toEqual([savedScan?.imageFileName, savedScan?.thumbnailFileName]);
});

test('saveScan rejects and leaves no file when the record cannot be written', async () => {
  const { services, history, imageUri, fileNames } = createHistory([]);
  services.storage.shouldFailWrites = true;

  await expect(history.saveScan(buildScan(), imageUri)).rejects.toThrow();

  expect([...fileNames]).toEqual([]);
});

test('deleteScan deletes the photo and the thumbnail', async () => {
  const scan = buildSavedScan();
  const { history, fileNames } = createHistory([scan]);
  await history.load();

  await history.deleteScan(scan.id);

  expect([...fileNames]).toEqual([]);
});
