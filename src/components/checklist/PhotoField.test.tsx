import { act, screen } from '@testing-library/react-native';
import { buildChecklistEntry, buildEntryPhoto } from '../../../dev/testing/checklistBuilders';
import { openEditor, typeText } from '../../../dev/testing/checklistSteps';
import { pressControl } from '../../../dev/testing/screenActions';
import type { PhotoPickResult } from '../../types/photo';

function buildEntryWithPhotos(photoCount: number) {
  return buildChecklistEntry({ photos: Array.from({ length: photoCount }, buildEntryPhoto) });
}

test('a camera photo is added after the permission request', async () => {
  const { cameraPermission } = await openEditor();
  cameraPermission.status = 'undetermined';

  await pressControl('Camera');

  expect(cameraPermission.requestCount).toBe(1);
  expect(screen.getByText('1/6')).toBeOnTheScreen();
});

test('a denied camera offers Settings and opens no picker', async () => {
  const { cameraPermission, links, photoPicker } = await openEditor();
  cameraPermission.status = 'denied';

  await pressControl('Camera');
  await pressControl('Open Settings');

  expect(links.appSettingsOpenCount).toBe(1);
  expect(photoPicker.requests).toEqual([]);
});

test('the gallery fills the entry up to six photos', async () => {
  const { photoPicker } = await openEditor(buildEntryWithPhotos(2));
  photoPicker.selectionCount = 10;

  await pressControl('Gallery');

  expect(screen.getByText('6/6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
});

test('a picked photo is re-encoded at no more than 1600 px', async () => {
  const { imageEditor, photoPicker } = await openEditor();
  photoPicker.photoSize = { width: 4032, height: 3024 };

  await pressControl('Gallery');

  expect(imageEditor.renders[0]?.options.outputSize).toEqual({ width: 1600, height: 1200 });
});

test.each([false, true])('no temporary file remains when shouldFailWrites is %s', async (value) => {
  const { photoFiles, photoPicker } = await openEditor();
  photoPicker.selectionCount = 3;
  photoFiles.shouldFailWrites = value;

  await pressControl('Gallery');

  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('a photo that cannot be written is reported', async () => {
  const { photoFiles } = await openEditor();
  photoFiles.shouldFailWrites = true;

  await pressControl('Gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
});

test('a failed pick is reported', async () => {
  const { photoPicker } = await openEditor();
  photoPicker.nextOutcome = 'unreadable';

  await pressControl('Gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open that photo/);
});

test('a canceled pick is not an error', async () => {
  const { photoPicker } = await openEditor();
  photoPicker.nextOutcome = 'cancelled';

  await pressControl('Gallery');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('no picker opens when the draft cannot be stored', async () => {
  const { photoPicker, storage } = await openEditor();
  typeText('Note', 'Three tubes');
  storage.shouldFailWrites = true;

  await pressControl('Gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t add a photo/);
  expect(photoPicker.requests).toEqual([]);
});

test('a pick that returns after the draft was discarded leaves no file', async () => {
  const { photoFiles, photoPicker } = await openEditor();
  let resolvePick: (result: PhotoPickResult) => void;
  photoPicker.pickFromGallery = () => new Promise((resolve) => (resolvePick = resolve));
  await pressControl('Gallery');
  await pressControl('Back');
  await pressControl('Discard changes');

  await act(async () =>
    resolvePick({ status: 'picked', photos: [photoFiles.createTemporaryPhoto()] }),
  );

  expect([...photoFiles.fileNames.checklist, ...photoFiles.temporaryUris]).toEqual([]);
});

describe('a removed photo', () => {
  test('is deleted when the edit is saved', async () => {
    const { photoFiles } = await openEditor(buildEntryWithPhotos(1));
    await pressControl('Remove photo 1');

    await pressControl('Save entry');

    expect(photoFiles.fileNames.checklist.size).toBe(0);
  });

  test('is kept when the edit is discarded', async () => {
    const { photoFiles } = await openEditor(buildEntryWithPhotos(1));
    await pressControl('Remove photo 1');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
    expect(photoFiles.fileNames.checklist.size).toBe(2);
  });
});
