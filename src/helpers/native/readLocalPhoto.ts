import { Image } from 'react-native';
import type { LocalPhoto } from '../../types/photo';

/**
 * Image.getSize applies all eight EXIF orientations on both platforms. The camera reports no
 * dimensions, and Android's picker reports swapped ones for a mirrored, rotated photo.
 */
export async function readLocalPhoto(uri: string): Promise<LocalPhoto> {
  const { width, height } = await Image.getSize(uri);
  if (width <= 0 || height <= 0) throw new Error(`image size ${width}x${height} is empty`);
  return { uri, width, height };
}
