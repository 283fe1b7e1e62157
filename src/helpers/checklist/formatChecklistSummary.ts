import { format } from 'date-fns/format';
import type { ChecklistEntry, EntryPhoto, SignStatus } from '../../types/checklist';
import { formatCount } from '../format/formatCount';
import { formatEntryCount } from './entryText';
import { SIGN_GUIDES } from './signGuides';
import { listSignProgress, STATUS_LABELS, type SignProgress } from './signProgress';

export const SUMMARY_TITLE = 'Termite checklist';

const DATE_FORMAT = 'MMMM d, yyyy';
const SUMMARY_STATUS_LABELS = { ...STATUS_LABELS, unchecked: 'Not checked' };
const CLOSING_TEXT =
  'Recorded with Swarmlens. These are the occupant’s own observations, not an inspection.';

export type SummaryInput = {
  entries: ChecklistEntry[];
  unreadableCount: number;
  date: Date;
  zip: string | null;
  /** The file name of each attached photo. */
  attachmentNames: Map<EntryPhoto, string>;
};

/** Skips the parts that are absent. */
function joinParts(separator: string, parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(separator);
}

function formatStatusLine(signs: SignProgress[], status: SignStatus): string {
  const names = signs
    .filter((progress) => progress.status === status)
    .map(({ sign }) => SIGN_GUIDES[sign].name);
  return `${SUMMARY_STATUS_LABELS[status]}: ${names.join(', ') || 'None'}`;
}

function formatEntry(entry: ChecklistEntry, index: number, input: SummaryInput): string {
  const fileNames = entry.photos.flatMap((photo) => input.attachmentNames.get(photo) ?? []);
  const omittedPhotoCount = entry.photos.length - fileNames.length;
  return joinParts('\n', [
    `${index + 1}. ${SUMMARY_STATUS_LABELS[entry.status]} (${format(entry.updatedAt, DATE_FORMAT)})`,
    entry.location && `Location: ${entry.location}`,
    entry.note && `Note: ${entry.note}`,
    fileNames.length > 0 && `Photos: ${fileNames.join(', ')}`,
    omittedPhotoCount > 0 && `${formatCount(omittedPhotoCount, 'photo')} not attached`,
  ]);
}

function formatSign({ sign, status, entries }: SignProgress, input: SummaryInput): string {
  const heading = `${SIGN_GUIDES[sign].name}: ${SUMMARY_STATUS_LABELS[status]}`.toUpperCase();
  const entryTexts = entries.map((entry, index) => formatEntry(entry, index, input));
  return joinParts('\n', [heading, entryTexts.join('\n\n')]);
}

/** Plain text that reads the same in an email and in a text message. */
export function formatChecklistSummary(input: SummaryInput): string {
  const { date, zip, unreadableCount } = input;
  const signs = listSignProgress(input.entries);
  return joinParts('\n\n', [
    joinParts('\n', [SUMMARY_TITLE, `Date: ${format(date, DATE_FORMAT)}`, zip && `ZIP: ${zip}`]),
    joinParts('\n', [
      formatStatusLine(signs, 'found'),
      formatStatusLine(signs, 'not_found'),
      formatStatusLine(signs, 'unchecked'),
      unreadableCount > 0 && `Left out: ${formatEntryCount(unreadableCount)} that couldn’t be read`,
    ]),
    ...signs.filter(({ entries }) => entries.length > 0).map((sign) => formatSign(sign, input)),
    CLOSING_TEXT,
  ]);
}
