import { read, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type { Size } from '../../types/geometry';
import type { ImageEditor, JpegOptions, LocalPhoto } from '../../types/photo';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { getOrientationTransform, getStoredRect, getStoredSize } from './orientationTransform';
import { parseJpegOrientation } from './parseJpegOrientation';

/** EXIF is one of the first segments of a JPEG, and a segment has at most 64 KB. */
const JPEG_HEADER_BYTES = 128 * 1024;
const WHITE = { r: 1, g: 1, b: 1 };

type Drawing = JpegOptions & { source: LocalPhoto; image: Image; canvas: Image };

/** UIImage applies the EXIF orientation when it draws, so one clipped draw does every step. */
function drawOnIos({ source, image, canvas, crop, outputSize }: Drawing): Promise<Image> {
  const scaleX = outputSize.width / crop.width;
  const scaleY = outputSize.height / crop.height;
  return canvas.renderIntoAsync(
    image,
    -crop.x * scaleX,
    -crop.y * scaleY,
    source.width * scaleX,
    source.height * scaleY,
  );
}

async function readExifOrientation(uri: string): Promise<number> {
  // This library's "ascii" is Latin-1: one character per byte.
  const header = await read(convertUriToPath(uri), JPEG_HEADER_BYTES, 0, 'ascii');
  return parseJpegOrientation(Uint8Array.from(header, (character) => character.charCodeAt(0)));
}

/** Android's bilinear filter skips pixels above a factor of 2, which breaks up thin antennae. */
async function resizeInSteps(image: Image, size: Size): Promise<Image> {
  const width = Math.max(size.width, Math.ceil(image.width / 2));
  const height = Math.max(size.height, Math.ceil(image.height / 2));
  const resized = await image.resizeAsync(width, height);
  return width === size.width && height === size.height ? resized : resizeInSteps(resized, size);
}

/** BitmapFactory ignores the EXIF orientation. Rotating last keeps the rotated copy small. */
async function drawOnAndroid({ source, image, canvas, crop, outputSize }: Drawing): Promise<Image> {
  const transform = getOrientationTransform(await readExifOrientation(source.uri));
  const { x, y, width, height } = getStoredRect(crop, source, transform);
  const cropped = await image.cropAsync(x, y, x + width, y + height);
  const resized = await resizeInSteps(cropped, getStoredSize(outputSize, transform));
  const mirrored = transform.isMirrored ? await resized.mirrorHorizontallyAsync() : resized;
  const upright = await mirrored.rotateAsync(transform.degrees);
  return canvas.renderIntoAsync(upright, 0, 0, outputSize.width, outputSize.height);
}

/** Draws on a new canvas, which has no metadata and turns transparent pixels white, not black. */
export const nativeImageEditor: ImageEditor = {
  async renderJpeg(source, options) {
    const { width, height } = options.outputSize;
    // Without alpha, Android would create a 16-bit bitmap.
    const canvas = await Images.createBlankImageAsync(width, height, true, WHITE);
    const image = await Images.loadFromFileAsync(convertUriToPath(source.uri));
    try {
      const drawImage = Platform.OS === 'ios' ? drawOnIos : drawOnAndroid;
      const output = await drawImage({ ...options, source, image, canvas });
      const path = await output.saveToTemporaryFileAsync('jpg', Math.round(options.quality * 100));
      const { size } = await stat(path);
      return { uri: convertPathToUri(path), width, height, byteCount: size };
    } finally {
      // A decoded 48-megapixel photo holds 192 MB, too much to leave to garbage collection.
      image.dispose();
    }
  },
};
