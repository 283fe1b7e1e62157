import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Scan } from '../../types/scan';
import { formatMillimeters } from '../format/formatLength';
import { MODE_LABELS } from '../format/scanLabels';

/** For example "Insect · 13 mm". */
export function formatScanSubject({
  mode,
  estLengthMm,
}: Pick<Scan, 'mode' | 'estLengthMm'>): string {
  if (estLengthMm === null) return MODE_LABELS[mode];
  return `${MODE_LABELS[mode]} · ${formatMillimeters(estLengthMm)}`;
}

/** For example "Today, 9:41 AM" and "March 9, 6:20 PM". The month heading gives the year. */
export function formatScanTime(createdAt: string, now: Date): string {
  const day = isSameDay(createdAt, now) ? 'Today' : format(createdAt, 'MMMM d');
  return `${day}, ${format(createdAt, 'h:mm a')}`;
}
