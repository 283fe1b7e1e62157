import { buildChecklistEntry } from '../../../dev/testing/checklistBuilders';
import type { SignStatus } from '../../types/checklist';
import { countCheckedSigns, getSignProgress } from './signProgress';

test.each<[SignStatus[], SignStatus]>([
  [[], 'unchecked'],
  [['unchecked'], 'unchecked'],
  [['unchecked', 'not_found'], 'not_found'],
  [['not_found', 'found', 'unchecked'], 'found'],
])('a sign with entries %j has status %s', (statuses, expectedStatus) => {
  const entries = statuses.map((status) => buildChecklistEntry({ sign: 'frass', status }));

  expect(getSignProgress('frass', entries).status).toBe(expectedStatus);
});

test('countCheckedSigns counts each found or not found sign once', () => {
  const entries = [
    buildChecklistEntry({ sign: 'frass' }),
    buildChecklistEntry({ sign: 'frass' }),
    buildChecklistEntry({ sign: 'hollow_wood', status: 'not_found' }),
    buildChecklistEntry({ sign: 'shed_wings', status: 'unchecked' }),
  ];

  expect(countCheckedSigns(entries)).toBe(2);
});
