const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
const EXIF_SIGNATURE = 0x45786966; // "Exif"
const LITTLE_ENDIAN_MARK = 0x4949; // "II"
const ORIENTATION_TAG = 0x0112;
const TIFF_HEADER_OFFSET = 10;
const IFD_ENTRY_BYTES = 12;
const DEFAULT_ORIENTATION = 1;

function findExifSegmentOffset(view: DataView): number | undefined {
  if (view.getUint16(0) !== START_OF_IMAGE) return undefined;
  for (let offset = 2; view.getUint16(offset) !== START_OF_SCAN;) {
    const isExif = view.getUint16(offset) === APP1 && view.getUint32(offset + 4) === EXIF_SIGNATURE;
    if (isExif) return offset;
    offset += 2 + view.getUint16(offset + 2);
  }
  return undefined;
}

function findOrientationValue(view: DataView, tiffOffset: number): number | undefined {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const ifdOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(ifdOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = ifdOffset + 2 + index * IFD_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return undefined;
}

/** Returns the EXIF orientation in the first bytes of a file, or 1 (upright) when it has none. */
export function parseJpegOrientation(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const segmentOffset = findExifSegmentOffset(view);
    if (segmentOffset === undefined) return DEFAULT_ORIENTATION;
    return findOrientationValue(view, segmentOffset + TIFF_HEADER_OFFSET) ?? DEFAULT_ORIENTATION;
  } catch {
    // DataView throws for an offset past the end: corrupt metadata, which decoders ignore too.
    return DEFAULT_ORIENTATION;
  }
}
