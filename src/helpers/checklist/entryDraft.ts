import type { EntryDraft, Sign } from '../../types/checklist';

/** Starts as found, because Sign Detail records "not found" without the editor. */
export function createEntryDraft(id: string, sign: Sign): EntryDraft {
  return { id, sign, status: 'found', location: '', note: '', photos: [] };
}

function serializeContent({ status, location, note, photos }: EntryDraft): string {
  return JSON.stringify([status, location, note, photos.map((photo) => photo.imageFileName)]);
}

export function hasSameContent(a: EntryDraft, b: EntryDraft): boolean {
  return serializeContent(a) === serializeContent(b);
}
