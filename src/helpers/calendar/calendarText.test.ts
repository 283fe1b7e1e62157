import { buildSpeciesWindows } from '../../types/species';
import {
  describeOutlook,
  describeSpeciesRow,
  formatMonthRanges,
  describeReminder,
} from './calendarText';
import { getNextReminder } from './getNextReminder';
import { buildSpeciesRows } from './speciesRows';

test('describeSpeciesRow names the night flight and the additional months', () => {
  const [row] = buildSpeciesRows(buildSpeciesWindows('formosan', { additionalMonths: [4, 6] }));

  expect(describeSpeciesRow(row!)).toBe(
    'Formosan termites fly in May, at night. Also seen here in April and in June.',
  );
});

test('describeSpeciesRow names both windows of a species', () => {
  const [row] = buildSpeciesRows(buildSpeciesWindows('western_sub'));

  expect(describeSpeciesRow(row!)).toBe(
    'Western subterranean termites fly from February to May and from October to November.',
  );
});

test('formatMonthRanges abbreviates ranges and single months', () => {
  const ranges = [
    { startMonth: 1, endMonth: 2 },
    { startMonth: 12, endMonth: 12 },
  ];

  expect(formatMonthRanges(ranges)).toBe('Jan–Feb, Dec');
});

test.each([
  ['2027-01-10', 'A week before swarms begin'],
  ['2027-04-10', 'A week before the May window'],
  ['2027-06-10', 'A week before the 2028 season'],
])('describeReminder on %s is "%s"', (date, expected) => {
  const windows = [...buildSpeciesWindows('eastern_sub'), ...buildSpeciesWindows('formosan')];
  const now = new Date(date);

  expect(describeReminder(getNextReminder(windows, now, null)!, windows, now)).toBe(expected);
});

test('describeOutlook says tomorrow when dayCount is 1', () => {
  const outlook = { status: 'upcoming', opensAt: new Date(2027, 3, 1), dayCount: 1 } as const;

  expect(describeOutlook(outlook)).toBe('Opens tomorrow, April 1');
});
