import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ChecklistEntry } from '../../types/checklist';
import { formatCount } from '../format/formatCount';
import { countCheckedSigns, SIGN_COUNT } from './signProgress';

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** For example "Mar 10", or "Mar 10, 2026" in another year than `now`. */
export function formatEntryDate(updatedAt: string, now: Date): string {
  return format(updatedAt, isSameYear(updatedAt, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** For example "Today’s date, ZIP 30307, 4 entries and 2 signs not checked". */
export function describeSummary(entries: ChecklistEntry[], zip: string | null): string {
  const uncheckedCount = SIGN_COUNT - countCheckedSigns(entries);
  const parts = [
    'Today’s date',
    zip && `ZIP ${zip}`,
    formatEntryCount(entries.length),
    uncheckedCount > 0 && `${formatCount(uncheckedCount, 'sign')} not checked`,
  ].filter(Boolean);
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Counts as `checklistEntrySchema` does on save: code points, without surrounding whitespace. */
export function checkTextLength(
  text: string,
  maxLength: number,
): { hint: string; error: string | null } {
  const length = [...text.trim()].length;
  const excess = formatCount(length - maxLength, 'character');
  return {
    hint: `${length}/${maxLength}`,
    error: length > maxLength ? `Too long. Remove ${excess} to save.` : null,
  };
}
