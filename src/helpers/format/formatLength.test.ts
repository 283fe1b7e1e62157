import { formatInches, formatMillimeters } from './formatLength';

test.each([
  [12.2, '12 mm'],
  [12.3, '12.5 mm'],
  [12.8, '13 mm'],
])('formatMillimeters rounds %f to %s', (lengthMm, expected) => {
  expect(formatMillimeters(lengthMm)).toBe(expected);
});

test('formatInches converts the rounded length', () => {
  expect(formatInches(12.7)).toBe('0.49 in');
});
