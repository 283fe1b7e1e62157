const JFIF_SEGMENT = [0xff, 0xe0, 0, 7, 0x4a, 0x46, 0x49, 0x46, 0];
const START_OF_SCAN = [0xff, 0xda];

/** The start of a JPEG whose EXIF has two entries: the image width, then `orientation`. */
export function buildJpegHeader(orientation: number, { isLittleEndian = false } = {}): Uint8Array {
  const uint16 = (value: number): number[] =>
    isLittleEndian ? [value & 0xff, value >> 8] : [value >> 8, value & 0xff];
  const uint32 = (value: number): number[] =>
    isLittleEndian ? [...uint16(value), 0, 0] : [0, 0, ...uint16(value)];
  const buildEntry = (tag: number, value: number): number[] =>
    [uint16(tag), uint16(3), uint32(1), uint16(value), uint16(0)].flat();

  const exif = [
    [0x45, 0x78, 0x69, 0x66, 0, 0],
    isLittleEndian ? [0x49, 0x49] : [0x4d, 0x4d],
    uint16(42),
    uint32(8),
    uint16(2),
    buildEntry(0x0100, 4032),
    buildEntry(0x0112, orientation),
  ].flat();
  const exifSegment = [0xff, 0xe1, 0, exif.length + 2, ...exif];
  return Uint8Array.from([0xff, 0xd8, ...JFIF_SEGMENT, ...exifSegment, ...START_OF_SCAN]);
}
