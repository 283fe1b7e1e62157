import { buildJpegHeader } from '../../../dev/testing/native/buildJpegHeader';
import { parseJpegOrientation } from './parseJpegOrientation';

test('reads the orientation from big-endian EXIF', () => {
  expect(parseJpegOrientation(buildJpegHeader(6))).toBe(6);
});

test('reads the orientation from little-endian EXIF', () => {
  expect(parseJpegOrientation(buildJpegHeader(8, { isLittleEndian: true }))).toBe(8);
});

test.each([
  ['a JPEG without EXIF', Uint8Array.of(0xff, 0xd8, 0xff, 0xda)],
  ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ['truncated EXIF', buildJpegHeader(6).slice(0, 36)],
  ['an empty file', new Uint8Array()],
])('treats %s as upright', (_, bytes) => {
  expect(parseJpegOrientation(bytes)).toBe(1);
});
