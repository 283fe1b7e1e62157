import { zoneResponseSchema } from '../../src/types/zone';
import { computeZone } from './computeZone';
import { loadZipTable } from './zipTable';

const zipTable = loadZipTable();
const getZone = (zip: string) => computeZone(zipTable.findRecord(zip)!);

const GULF_SPECIES = 'eastern_sub dark_se light_se formosan drywood';

test.each([
  ['Hagatna, GU', '96910', 'very_heavy', ''],
  ['San Juan, PR', '00901', 'very_heavy', 'drywood'],
  ['St Thomas, VI', '00802', 'very_heavy', 'drywood'],
  ['Fresno, CA', '93721', 'very_heavy', 'drywood western_sub'],
  ['Los Angeles, CA', '90012', 'very_heavy', 'drywood western_sub'],
  ['San Diego, CA', '92101', 'very_heavy', 'drywood western_sub'],
  ['Palm Springs, CA', '92262', 'very_heavy', 'drywood western_sub desert_sub'],
  ['Atlanta, GA', '30303', 'very_heavy', 'eastern_sub dark_se light_se formosan'],
  ['Dallas, TX', '75201', 'very_heavy', 'eastern_sub dark_se light_se formosan'],
  ['Biloxi, MS', '39530', 'very_heavy', GULF_SPECIES],
  ['Charleston, SC', '29401', 'very_heavy', GULF_SPECIES],
  ['Houston, TX', '77002', 'very_heavy', GULF_SPECIES],
  ['Jacksonville, FL', '32202', 'very_heavy', GULF_SPECIES],
  ['Lake Charles, LA', '70601', 'very_heavy', GULF_SPECIES],
  ['Miami, FL', '33130', 'very_heavy', GULF_SPECIES],
  ['Mobile, AL', '36602', 'very_heavy', GULF_SPECIES],
  ['New Orleans, LA', '70112', 'very_heavy', GULF_SPECIES],
  ['Tampa, FL', '33602', 'very_heavy', GULF_SPECIES],
  ['Honolulu, HI', '96813', 'very_heavy', 'formosan drywood'],
  ['Key West, FL', '33040', 'very_heavy', 'formosan drywood'],
  ['South Lake Tahoe, CA', '96150', 'very_heavy', 'western_sub'],
  ['El Paso, TX', '79901', 'moderate_heavy', 'arid_sub'],
  ['Flagstaff, AZ', '86001', 'moderate_heavy', 'arid_sub'],
  ['Las Vegas, NV', '89101', 'moderate_heavy', 'arid_sub'],
  ['Phoenix, AZ', '85004', 'moderate_heavy', 'drywood desert_sub arid_sub'],
  ['Chicago, IL', '60601', 'moderate_heavy', 'eastern_sub'],
  ['Detroit, MI', '48226', 'moderate_heavy', 'eastern_sub'],
  ['Hartford, CT', '06103', 'moderate_heavy', 'eastern_sub'],
  ['Milwaukee, WI', '53202', 'moderate_heavy', 'eastern_sub'],
  ['Missouri Valley, IA', '51555', 'moderate_heavy', 'eastern_sub'],
  ['Amarillo, TX', '79101', 'moderate_heavy', 'eastern_sub arid_sub'],
  ['Indianapolis, IN', '46204', 'moderate_heavy', 'eastern_sub dark_se'],
  ['New York, NY', '10001', 'moderate_heavy', 'eastern_sub dark_se'],
  ['Philadelphia, PA', '19103', 'moderate_heavy', 'eastern_sub dark_se'],
  ['Baltimore, MD', '21201', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Louisville, KY', '40202', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Oklahoma City, OK', '73102', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Raleigh, NC', '27601', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Richmond, VA', '23219', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Wichita, KS', '67202', 'moderate_heavy', 'eastern_sub dark_se light_se'],
  ['Orem, UT', '84057', 'slight_moderate', 'arid_sub'],
  ['Englewood, CO', '80110', 'slight_moderate', 'eastern_sub arid_sub'],
  ['Seattle, WA', '98101', 'slight_moderate', 'western_sub'],
  ['Boise, ID', '83702', 'slight_moderate', 'western_sub arid_sub'],
  ['Anchorage, AK', '99501', 'none_slight', ''],
  ['Burlington, VT', '05401', 'none_slight', ''],
  ['International Falls, MN', '56649', 'none_slight', ''],
])('%s (%s) has pressure %s and species [%s]', (place, zip, pressure, species) => {
  const { city, state, zone } = getZone(zip);

  expect([`${city}, ${state}`, zone.pressure, zone.species.join(' ')]).toEqual([
    place,
    pressure,
    species,
  ]);
});

test('every ZIP code in the table has a valid zone', () => {
  const allZips = Array.from({ length: 100_000 }, (_, index) => String(index).padStart(5, '0'));
  const records = allZips.flatMap((zip) => zipTable.findRecord(zip) ?? []);

  const invalidRecords = records.filter(
    (record) => !record.city || !zoneResponseSchema.safeParse(computeZone(record)).success,
  );

  expect(records.length).toBeGreaterThan(41_000);
  expect(invalidRecords).toEqual([]);
});

test('Florida keeps the standard months and adds its local ones', () => {
  expect(getZone('33130').speciesWindows).toMatchObject([
    { key: 'eastern_sub', startMonth: 4, endMonth: 5, additionalMonths: [1, 2, 3] },
    { key: 'dark_se', startMonth: 6, endMonth: 6, additionalMonths: [2, 3, 4, 5] },
    { key: 'light_se', startMonth: 7, endMonth: 9, additionalMonths: [12, 1, 2] },
    { key: 'formosan', startMonth: 5, endMonth: 5, additionalMonths: [] },
    { key: 'drywood', startMonth: 9, endMonth: 11, additionalMonths: [4, 5, 6] },
  ]);
});

test('only the Formosan window is flagged night', () => {
  const nightWindows = getZone('70112').speciesWindows.filter(({ night }) => night);

  expect(nightWindows).toMatchObject([{ key: 'formosan' }]);
});

test('the western subterranean termite has a spring and an autumn window', () => {
  expect(getZone('98101').speciesWindows).toMatchObject([
    { startMonth: 2, endMonth: 5 },
    { startMonth: 10, endMonth: 11 },
  ]);
});

test('the arid-land window is later in the Arizona highlands than in the lowlands', () => {
  const getAridWindow = (zip: string) =>
    getZone(zip).speciesWindows.find(({ key }) => key === 'arid_sub');

  expect(getAridWindow('85004')).toMatchObject({ startMonth: 1, endMonth: 3 });
  expect(getAridWindow('86001')).toMatchObject({ startMonth: 6, endMonth: 7 });
});

test('zone.id is equal only for ZIP codes with the same pressure and windows', () => {
  expect(getZone('30303').zone.id).toBe(getZone('30307').zone.id);
  expect(getZone('86001').zone.id).not.toBe(getZone('89101').zone.id);
});
