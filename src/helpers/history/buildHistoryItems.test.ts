import { TEST_DATE } from '../../../dev/testing/builders';
import { buildSavedScan } from '../../../dev/testing/historyBuilders';
import { buildHistoryItems } from './buildHistoryItems';

test('buildHistoryItems puts one heading before the scans of each month', () => {
  const scans = [new Date(2027, 0, 9), new Date(2027, 0, 2), new Date(2026, 0, 5)].map((date) =>
    buildSavedScan({ createdAt: date.toISOString() }),
  );

  const items = buildHistoryItems(scans, TEST_DATE);

  expect(items.map((item) => (item.type === 'month' ? item.title : 'scan'))).toEqual([
    'This month',
    'scan',
    'scan',
    'January 2026',
    'scan',
  ]);
});
