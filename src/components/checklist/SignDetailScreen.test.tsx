import { fireEvent, screen } from '@testing-library/react-native';
import { buildChecklistEntry, buildEntryPhoto } from '../../../dev/testing/checklistBuilders';
import { openChecklist, openEditor, openMudTubes } from '../../../dev/testing/checklistSteps';
import { pressControl } from '../../../dev/testing/screenActions';

function listPhotoUris(): string[] {
  return screen.getAllByTestId('photo').map((image) => image.props.source.uri);
}

test('a sign without entries shows the whole guide', async () => {
  await openMudTubes();

  for (const name of [
    'Where to look',
    'What it looks like',
    'How to test it',
    'Often confused with',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a sign with entries shows the rest of the guide on request', async () => {
  await openMudTubes([buildChecklistEntry()]);

  await pressControl('More about this sign');

  expect(screen.getByText(/Mud dauber/)).toBeOnTheScreen();
});

test('one press marks a sign as not found and returns to the checklist', async () => {
  await openMudTubes();

  await pressControl('Mark as not found');

  expect(await screen.findByRole('button', { name: 'Mud tubes, Not found' })).toBeOnTheScreen();
});

test('a failed "not found" is reported', async () => {
  const { storage } = await openMudTubes();
  storage.shouldFailWrites = true;

  await pressControl('Mark as not found');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test('a found sign offers the inspector link', async () => {
  const { links } = await openMudTubes([buildChecklistEntry()]);

  await pressControl('Find a licensed inspector');

  expect(links.openedUrls).toEqual([expect.stringContaining('inspector')]);
});

test('200 entries mount only the first few rows', async () => {
  await openMudTubes(Array.from({ length: 200 }, () => buildChecklistEntry()));

  expect(screen.getAllByText('North wall').length).toBeLessThan(20);
});

describe('a photo', () => {
  test('is listed as its thumbnail', async () => {
    const photo = buildEntryPhoto();

    await openMudTubes([buildChecklistEntry({ photos: [photo] })]);

    expect(listPhotoUris()).toEqual([`file:///documents/checklist/${photo.thumbnailFileName}`]);
  });

  test('opens full screen at full size', async () => {
    const photo = buildEntryPhoto();
    await openMudTubes([buildChecklistEntry({ photos: [photo] })]);

    await pressControl('View photo 1');

    expect(listPhotoUris()).toContain(`file:///documents/checklist/${photo.imageFileName}`);
  });

  test('shows a placeholder when its file is missing', async () => {
    await openMudTubes([buildChecklistEntry({ photos: [buildEntryPhoto()] })]);

    fireEvent(screen.getByTestId('photo'), 'error');

    expect(screen.getByLabelText('Photo missing')).toBeOnTheScreen();
  });

  test('survives a changed documents directory', async () => {
    const services = await openEditor();
    await pressControl('Gallery');
    await pressControl('Save entry');
    services.photoFiles.documentsRoot = 'file:///updated';

    await openChecklist(services);
    await pressControl(/^Mud tubes/);

    expect(() => services.photoFiles.assertFileExists(listPhotoUris()[0]!)).not.toThrow();
  });
});

describe('deleting an entry', () => {
  async function pressDelete() {
    const services = await openMudTubes([buildChecklistEntry({ photos: [buildEntryPhoto()] })]);
    await pressControl('Delete North wall');
    return services;
  }

  test('removes it and its files once confirmed', async () => {
    const { photoFiles } = await pressDelete();

    await pressControl('Delete');

    expect(screen.queryByText('North wall')).not.toBeOnTheScreen();
    expect(photoFiles.fileNames.checklist.size).toBe(0);
  });

  test('keeps it when canceled', async () => {
    await pressDelete();

    await pressControl('Cancel');

    expect(screen.getByText('North wall')).toBeOnTheScreen();
  });

  test('keeps it and says so when the write fails', async () => {
    const { storage } = await pressDelete();
    storage.shouldFailWrites = true;

    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete the entry. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('North wall')).toBeOnTheScreen();
  });
});
