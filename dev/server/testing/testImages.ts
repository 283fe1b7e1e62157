import sharp, { type Sharp } from 'sharp';

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

/** A valid JPEG of exactly `byteCount` bytes: decoders ignore what follows the end marker. */
export async function createJpegOfSize(byteCount: number): Promise<Buffer> {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}
