import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { SavedScan } from '../../types/scan';

export type HistoryItem =
  { type: 'month'; key: string; title: string } | { type: 'scan'; key: string; scan: SavedScan };

/** Puts a heading before each month of `scans`, which are sorted by date. */
export function buildHistoryItems(scans: SavedScan[], now: Date): HistoryItem[] {
  return scans.flatMap((scan, index): HistoryItem[] => {
    const scanItem: HistoryItem = { type: 'scan', key: scan.id, scan };
    const previousScan = scans[index - 1];
    if (previousScan && isSameMonth(previousScan.createdAt, scan.createdAt)) return [scanItem];

    const month = format(scan.createdAt, 'MMMM yyyy');
    const title = isSameMonth(scan.createdAt, now) ? 'This month' : month;
    return [{ type: 'month', key: month, title }, scanItem];
  });
}
