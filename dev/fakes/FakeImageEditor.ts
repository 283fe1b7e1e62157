import type { ImageEditor, JpegOptions, LocalPhoto } from '../../src/types/photo';
import { assertCropInBounds } from './assertCropInBounds';
import type { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

export class FakeImageEditor implements ImageEditor {
  shouldFail = false;
  /** Replace it to simulate an output above the upload limit. */
  getByteCount: (options: JpegOptions) => number = () => 300_000;
  readonly renders: { source: LocalPhoto; options: JpegOptions; output: LocalPhoto }[] = [];

  constructor(private readonly photoFiles: InMemoryPhotoFiles) {}

  async renderJpeg(
    source: LocalPhoto,
    options: JpegOptions,
  ): Promise<LocalPhoto & { byteCount: number }> {
    if (this.shouldFail) throw new Error('FakeImageEditor.shouldFail is true');
    this.photoFiles.assertFileExists(source.uri);
    assertCropInBounds(options.crop, source);
    const output = this.photoFiles.createTemporaryPhoto(options.outputSize);
    this.renders.push({ source, options, output });
    return { ...output, byteCount: this.getByteCount(options) };
  }
}
