import { files, resetFileSystem } from '../../../dev/testing/native/fakeFileSystem';
import { nativePhotoFiles } from './nativePhotoFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/native/fakeFileSystem'),
);

const IOS_TEMPORARY_NAME = '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg';

test('getUri resolves a file name against the current documents directory', () => {
  expect(nativePhotoFiles.getUri('scans', 'a.jpg')).toBe('file:///app/Documents/scans/a.jpg');
});

test('copyFile creates the directory and copies from a percent-encoded URI', async () => {
  resetFileSystem({ '/app/tmp/my photo.jpg': 'pixels' });

  await nativePhotoFiles.copyFile('file:///app/tmp/my%20photo.jpg', 'scans', 'a.jpg');

  expect(files.get('/app/Documents/scans/a.jpg')).toBe('pixels');
});

test('copyFile replaces the file of an earlier attempt', async () => {
  resetFileSystem({ '/app/tmp/new.jpg': 'pixels', '/app/Documents/scans/a.jpg': 'pix' });

  await nativePhotoFiles.copyFile('file:///app/tmp/new.jpg', 'scans', 'a.jpg');

  expect(files.get('/app/Documents/scans/a.jpg')).toBe('pixels');
});

test('listFileNames lists only the given directory', async () => {
  resetFileSystem({ '/app/Documents/scans/a.jpg': '', '/app/Documents/checklist/b.jpg': '' });

  expect(await nativePhotoFiles.listFileNames('checklist')).toEqual(['b.jpg']);
});

test('listFileNames is empty before the first photo is saved', async () => {
  resetFileSystem();

  expect(await nativePhotoFiles.listFileNames('scans')).toEqual([]);
});

test('deleteFile deletes a saved photo', async () => {
  resetFileSystem({ '/app/Documents/scans/a.jpg': '' });

  await nativePhotoFiles.deleteFile('scans', 'a.jpg');

  expect(files.size).toBe(0);
});

test('deleteFile resolves when the file does not exist', async () => {
  resetFileSystem();

  await expect(nativePhotoFiles.deleteFile('scans', 'a.jpg')).resolves.toBeUndefined();
});

test('deleteTemporaryFile accepts the /private alias of an iOS path', async () => {
  resetFileSystem({ [`/app/tmp/${IOS_TEMPORARY_NAME}`]: '' });

  await nativePhotoFiles.deleteTemporaryFile(`file:///private/app/tmp/${IOS_TEMPORARY_NAME}`);

  expect(files.size).toBe(0);
});

test.each([
  ['a saved photo', `/app/Documents/scans/${IOS_TEMPORARY_NAME}`],
  ['a gallery original', '/storage/emulated/0/DCIM/VisionCamera_1.jpg'],
])('deleteTemporaryFile keeps %s', async (_, path) => {
  resetFileSystem({ [path]: '' });

  await nativePhotoFiles.deleteTemporaryFile(`file://${path}`);

  expect(files.has(path)).toBe(true);
});

test('deleteTemporaryFile keeps every file when the URI has no file name', async () => {
  resetFileSystem({ '/app/tmp/VisionCamera_1.jpg': '' });

  await nativePhotoFiles.deleteTemporaryFile('');

  expect(files.size).toBe(1);
});

test('clearTemporaryFiles deletes the photos of every library and keeps other caches', async () => {
  resetFileSystem({
    '/app/tmp/rn_image_picker_lib_temp_1.png': '',
    '/app/tmp/VisionCamera_1.jpg': '',
    '/app/tmp/nitro_image_1.jpg': '',
    [`/app/tmp/${IOS_TEMPORARY_NAME}`]: '',
    '/app/tmp/swarmlens.sqlite.lck': '',
  });

  await nativePhotoFiles.clearTemporaryFiles();

  expect([...files.keys()]).toEqual(['/app/tmp/swarmlens.sqlite.lck']);
});
