import { Image } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const UPRIGHT_SIZE = { width: 3000, height: 4000 };
const ASSET = { uri: 'file:///app/tmp/1.jpg', width: 4000, height: 3000 };
const getImageSize: jest.SpyInstance = jest.spyOn(Image, 'getSize');

beforeEach(() => getImageSize.mockResolvedValue(UPRIGHT_SIZE));

test('returns a gallery photo with the upright dimensions of its file', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });

  expect(await nativePhotoPicker.pickFromGallery(1)).toEqual({
    status: 'picked',
    photos: [{ uri: ASSET.uri, ...UPRIGHT_SIZE }],
  });
});

test('returns at most maxCount photos when the picker ignores its limit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await nativePhotoPicker.pickFromGallery(2)).toHaveProperty('photos.length', 2);
});

test('returns a photo from the system camera', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [ASSET] });

  expect(await nativePhotoPicker.takePhoto()).toHaveProperty('photos.0.uri', ASSET.uri);
});

test('reports a dismissed picker as cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await nativePhotoPicker.pickFromGallery(1)).toEqual({ status: 'cancelled' });
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable'],
] as const)('reports the error code %s as %s', async (errorCode, reason) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'failed', reason });
});

test('reports a file that cannot be read as unreadable', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });
  getImageSize.mockRejectedValue(new Error('E_GET_SIZE_FAILURE'));

  expect(await nativePhotoPicker.pickFromGallery(1)).toHaveProperty('reason', 'unreadable');
});

test('reports a file without pixels as unreadable', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });
  getImageSize.mockResolvedValue({ width: 0, height: 0 });

  expect(await nativePhotoPicker.pickFromGallery(1)).toHaveProperty('reason', 'unreadable');
});
