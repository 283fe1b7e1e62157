import type { SavedScan } from '../../src/types/scan';
import type { FakeServices } from './createFakeServices';
import { buildScanItems, listScanFileNames } from './historyBuilders';

/** Stores `scans` and their photo files, as an earlier launch would have. */
export function seedScans({ storage, photoFiles }: FakeServices, scans: SavedScan[]): void {
  for (const [key, value] of Object.entries(buildScanItems(scans))) storage.items.set(key, value);
  for (const fileName of listScanFileNames(scans)) photoFiles.fileNames.scans.add(fileName);
}
