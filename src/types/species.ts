import type { MonthRange, SpeciesKey, SpeciesWindow } from './zone';

type Species = { commonName: string; monthRanges: MonthRange[]; night?: boolean; taxonId?: string };

const SPECIES: Record<SpeciesKey, Species> = {
  eastern_sub: {
    commonName: 'Eastern subterranean',
    monthRanges: [{ startMonth: 4, endMonth: 5 }],
  },
  dark_se: { commonName: 'Dark southeastern', monthRanges: [{ startMonth: 6, endMonth: 6 }] },
  light_se: { commonName: 'Light southeastern', monthRanges: [{ startMonth: 7, endMonth: 9 }] },
  formosan: {
    commonName: 'Formosan',
    monthRanges: [{ startMonth: 5, endMonth: 5 }],
    night: true,
    taxonId: 'NCBI:36987',
  },
  drywood: { commonName: 'Drywood', monthRanges: [{ startMonth: 9, endMonth: 11 }] },
  western_sub: {
    commonName: 'Western subterranean',
    monthRanges: [
      { startMonth: 2, endMonth: 5 },
      { startMonth: 10, endMonth: 11 },
    ],
  },
  desert_sub: { commonName: 'Desert subterranean', monthRanges: [{ startMonth: 7, endMonth: 9 }] },
  arid_sub: {
    commonName: 'Arid-land subterranean',
    monthRanges: [
      { startMonth: 3, endMonth: 5 },
      { startMonth: 9, endMonth: 10 },
    ],
  },
};

type LocalMonths = { monthRanges?: MonthRange[]; additionalMonths?: number[] };

/** One window per month range. The server builds the local ones, the app the dimmed ones. */
export function buildSpeciesWindows(key: SpeciesKey, local: LocalMonths = {}): SpeciesWindow[] {
  const { commonName, monthRanges, night = false, taxonId = null } = SPECIES[key];
  return (local.monthRanges ?? monthRanges).map((range) => ({
    key,
    commonName,
    ...range,
    night,
    additionalMonths: local.additionalMonths ?? [],
    taxonId,
  }));
}
