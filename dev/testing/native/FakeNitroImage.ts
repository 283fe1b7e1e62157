import { files } from './fakeFileSystem';

const TRANSPARENT_PIXEL = ' ';

function buildRows(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => string,
): string[] {
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => getPixel(x, y)).join(''),
  );
}

/** A react-native-nitro-image Image with one character per pixel. Saves its rows joined by "/". */
export class FakeNitroImage {
  readonly width: number;
  readonly height: number;
  readonly dispose = jest.fn();

  constructor(private readonly rows: string[]) {
    this.width = rows[0]?.length ?? 0;
    this.height = rows.length;
  }

  static createWhiteCanvas(width: number, height: number): FakeNitroImage {
    return new FakeNitroImage(buildRows(width, height, () => '.'));
  }

  private getPixel(x: number, y: number): string {
    return this.rows[Math.floor(y)]?.[Math.floor(x)] ?? TRANSPARENT_PIXEL;
  }

  async cropAsync(
    left: number,
    top: number,
    right: number,
    bottom: number,
  ): Promise<FakeNitroImage> {
    return new FakeNitroImage(this.rows.slice(top, bottom).map((row) => row.slice(left, right)));
  }

  async resizeAsync(width: number, height: number): Promise<FakeNitroImage> {
    return new FakeNitroImage(
      buildRows(width, height, (x, y) =>
        this.getPixel((x * this.width) / width, (y * this.height) / height),
      ),
    );
  }

  async mirrorHorizontallyAsync(): Promise<FakeNitroImage> {
    return new FakeNitroImage(this.rows.map((row) => [...row].reverse().join('')));
  }

  /** Rotates clockwise by a multiple of 90 degrees. */
  async rotateAsync(degrees: number): Promise<FakeNitroImage> {
    if (degrees === 0) return this;
    const rows = buildRows(this.height, this.width, (x, y) =>
      this.getPixel(y, this.height - 1 - x),
    );
    return new FakeNitroImage(rows).rotateAsync(degrees - 90);
  }

  async renderIntoAsync(
    image: FakeNitroImage,
    left: number,
    top: number,
    width: number,
    height: number,
  ): Promise<FakeNitroImage> {
    const scaled = await image.resizeAsync(width, height);
    return new FakeNitroImage(
      buildRows(this.width, this.height, (x, y) => {
        const pixel = scaled.getPixel(x - left, y - top);
        return pixel === TRANSPARENT_PIXEL ? this.getPixel(x, y) : pixel;
      }),
    );
  }

  async saveToTemporaryFileAsync(format: string): Promise<string> {
    const path = `/app/tmp/nitro_image_1.${format}`;
    files.set(path, this.rows.join('/'));
    return path;
  }
}
