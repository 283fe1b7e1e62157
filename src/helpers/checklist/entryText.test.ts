import { TEST_DATE } from '../../../dev/testing/builders';
import { checkTextLength, formatEntryDate } from './entryText';

test.each([
  ['text at the limit', 'abcde'],
  ['emoji at the limit', '🐜🐜🐜🐜🐜'],
  ['surrounding whitespace', ' abcde\n'],
])('checkTextLength accepts %s', (_, text) => {
  expect(checkTextLength(text, 5)).toEqual({ hint: '5/5', error: null });
});

test('checkTextLength says how many characters exceed the limit', () => {
  expect(checkTextLength('abcdefg', 5).error).toBe('Too long. Remove 2 characters to save.');
});

test.each([
  [new Date(2027, 0, 3), 'Jan 3'],
  [new Date(2026, 11, 31), 'Dec 31, 2026'],
])('formatEntryDate in January 2027 formats %s as %s', (date, expectedText) => {
  expect(formatEntryDate(date.toISOString(), TEST_DATE)).toBe(expectedText);
});
