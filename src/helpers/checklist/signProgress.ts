import { signSchema, type ChecklistEntry, type Sign, type SignStatus } from '../../types/checklist';

export const SIGN_COUNT = signSchema.options.length;

export const STATUS_LABELS: Record<SignStatus, string> = {
  found: 'Found',
  not_found: 'Not found',
  unchecked: 'Unchecked',
};

export type SignProgress = { sign: Sign; status: SignStatus; entries: ChecklistEntry[] };

function getSignStatus(entries: ChecklistEntry[]): SignStatus {
  if (entries.some((entry) => entry.status === 'found')) return 'found';
  return entries.some((entry) => entry.status === 'not_found') ? 'not_found' : 'unchecked';
}

export function getSignProgress(sign: Sign, allEntries: ChecklistEntry[]): SignProgress {
  const entries = allEntries.filter((entry) => entry.sign === sign);
  return { sign, status: getSignStatus(entries), entries };
}

/** Every sign, in the checklist's order. */
export function listSignProgress(entries: ChecklistEntry[]): SignProgress[] {
  return signSchema.options.map((sign) => getSignProgress(sign, entries));
}

export function countCheckedSigns(entries: ChecklistEntry[]): number {
  return listSignProgress(entries).filter(({ status }) => status !== 'unchecked').length;
}
