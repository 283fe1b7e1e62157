import { buildSpeciesWindows } from '../../types/species';
import {
  describeOutlook,
  describeSpeciesRow,
  formatMonthRanges,
  formatReminderDate,
} from './calendarText';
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

test('formatReminderDate adds the year when it is not the current one', () => {
  expect(formatReminderDate(new Date(2028, 2, 25), new Date(2027, 2, 26))).toBe('March 25, 2028');
});

test('describeOutlook says tomorrow when dayCount is 1', () => {
  const outlook = { status: 'upcoming', opensAt: new Date(2027, 3, 1), dayCount: 1 } as const;

  expect(describeOutlook(outlook)).toBe('Opens tomorrow, April 1');
});
