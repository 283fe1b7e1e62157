import { fireEvent, screen } from '@testing-library/react-native';
import { createVersion1Services } from '../../../dev/testing/createVersion1Services';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';

async function openSettings() {
  const { services } = await renderApp({ services: createVersion1Services() });
  await pressControl('Settings');
  await screen.findByText('Your data');
  return services;
}

test('Settings shows the app version', async () => {
  const { appInfo } = await openSettings();

  expect(screen.getByText(`Swarmlens ${appInfo.version}`)).toBeOnTheScreen();
});

test('the consent switch withdraws the stored consent', async () => {
  const { storage } = await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Allow photo analysis', checked: true }));

  await screen.findByRole('switch', { name: 'Allow photo analysis', checked: false });
  expect(storage.items.has('consent')).toBe(false);
});

test('a consent change that cannot be saved says so', async () => {
  const { storage } = await openSettings();
  storage.shouldFailWrites = true;

  fireEvent.press(screen.getByRole('switch', { name: 'Allow photo analysis' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save that choice/);
});

test('Clear all data asks first, and says that the free count and Premium stay', async () => {
  await openSettings();

  await pressControl(/^Clear all data/);

  expect(screen.getByText(/free checks and Premium stay/)).toBeOnTheScreen();
});

test('confirming Clear all data deletes the stored data', async () => {
  const { storage } = await openSettings();
  await pressControl(/^Clear all data/);

  await pressControl('Delete everything');

  await screen.findByText('Your data was cleared.');
  expect(storage.items.has('location')).toBe(false);
});

test('the Privacy screen opens the privacy policy', async () => {
  const { appInfo, links } = await openSettings();
  await pressControl(/^Privacy/);

  await pressControl('Read the privacy policy');

  expect(links.openedUrls).toEqual([appInfo.privacyUrl]);
});

test('the Credits screen shows the text of a license', async () => {
  await openSettings();
  await pressControl(/^Credits/);

  await pressControl(/^Figtree/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
