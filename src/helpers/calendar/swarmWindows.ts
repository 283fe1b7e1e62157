import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { MonthRange, SpeciesWindow } from '../../types/zone';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export type WindowOpening = { speciesWindow: SpeciesWindow; opensAt: Date };

export type SwarmOutlook =
  | { status: 'none' }
  | { status: 'open'; endMonth: number }
  | { status: 'upcoming'; opensAt: Date; dayCount: number };

/** January is 1. */
export function getMonthNumber(date: Date): number {
  return date.getMonth() + 1;
}

function includesMonth({ startMonth, endMonth }: MonthRange, month: number): boolean {
  return startMonth <= month && month <= endMonth;
}

export function countOpenWindows(windows: SpeciesWindow[], month: number): number {
  return windows.filter((speciesWindow) => includesMonth(speciesWindow, month)).length;
}

/** Day 1 of each window's `startMonth` in each of `years`, earliest first. */
export function listOpenings(windows: SpeciesWindow[], years: number[]): WindowOpening[] {
  return years
    .flatMap((year) =>
      windows.map((speciesWindow) => ({
        speciesWindow,
        opensAt: new Date(year, speciesWindow.startMonth - 1, 1),
      })),
    )
    .sort((first, second) => first.opensAt.getTime() - second.opensAt.getTime());
}

export function getSwarmOutlook(windows: SpeciesWindow[], now: Date): SwarmOutlook {
  let endMonth = getMonthNumber(now);
  if (countOpenWindows(windows, endMonth) > 0) {
    // Adjoining windows read as one open period.
    while (countOpenWindows(windows, endMonth + 1) > 0) endMonth += 1;
    return { status: 'open', endMonth };
  }
  const year = now.getFullYear();
  const opening = listOpenings(windows, [year, year + 1]).find(({ opensAt }) => opensAt > now);
  if (!opening) return { status: 'none' };
  const { opensAt } = opening;
  return { status: 'upcoming', opensAt, dayCount: differenceInCalendarDays(opensAt, now) };
}

/** The position of `date` from 0 to 1 on an axis of twelve equal months. */
export function getYearFraction(date: Date): number {
  return (date.getMonth() + (date.getDate() - 0.5) / getDaysInMonth(date)) / MONTHS.length;
}
