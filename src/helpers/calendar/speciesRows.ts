import { buildSpeciesWindows } from '../../types/species';
import type { MonthRange, SpeciesKey, SpeciesWindow } from '../../types/zone';

/** Always listed, dimmed where they do not occur. Other species are listed only where they do. */
const STANDARD_SPECIES: SpeciesKey[] = [
  'eastern_sub',
  'formosan',
  'dark_se',
  'light_se',
  'drywood',
];

/** One species in the month strip, with all of its windows. */
export type SpeciesRow = Pick<SpeciesWindow, 'key' | 'commonName' | 'night'> & {
  isLocal: boolean;
  ranges: MonthRange[];
  additionalRanges: MonthRange[];
};

function groupConsecutiveMonths(months: number[]): MonthRange[] {
  const ranges: MonthRange[] = [];
  for (const month of [...months].sort((first, second) => first - second)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endMonth === month - 1) lastRange.endMonth = month;
    else ranges.push({ startMonth: month, endMonth: month });
  }
  return ranges;
}

function groupBySpecies(windows: SpeciesWindow[], isLocal: boolean): SpeciesRow[] {
  const rows = new Map<SpeciesKey, SpeciesRow>();
  for (const { key, commonName, night, startMonth, endMonth, additionalMonths } of windows) {
    const additionalRanges = groupConsecutiveMonths(additionalMonths);
    const ranges = [...(rows.get(key)?.ranges ?? []), { startMonth, endMonth }];
    rows.set(key, { key, commonName, night, isLocal, ranges, additionalRanges });
  }
  return [...rows.values()];
}

/** The local species in order of first flight, then the standard species that are absent. */
export function buildSpeciesRows(localWindows: SpeciesWindow[]): SpeciesRow[] {
  const sortedWindows = [...localWindows].sort(
    (first, second) => first.startMonth - second.startMonth,
  );
  const absentWindows = STANDARD_SPECIES.filter(
    (key) => !localWindows.some((local) => local.key === key),
  ).flatMap((key) => buildSpeciesWindows(key));
  return [...groupBySpecies(sortedWindows, true), ...groupBySpecies(absentWindows, false)];
}
