import { parseZip } from './parseZip';

test.each(['70112', ' 70112 ', '70112\n', '70112-1234', '70112 – 1234', '701121234'])(
  'parseZip reads %j as 70112',
  (text) => {
    expect(parseZip(text)).toBe('70112');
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
