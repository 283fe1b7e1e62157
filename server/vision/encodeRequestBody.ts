import type { VisionImage } from './visionModel';

/** Stands for the base64 image in an SDK's request parameters. */
export const IMAGE_PLACEHOLDER = '<jpeg-base64>';

/**
 * SDK request options that send `params` as JSON, with `image` in place of `IMAGE_PLACEHOLDER`.
 * Base64 needs no escaping, yet escaping and UTF-8 encoding it were most of a scan's JavaScript time.
 */
export function encodeRequestBody(
  params: object,
  image: VisionImage,
): { body: Buffer; headers: Record<string, string> } {
  const [prefix = '', suffix = ''] = JSON.stringify(params).split(IMAGE_PLACEHOLDER);
  return {
    body: Buffer.concat([Buffer.from(prefix), image.jpegBase64, Buffer.from(suffix)]),
    headers: { 'Content-Type': 'application/json' },
  };
}
