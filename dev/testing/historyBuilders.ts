import { encodeRecord } from '../../src/helpers/storage/recordCodec';
import type { SavedScan } from '../../src/types/scan';
import { buildScan } from './builders';

export function buildSavedScan(overrides: Partial<SavedScan> = {}): SavedScan {
  const scan = buildScan(overrides);
  return {
    imageFileName: `${scan.id}.jpg`,
    thumbnailFileName: `${scan.id}-thumbnail.jpg`,
    ...scan,
  };
}

/** The storage items that hold `scans`. */
export function buildScanItems(scans: SavedScan[]): Record<string, string> {
  return Object.fromEntries(scans.map((scan) => [`scan:${scan.id}`, encodeRecord(scan)]));
}

export function listScanFileNames(scans: SavedScan[]): string[] {
  return scans.flatMap((scan) => [scan.imageFileName, scan.thumbnailFileName]);
}
