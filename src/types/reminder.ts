import { z } from 'zod';

export const reminderRecordSchema = z.object({
  /** The user's choice. It outlasts a denied permission and a zone without windows. */
  isEnabled: z.boolean(),
  /** The notification that the system holds. `fireAtMs` is in epoch milliseconds. */
  scheduled: z.object({ fireAtMs: z.number(), seasonYear: z.int() }).nullable(),
  /** The last season whose reminder fired before `scheduled` was set. */
  notifiedSeasonYear: z.int().nullable(),
});
export type ReminderRecord = z.infer<typeof reminderRecordSchema>;
