import { buildSpeciesWindows } from '../../types/species';
import { buildSpeciesRows } from './speciesRows';

test('buildSpeciesRows lists local species by first flight, then the absent standard ones', () => {
  const rows = buildSpeciesRows([
    ...buildSpeciesWindows('drywood'),
    ...buildSpeciesWindows('desert_sub'),
  ]);

  expect(rows.map(({ key, isLocal }) => [key, isLocal])).toEqual([
    ['desert_sub', true],
    ['drywood', true],
    ['eastern_sub', false],
    ['formosan', false],
    ['dark_se', false],
    ['light_se', false],
  ]);
});

test('buildSpeciesRows puts two windows of a species in one row', () => {
  const [row] = buildSpeciesRows(buildSpeciesWindows('western_sub'));

  expect(row?.ranges).toEqual([
    { startMonth: 2, endMonth: 5 },
    { startMonth: 10, endMonth: 11 },
  ]);
});

test("buildSpeciesRows splits additionalMonths at the year's end", () => {
  const [row] = buildSpeciesRows(buildSpeciesWindows('light_se', { additionalMonths: [12, 1, 2] }));

  expect(row?.additionalRanges).toEqual([
    { startMonth: 1, endMonth: 2 },
    { startMonth: 12, endMonth: 12 },
  ]);
});
