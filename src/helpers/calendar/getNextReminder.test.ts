/** @jest-environment ./dev/testing/EasternTimeEnvironment.js */
import { buildSpeciesWindows } from '../../types/species';
import type { SpeciesKey } from '../../types/zone';
import { getNextReminder } from './getNextReminder';

const buildWindows = (...keys: SpeciesKey[]) => keys.flatMap((key) => buildSpeciesWindows(key));

const GULF_WINDOWS = buildWindows('drywood', 'formosan', 'eastern_sub', 'dark_se', 'light_se');
const JANUARY_WINDOWS = buildSpeciesWindows('arid_sub', {
  monthRanges: [{ startMonth: 1, endMonth: 3 }],
});

function getFireAt(
  now: string,
  { windows = GULF_WINDOWS, notifiedSeasonYear = null as number | null } = {},
) {
  return getNextReminder(windows, new Date(now), notifiedSeasonYear)?.fireAt;
}

test('the reminder is at 9:00, seven days before the earliest window', () => {
  expect(getFireAt('2027-01-10T12:00')).toEqual(new Date('2027-03-25T09:00'));
});

test('an open window is skipped for the next one', () => {
  expect(getFireAt('2027-04-10T12:00')).toEqual(new Date('2027-04-24T09:00'));
});

test('a window that opens in under seven days is skipped', () => {
  expect(getFireAt('2027-03-28T12:00')).toEqual(new Date('2027-04-24T09:00'));
});

test('the reminder can be later on the same day', () => {
  expect(getFireAt('2027-03-25T08:59')).toEqual(new Date('2027-03-25T09:00'));
});

test('a reminder time equal to now is skipped', () => {
  expect(getFireAt('2027-03-25T09:00')).toEqual(new Date('2027-04-24T09:00'));
});

test('after the last window the reminder is in the next year', () => {
  expect(getFireAt('2027-12-31T23:59')).toEqual(new Date('2028-03-25T09:00'));
});

test('a notified season gets no second reminder', () => {
  expect(getFireAt('2027-03-26T12:00', { notifiedSeasonYear: 2027 })).toEqual(
    new Date('2028-03-25T09:00'),
  );
});

test('a January window is announced in the December before its season', () => {
  expect(getNextReminder(JANUARY_WINDOWS, new Date('2027-10-01T12:00'), null)).toMatchObject({
    fireAt: new Date('2027-12-25T09:00'),
    seasonYear: 2028,
  });
});

test('in the last week of the year a January window is announced a year later', () => {
  expect(getFireAt('2027-12-28T12:00', { windows: JANUARY_WINDOWS })).toEqual(
    new Date('2028-12-25T09:00'),
  );
});

test('the reminder is at 9:00 local time after daylight saving starts', () => {
  expect(getFireAt('2027-01-10T12:00-05:00')).toEqual(new Date('2027-03-25T09:00-04:00'));
});

test('the reminder is at 9:00 local time after daylight saving ends', () => {
  expect(getFireAt('2027-10-01T12:00-04:00', { windows: JANUARY_WINDOWS })).toEqual(
    new Date('2027-12-25T09:00-05:00'),
  );
});

test('additionalMonths do not move the reminder', () => {
  const windows = buildSpeciesWindows('eastern_sub', { additionalMonths: [2, 3] });

  expect(getFireAt('2027-01-10T12:00', { windows })).toEqual(new Date('2027-03-25T09:00'));
});

test('a zone without windows has no reminder', () => {
  expect(getNextReminder([], new Date('2027-01-10T12:00'), null)).toBeNull();
});
