import type { MonthRange, SpeciesWindow } from '../../types/zone';
import type { NextReminder } from './getNextReminder';
import type { SpeciesRow } from './speciesRows';
import { getMonthNumber, type SwarmOutlook } from './swarmWindows';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function getMonthName(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

/** "March 25" */
export function formatMonthDay(date: Date): string {
  return `${getMonthName(getMonthNumber(date))} ${date.getDate()}`;
}

/** "Feb–May, Oct" */
export function formatMonthRanges(ranges: MonthRange[]): string {
  return ranges
    .map(({ startMonth, endMonth }) =>
      startMonth === endMonth ? [startMonth] : [startMonth, endMonth],
    )
    .map((months) => months.map((month) => getMonthName(month).slice(0, 3)).join('–'))
    .join(', ');
}

function describeMonthRanges(ranges: MonthRange[]): string {
  return ranges
    .map(({ startMonth, endMonth }) =>
      startMonth === endMonth
        ? `in ${getMonthName(startMonth)}`
        : `from ${getMonthName(startMonth)} to ${getMonthName(endMonth)}`,
    )
    .join(' and ');
}

/** What a screen reader says in place of the row's bars. */
export function describeSpeciesRow(row: SpeciesRow): string {
  const flight = `${row.commonName} termites fly ${describeMonthRanges(row.ranges)}${row.night ? ', at night' : ''}`;
  if (!row.isLocal) return `${flight}, but not in your zone.`;
  if (row.additionalRanges.length === 0) return `${flight}.`;
  return `${flight}. Also seen here ${describeMonthRanges(row.additionalRanges)}.`;
}

export function describeOutlook(outlook: SwarmOutlook): string {
  switch (outlook.status) {
    case 'none':
      return 'No set swarm season here';
    case 'open':
      return `Open now, through ${getMonthName(outlook.endMonth)}`;
    case 'upcoming':
      return outlook.dayCount === 1
        ? `Opens tomorrow, ${formatMonthDay(outlook.opensAt)}`
        : `Opens ${formatMonthDay(outlook.opensAt)}, in ${outlook.dayCount} days`;
  }
}

/** Names the season's year when it is a later one, and the month when earlier windows are skipped. */
export function describeReminder(
  { speciesWindow, seasonYear }: NextReminder,
  windows: SpeciesWindow[],
  now: Date,
): string {
  if (seasonYear > now.getFullYear()) return `A week before the ${seasonYear} season`;
  const isFirstWindow = windows.every(({ startMonth }) => startMonth >= speciesWindow.startMonth);
  return isFirstWindow
    ? 'A week before swarms begin'
    : `A week before the ${getMonthName(speciesWindow.startMonth)} window`;
}
