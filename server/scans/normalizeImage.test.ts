import sharp from 'sharp';
import { createImage } from '../../dev/server/testing/testImages';
import { normalizeImage } from './normalizeImage';

async function readOutputMetadata(upload: Buffer) {
  const { jpegBase64 } = await normalizeImage(upload);
  return sharp(Buffer.from(jpegBase64.toString(), 'base64')).metadata();
}

describe('normalizeImage', () => {
  it('applies the EXIF orientation', async () => {
    const upload = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await normalizeImage(upload)).toMatchObject({ width: 48, height: 64 });
  });

  it('removes EXIF and the color profile', async () => {
    const upload = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '29/1 57/1 0/1' } })
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const { exif, icc } = await readOutputMetadata(upload);

    expect([exif, icc]).toEqual([undefined, undefined]);
  });

  it.each(['cmyk', 'b-w'])('converts a %s JPEG to sRGB', async (colorSpace) => {
    const upload = await createImage().toColourspace(colorSpace).jpeg().toBuffer();

    expect((await readOutputMetadata(upload)).space).toBe('srgb');
  });

  it('accepts a side of 1600 px', async () => {
    const upload = await createImage(1600, 8).jpeg().toBuffer();

    expect((await normalizeImage(upload)).width).toBe(1600);
  });

  it('rejects a side of 1601 px', async () => {
    const upload = await createImage(8, 1601).jpeg().toBuffer();

    await expect(normalizeImage(upload)).rejects.toMatchObject({ code: 'invalid_image' });
  });

  it('rejects a huge declared size from the header, before a decode could fail', async () => {
    const upload = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, 0xc0]));
    upload.writeUInt16BE(60_000, frameHeaderOffset + 5);
    upload.writeUInt16BE(60_000, frameHeaderOffset + 7);

    await expect(normalizeImage(upload)).rejects.toThrow('60000x60000 exceeds MAX_IMAGE_SIDE_PX');
  });

  it('rejects a JPEG whose header is whole and whose pixels are truncated', async () => {
    const upload = await createImage(1200, 900).jpeg().toBuffer();

    await expect(normalizeImage(upload.subarray(0, upload.length / 2))).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });

  it('rejects an empty file as an unsupported format', async () => {
    await expect(normalizeImage(Buffer.alloc(0))).rejects.toMatchObject({
      code: 'unsupported_image_format',
    });
  });
});
