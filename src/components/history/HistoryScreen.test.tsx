import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { buildSavedScan } from '../../../dev/testing/historyBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { seedScans } from '../../../dev/testing/seedScans';

const SCAN_ROW = { name: /^TERMITE, Insect/ };

function createServices({ isPremium = true, scans = [buildSavedScan()] } = {}) {
  const services = createFakeServices();
  services.api.entitlement = buildEntitlement({ isPremium });
  seedScans(services, scans);
  return services;
}

async function openHistory(services = createServices()) {
  await renderApp({ services });
  fireEvent.press(await screen.findByRole('button', { name: /^History/ }));
  return services;
}

async function runDeleteAction() {
  const row = await screen.findByRole('button', SCAN_ROW);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('a row names the verdict, mode, length and time', async () => {
  await openHistory();

  expect(
    await screen.findByRole('button', { name: 'TERMITE, Insect · 12 mm, Today, 12:00 PM' }),
  ).toBeOnTheScreen();
});

test('a row loads the thumbnail from the current documents directory', async () => {
  const services = createServices({ scans: [buildSavedScan({ thumbnailFileName: 'small.jpg' })] });
  services.photoFiles.documentsRoot = 'file:///moved';

  await openHistory(services);

  expect(await screen.findByTestId('photo')).toHaveProp('source', {
    uri: 'file:///moved/scans/small.jpg',
  });
});

test('a missing thumbnail file shows a placeholder', async () => {
  await openHistory();

  fireEvent(await screen.findByTestId('photo'), 'error');

  expect(screen.getByLabelText('Photo missing')).toBeOnTheScreen();
});

test('a list of 1,000 scans renders only its first rows', async () => {
  await openHistory(
    createServices({ scans: Array.from({ length: 1000 }, () => buildSavedScan()) }),
  );

  expect((await screen.findAllByTestId('photo')).length).toBeLessThan(30);
});

test('the delete accessibility action empties the list', async () => {
  await openHistory();

  await runDeleteAction();

  expect(await screen.findByText('No saved scans yet.')).toBeOnTheScreen();
});

test('a failed delete says so and keeps the scan', async () => {
  const services = await openHistory();
  services.storage.shouldFailWrites = true;

  await runDeleteAction();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t delete that scan/);
  expect(screen.getByRole('button', SCAN_ROW)).toBeOnTheScreen();
});

test('a corrupt record is reported beside the readable scans', async () => {
  const services = createServices();
  services.storage.items.set('scan:corrupt', '{');

  await openHistory(services);

  expect(await screen.findByText('1 saved scan can’t be opened')).toBeOnTheScreen();
  expect(screen.getByRole('button', SCAN_ROW)).toBeOnTheScreen();
});

test('a free user sees the teaser', async () => {
  await openHistory(createServices({ isPremium: false, scans: [] }));

  expect(await screen.findByRole('button', { name: 'See Premium plans' })).toBeOnTheScreen();
});

test('a lapse hides the scans and says that they are kept', async () => {
  await openHistory(createServices({ isPremium: false }));

  expect(await screen.findByText('1 saved scan still on this phone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', SCAN_ROW)).not.toBeOnTheScreen();
});

test('a lapse shows no example verdicts', async () => {
  await openHistory(createServices({ isPremium: false }));

  await screen.findByRole('button', { name: 'See Premium plans' });
  expect(screen.queryByText('TERMITE', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the scans return with Premium', async () => {
  const services = await openHistory(createServices({ isPremium: false }));

  services.api.entitlement = buildEntitlement({ isPremium: true });
  act(() => services.lifecycle.enterForeground());

  expect(await screen.findByRole('button', SCAN_ROW)).toBeOnTheScreen();
});
