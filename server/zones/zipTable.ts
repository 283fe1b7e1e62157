import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Written by `npm run generate:zip-table` from GeoNames data (CC BY 4.0). */
export const ZIP_TABLE_PATH = path.join(__dirname, 'zipTable.tsv');

const ZIP_LENGTH = 5;

export type ZipRecord = {
  zip: string;
  city: string;
  state: string;
  /** Three digits, unique within the state. Empty in the territories. */
  countyFips: string;
  latitude: number;
  longitude: number;
};

type ZipTable = { findRecord(zip: string): ZipRecord | undefined };

/** Two decimals of a degree are about 1 km, finer than any bound in the zone rules. */
export function formatZipRow(record: ZipRecord): string {
  const { zip, city, state, countyFips, latitude, longitude } = record;
  return [zip, city, state, countyFips, latitude.toFixed(2), longitude.toFixed(2)].join('\t');
}

function parseZipRow(row: string): ZipRecord {
  const [zip = '', city = '', state = '', countyFips = '', latitude, longitude] = row.split('\t');
  return { zip, city, state, countyFips, latitude: Number(latitude), longitude: Number(longitude) };
}

/** Indexes the rows and parses one only on lookup, which keeps server start short. */
export function loadZipTable(): ZipTable {
  const rowsByZip = new Map<string, string>();
  for (const row of readFileSync(ZIP_TABLE_PATH, 'utf8').trimEnd().split('\n')) {
    rowsByZip.set(row.slice(0, ZIP_LENGTH), row);
  }
  return {
    findRecord(zip) {
      const row = rowsByZip.get(zip);
      return row === undefined ? undefined : parseZipRow(row);
    },
  };
}
