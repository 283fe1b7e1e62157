import { Platform } from 'react-native';
import { buildJpegHeader } from '../../../dev/testing/native/buildJpegHeader';
import { files, resetFileSystem } from '../../../dev/testing/native/fakeFileSystem';
import { FakeNitroImage } from '../../../dev/testing/native/FakeNitroImage';
import type { Rect, Size } from '../../types/geometry';
import { nativeImageEditor } from './nativeImageEditor';

const mockLoadImage = jest.fn();
const mockCreateCanvas = FakeNitroImage.createWhiteCanvas;

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/native/fakeFileSystem'),
);
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: () => mockLoadImage(),
    createBlankImageAsync: (width: number, height: number) => mockCreateCanvas(width, height),
  },
}));

/** `rows` are the pixels as the platform decodes them: upright on iOS, as stored on Android. */
function arrangeSource(rows: string, orientation = 1) {
  const image = new FakeNitroImage(rows.split('/'));
  resetFileSystem({ '/app/tmp/source.jpg': String.fromCharCode(...buildJpegHeader(orientation)) });
  mockLoadImage.mockResolvedValue(image);
  return image;
}

function renderJpeg({
  sourceSize = { width: 4, height: 3 },
  crop = { x: 0, y: 0, ...sourceSize },
  outputSize = { width: crop.width, height: crop.height },
}: { sourceSize?: Size; crop?: Rect; outputSize?: Size } = {}) {
  const source = { uri: 'file:///app/tmp/source.jpg', ...sourceSize };
  return nativeImageEditor.renderJpeg(source, { crop, outputSize, quality: 0.85 });
}

function getOutputRows() {
  return files.get('/app/tmp/nitro_image_1.jpg');
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('crops at full resolution, then scales', async () => {
    arrangeSource('..aabb/..aabb/......');

    await renderJpeg({
      sourceSize: { width: 6, height: 3 },
      crop: { x: 2, y: 0, width: 4, height: 2 },
      outputSize: { width: 2, height: 1 },
    });

    expect(getOutputRows()).toBe('ab');
  });

  test('returns the URI, dimensions and byte count of the new file', async () => {
    arrangeSource('abcd/efgh/ijkl');

    expect(await renderJpeg()).toEqual({
      uri: 'file:///app/tmp/nitro_image_1.jpg',
      width: 4,
      height: 3,
      byteCount: 14,
    });
  });

  test('shows the canvas behind transparent pixels', async () => {
    arrangeSource('a  d/efgh/ijkl');

    await renderJpeg();

    expect(getOutputRows()).toBe('a..d/efgh/ijkl');
  });

  test('renders a source of one pixel', async () => {
    arrangeSource('a');

    await renderJpeg({ sourceSize: { width: 1, height: 1 } });

    expect(getOutputRows()).toBe('a');
  });

  test('passes the quality to the encoder as a percentage', async () => {
    arrangeSource('abcd/efgh/ijkl');
    const saveImage = jest.spyOn(FakeNitroImage.prototype, 'saveToTemporaryFileAsync');

    await renderJpeg();

    expect(saveImage).toHaveBeenCalledWith('jpg', 85);
  });

  test('releases the decoded source when the output cannot be written', async () => {
    const image = arrangeSource('abcd/efgh/ijkl');
    jest
      .spyOn(FakeNitroImage.prototype, 'saveToTemporaryFileAsync')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(renderJpeg()).rejects.toThrow('ENOSPC');

    expect(image.dispose).toHaveBeenCalled();
  });
});

describe('with the unrotated pixels that Android decodes', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    [1, 'abcd/efgh/ijkl'],
    [2, 'dcba/hgfe/lkji'],
    [3, 'lkji/hgfe/dcba'],
    [4, 'ijkl/efgh/abcd'],
    [5, 'aei/bfj/cgk/dhl'],
    [6, 'dhl/cgk/bfj/aei'],
    [7, 'lhd/kgc/jfb/iea'],
    [8, 'iea/jfb/kgc/lhd'],
  ])('returns the same upright crop for EXIF orientation %i', async (orientation, storedRows) => {
    arrangeSource(storedRows, orientation);

    await renderJpeg({ crop: { x: 1, y: 0, width: 3, height: 2 } });

    expect(getOutputRows()).toBe('bcd/fgh');
  });

  test('scales down by at most a factor of 2 per step', async () => {
    arrangeSource(Array(10).fill('a'.repeat(20)).join('/'));
    const resizeImage = jest.spyOn(FakeNitroImage.prototype, 'resizeAsync');

    await renderJpeg({
      sourceSize: { width: 20, height: 10 },
      outputSize: { width: 4, height: 2 },
    });

    expect(resizeImage.mock.calls.slice(0, 3).map(([width]) => width)).toEqual([10, 5, 4]);
  });
});
