import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { ReminderRecord } from '../../types/reminder';
import type { SpeciesWindow } from '../../types/zone';
import { listOpenings, type WindowOpening } from './swarmWindows';

const REMINDER_LEAD_DAYS = 7;
const REMINDER_HOUR = 9;

/** `seasonYear` is the year of `opensAt`: a January window is announced in the year before. */
export type NextReminder = WindowOpening & { fireAt: Date; seasonYear: number };

/** The system reports no delivery, so a reminder counts as fired once its time has passed. */
export function getNotifiedSeasonYear(
  { scheduled, notifiedSeasonYear }: ReminderRecord,
  now: Date,
): number | null {
  return scheduled && scheduled.fireAtMs <= now.getTime()
    ? scheduled.seasonYear
    : notifiedSeasonYear;
}

/**
 * The earliest reminder after `now` whose season follows `notifiedSeasonYear`,
 * or null when `windows` is empty.
 */
export function getNextReminder(
  windows: SpeciesWindow[],
  now: Date,
  notifiedSeasonYear: number | null,
): NextReminder | null {
  const firstYear = Math.max(now.getFullYear(), (notifiedSeasonYear ?? 0) + 1);
  // After December 25, the reminder of a January window belongs to the year after next.
  const reminders = listOpenings(windows, [firstYear, firstYear + 1, firstYear + 2]).map(
    (opening) => ({
      ...opening,
      fireAt: setHours(subDays(opening.opensAt, REMINDER_LEAD_DAYS), REMINDER_HOUR),
      seasonYear: opening.opensAt.getFullYear(),
    }),
  );
  return reminders.find(({ fireAt }) => fireAt > now) ?? null;
}
