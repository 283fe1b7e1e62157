import type { ChecklistEntry, EntryPhoto } from '../../types/checklist';
import type { PhotoFiles } from '../../types/photo';
import type { ShareAttachment, ShareContent } from '../../types/services';
import { formatChecklistSummary, SUMMARY_TITLE, type SummaryInput } from './formatChecklistSummary';
import { SIGN_GUIDES } from './signGuides';
import { listSignProgress } from './signProgress';

const MAX_FILE_NAME_STEM_LENGTH = 60;

type ExportOptions = Omit<SummaryInput, 'attachmentNames'> & { shouldAttachPhotos: boolean };

/** Lowercase ASCII, which every file system and mail client accepts. `photoNumber` makes it unique. */
function buildAttachmentName({ sign, location }: ChecklistEntry, photoNumber: number): string {
  const stem = `${SIGN_GUIDES[sign].name} ${location}`
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_FILE_NAME_STEM_LENGTH)
    .replace(/-$/, '');
  return `${stem}-${photoNumber}.jpg`;
}

/** Numbers the photos in the order of the summary, and skips those whose file is missing. */
function nameAttachments(entries: ChecklistEntry[], fileNames: string[]): Map<EntryPhoto, string> {
  const existingFileNames = new Set(fileNames);
  const attachmentNames = new Map<EntryPhoto, string>();
  for (const entry of listSignProgress(entries).flatMap((progress) => progress.entries)) {
    for (const photo of entry.photos) {
      if (!existingFileNames.has(photo.imageFileName)) continue;
      attachmentNames.set(photo, buildAttachmentName(entry, attachmentNames.size + 1));
    }
  }
  return attachmentNames;
}

export async function buildChecklistExport(
  photoFiles: PhotoFiles,
  { shouldAttachPhotos, ...summaryInput }: ExportOptions,
): Promise<ShareContent> {
  const fileNames = shouldAttachPhotos ? await photoFiles.listFileNames('checklist') : [];
  const attachmentNames = nameAttachments(summaryInput.entries, fileNames);
  const attachments = [...attachmentNames].map(([photo, fileName]): ShareAttachment => ({
    uri: photoFiles.getUri('checklist', photo.imageFileName),
    fileName,
  }));
  const message = formatChecklistSummary({ ...summaryInput, attachmentNames });
  return { title: SUMMARY_TITLE, message, attachments };
}
