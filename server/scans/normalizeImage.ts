import sharp from 'sharp';
import { MAX_IMAGE_SIDE_PX } from '../../src/types/scan';
import { ApiError } from '../http/ApiError';
import type { VisionImage } from '../vision/visionModel';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/**
 * The quality is high enough that a second compression keeps wing veins. Optimized Huffman tables
 * would nearly double the time for a file about 1% smaller.
 */
export const JPEG_OPTIONS = { quality: 90, optimiseCoding: false };

// The libvips operation cache would keep photos in memory after their response.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError('invalid_image', 'image is not a complete, valid JPEG');
}

/** Decodes `upload` in memory, applies its EXIF orientation and encodes it without metadata. */
export async function normalizeImage(upload: Buffer): Promise<VisionImage> {
  // Checked here so that untrusted bytes never reach any of sharp's other decoders.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('unsupported_image_format', 'image must be a JPEG');
  }

  // metadata() reads only the header, and the side limit below is stricter than sharp's own.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
    throw new ApiError(
      'invalid_image',
      `image size ${width}x${height} exceeds MAX_IMAGE_SIDE_PX ${MAX_IMAGE_SIDE_PX}`,
    );
  }

  const { data, info } = await image
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  const jpegBase64 = Buffer.from(data.toString('base64'), 'ascii');
  return { jpegBase64, width: info.width, height: info.height };
}
