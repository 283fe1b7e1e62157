import { createStore, type StoreApi } from 'zustand';
import type { Rect } from '../../types/geometry';
import { savedScanSchema, type SavedScan, type Scan } from '../../types/scan';
import type { AppServices } from '../../types/services';
import { createPhotoLibrary } from '../photos/photoLibrary';
import { createSerialQueue } from '../storage/serialQueue';
import { createStoredCollection } from '../storage/storedCollection';

type HistoryState = {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  scans: SavedScan[];
  unreadableCount: number;
};

export type HistoryStore = StoreApi<HistoryState> & {
  /** Never rejects: a failed read sets `status` to failed. */
  load(): Promise<void>;
  /** Copies the photo at `imageUri`, and replaces a saved scan with the same ID. */
  saveScan(scan: Scan, imageUri: string, thumbnailCrop?: Rect): Promise<void>;
  deleteScan(scanId: string): Promise<void>;
  clear(): Promise<void>;
};

function sortNewestFirst(scans: SavedScan[]): SavedScan[] {
  return [...scans].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}

export function createHistoryStore(services: AppServices): HistoryStore {
  const storedScans = createStoredCollection(services.storage, 'scan', savedScanSchema);
  const photoLibrary = createPhotoLibrary(services, 'scans');
  const store = createStore<HistoryState>(() => ({
    status: 'loading',
    scans: [],
    unreadableCount: 0,
  }));
  // Serial, so that the orphan cleanup cannot delete the photo of a scan that is being saved.
  const enqueue = createSerialQueue();

  async function load(): Promise<void> {
    const { records, unreadableCount } = await storedScans.readAll();
    store.setState({ status: 'ready', scans: sortNewestFirst(records), unreadableCount });
    // An unreadable record may reference any file.
    if (unreadableCount === 0) await photoLibrary.deleteOrphans(records).catch(() => undefined);
  }

  async function replaceScan(scanId: string, replacements: SavedScan[]): Promise<void> {
    const { scans } = store.getState();
    const otherScans = scans.filter((scan) => scan.id !== scanId);
    store.setState({ scans: sortNewestFirst([...otherScans, ...replacements]) });
    await photoLibrary.deletePhotos(scans.filter((scan) => scan.id === scanId));
  }

  async function saveScan(scan: Scan, imageUri: string, thumbnailCrop?: Rect): Promise<void> {
    const photo = { uri: imageUri, width: scan.imageWidth, height: scan.imageHeight };
    const savedScan = { ...scan, ...(await photoLibrary.addPhoto(photo, thumbnailCrop)) };
    try {
      await storedScans.write(savedScan);
    } catch (error) {
      await photoLibrary.deletePhotos([savedScan]);
      throw error;
    }
    await replaceScan(scan.id, [savedScan]);
  }

  async function deleteScan(scanId: string): Promise<void> {
    await storedScans.remove(scanId);
    await replaceScan(scanId, []);
  }

  async function clear(): Promise<void> {
    await storedScans.removeAll();
    store.setState({ status: 'ready', scans: [], unreadableCount: 0 });
    await photoLibrary.deleteOrphans([]);
  }

  return {
    ...store,
    load: () => enqueue(load).catch(() => store.setState({ status: 'failed' })),
    saveScan: (scan, imageUri, crop) => enqueue(() => saveScan(scan, imageUri, crop)),
    deleteScan: (scanId) => enqueue(() => deleteScan(scanId)),
    clear: () => enqueue(clear),
  };
}
