import { parseZip } from './parseZip';

test.each(['70112', ' 70112 ', '70112\n', '70112-1234', '70112 – 1234', '701121234'])(
  'parseZip reads %j as 70112',
  (text) => {
    expect(parseZip(text)).toBe('70112');
  },
);

test.each([
  ['full-width digits', '７０１１２－１２３４'],
  ['invisible direction marks', '\u202a70112\u202c'],
  ['a non-breaking hyphen', '70112\u20111234'],
  ['a space before the last four digits', '70112 1234'],
  ['a city and state', 'New Orleans, LA 70112'],
  ['a five-digit house number', '12345 Canal St\nNew Orleans, la 70112-1234'],
  ['a country', 'New Orleans, LA 70112, United States'],
])('parseZip reads a ZIP code with %s', (_description, text) => {
  expect(parseZip(text)).toBe('70112');
});

test.each(['12345 Canal St', 'PO Box 12345', 'New Orleans, LA 701123'])(
  'parseZip takes no other number of the address %j for a ZIP code',
  (text) => {
    expect(parseZip(text)).toBeNull();
  },
);

test('parseZip keeps leading zeros', () => {
  expect(parseZip('00901')).toBe('00901');
});

test.each(['', '7011', '701123', '70112-12', '7011O', 'New Orleans'])(
  'parseZip rejects %j',
  (text) => {
    expect(parseZip(text)).toBeNull();
  },
);
