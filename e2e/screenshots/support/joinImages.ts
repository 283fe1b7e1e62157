import sharp from 'sharp';

const GAP_PX = 24;

/** Writes `images` side by side. */
export async function joinImages(images: Buffer[], outputPath: string): Promise<void> {
  const layers = [];
  let width = 0;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({ input, left: width, top: 0 });
    width += size.width + GAP_PX;
    height = Math.max(height, size.height);
  }
  await sharp({ create: { width: width - GAP_PX, height, channels: 3, background: '#8A8A8A' } })
    .composite(layers)
    .jpeg({ quality: 90 })
    .toFile(outputPath);
}
