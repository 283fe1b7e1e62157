/** @jest-environment ./dev/testing/EasternTimeEnvironment.js */
import { buildSpeciesWindows } from '../../types/species';
import { getSwarmOutlook } from './swarmWindows';

const APRIL_TO_MAY = buildSpeciesWindows('eastern_sub');

test('getSwarmOutlook counts calendar days across the start of daylight saving', () => {
  expect(getSwarmOutlook(APRIL_TO_MAY, new Date('2027-03-12T23:30'))).toEqual({
    status: 'upcoming',
    opensAt: new Date('2027-04-01T00:00'),
    dayCount: 20,
  });
});

test.each(['2027-04-01T00:00', '2027-05-31T23:59'])('getSwarmOutlook is open at %s', (now) => {
  expect(getSwarmOutlook(APRIL_TO_MAY, new Date(now))).toEqual({ status: 'open', endMonth: 5 });
});

test('getSwarmOutlook extends an open period through adjoining windows only', () => {
  const windows = [
    ...APRIL_TO_MAY,
    ...buildSpeciesWindows('dark_se'),
    ...buildSpeciesWindows('drywood'),
  ];

  expect(getSwarmOutlook(windows, new Date('2027-04-10T12:00'))).toEqual({
    status: 'open',
    endMonth: 6,
  });
});

test('getSwarmOutlook moves to the next year after the last window', () => {
  expect(getSwarmOutlook(APRIL_TO_MAY, new Date('2027-12-31T12:00'))).toMatchObject({
    opensAt: new Date('2028-04-01T00:00'),
  });
});

test('getSwarmOutlook is none without windows', () => {
  expect(getSwarmOutlook([], new Date('2027-04-10T12:00'))).toEqual({ status: 'none' });
});
