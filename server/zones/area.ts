import type { ZipRecord } from './zipTable';

/** The intersection of its fields. Bounds are degrees; western longitudes are negative. */
export type Area = {
  states?: string[];
  /** FIPS codes by county name, for an area of one state. Only the codes are compared. */
  counties?: Record<string, string>;
  southOf?: number;
  northOf?: number;
  eastOf?: number;
  westOf?: number;
};

export function isInArea(record: ZipRecord, area: Area): boolean {
  const { states, counties, southOf = 90, northOf = -90, eastOf = -180, westOf = 180 } = area;
  return (
    (!states || states.includes(record.state)) &&
    (!counties || Object.values(counties).includes(record.countyFips)) &&
    record.latitude < southOf &&
    record.latitude >= northOf &&
    record.longitude >= eastOf &&
    record.longitude < westOf
  );
}
