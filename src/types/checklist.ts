import { z } from 'zod';

export const MAX_LOCATION_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ENTRY_PHOTO_COUNT = 6;

export const signSchema = z.enum([
  'mud_tubes',
  'frass',
  'blistered_paint',
  'hollow_wood',
  'shed_wings',
]);
export type Sign = z.infer<typeof signSchema>;

export const signStatusSchema = z.enum(['unchecked', 'found', 'not_found']);
export type SignStatus = z.infer<typeof signStatusSchema>;

/** Both file names are relative to the `checklist` photo directory. */
const entryPhotoSchema = z.object({
  imageFileName: z.string(),
  thumbnailFileName: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
});
export type EntryPhoto = z.infer<typeof entryPhotoSchema>;

export const checklistEntrySchema = z.object({
  id: z.uuid(),
  sign: signSchema,
  status: signStatusSchema,
  location: z.string().max(MAX_LOCATION_LENGTH),
  note: z.string().max(MAX_NOTE_LENGTH),
  photos: z.array(entryPhotoSchema).max(MAX_ENTRY_PHOTO_COUNT),
  updatedAt: z.iso.datetime(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;

/** An unsaved edit of the entry with the same `id`. Its text may exceed the limits. */
export const entryDraftSchema = checklistEntrySchema
  .omit({ updatedAt: true })
  .extend({ location: z.string(), note: z.string() });
export type EntryDraft = z.infer<typeof entryDraftSchema>;
