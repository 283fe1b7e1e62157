import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildChecklistEntry } from '../../../dev/testing/checklistBuilders';
import { openChecklist, openEditor, typeText } from '../../../dev/testing/checklistSteps';
import { pressControl } from '../../../dev/testing/screenActions';

describe('saving', () => {
  test('shows the new entry in the list', async () => {
    await openEditor();
    typeText('Location', 'Garage');

    await pressControl('Save entry');

    expect(await screen.findByRole('button', { name: 'Edit Garage' })).toBeOnTheScreen();
  });

  test('an edit replaces the entry', async () => {
    const services = await openEditor(buildChecklistEntry({ status: 'found' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Not found' }));

    await pressControl('Save entry');

    await openChecklist(services);
    expect(screen.getByRole('button', { name: 'Mud tubes, Not found' })).toBeOnTheScreen();
  });

  test('a failed write keeps the draft and says so', async () => {
    const { storage } = await openEditor();
    typeText('Note', 'Three tubes');
    storage.shouldFailWrites = true;

    await pressControl('Save entry');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save this entry/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Three tubes');
  });

  test('succeeds on a retry after a failed write', async () => {
    const { storage } = await openEditor();
    typeText('Location', 'Garage');
    storage.shouldFailWrites = true;
    await pressControl('Save entry');
    storage.shouldFailWrites = false;

    await pressControl('Save entry');

    expect(await screen.findByRole('button', { name: 'Edit Garage' })).toBeOnTheScreen();
  });

  test.each([
    ['Location', 80],
    ['Note', 500],
  ] as const)('a %s above %i characters is kept whole and blocks saving', async (label, limit) => {
    await openEditor();
    const text = `${'a'.repeat(limit)}🐜`;

    typeText(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByRole('alert')).toHaveTextContent('Too long. Remove 1 character to save.');
    expect(screen.getByRole('button', { name: 'Save entry' })).toBeDisabled();
  });
});

describe('leaving', () => {
  test('without changes does not ask', async () => {
    await openEditor();

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Add an entry' })).toBeOnTheScreen();
  });

  test('with changes asks on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor();
    typeText('Location', 'Garage');
    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

    await act(async () => handleBackPress());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with changes can be canceled', async () => {
    await openEditor();
    typeText('Location', 'Garage');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Garage');
  });

  test('with changes discards them and their files once confirmed', async () => {
    const { photoFiles } = await openEditor();
    await pressControl('Gallery');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(await screen.findByRole('button', { name: 'Add an entry' })).toBeOnTheScreen();
    expect(photoFiles.fileNames.checklist.size).toBe(0);
  });
});

describe('after a relaunch', () => {
  test('a draft is offered back when the app ended in the picker', async () => {
    const services = await openEditor();
    typeText('Location', 'Garage');
    services.photoPicker.pickFromGallery = () => new Promise(() => undefined);
    await pressControl('Gallery');

    await openChecklist(services);
    await pressControl('Continue');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Garage');
  });

  test('a draft is offered back when the app ended in the background', async () => {
    const services = await openEditor();
    typeText('Location', 'Garage');
    await act(async () => services.lifecycle.enterBackground());

    await openChecklist(services);

    expect(screen.getByText('Garage')).toBeOnTheScreen();
  });

  test('saving a recovered draft stores its photo and withdraws the offer', async () => {
    const services = await openEditor();
    await pressControl('Gallery');
    await openChecklist(services);
    await pressControl('Continue');

    await pressControl('Save entry');

    expect(await screen.findByRole('button', { name: /^Mud tubes, Found/ })).toBeOnTheScreen();
    expect(screen.queryByText('Unsaved entry')).not.toBeOnTheScreen();
    expect(services.photoFiles.fileNames.checklist.size).toBe(2);
  });

  test('a discarded draft leaves no file', async () => {
    const services = await openEditor();
    await pressControl('Gallery');
    await openChecklist(services);

    await pressControl('Discard');
    await pressControl('Discard changes');

    expect(services.photoFiles.fileNames.checklist.size).toBe(0);
  });
});

describe('a press on the reminder', () => {
  test('during a save leaves the editor on return from the Calendar', async () => {
    const { notifications } = await openEditor();
    typeText('Location', 'Garage');
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Save entry' }));
      notifications.press();
    });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Edit Garage' })).toBeOnTheScreen();
  });
});
