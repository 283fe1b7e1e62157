import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderCalendar } from '../../../dev/testing/renderCalendar';
import { buildLocation, HONOLULU } from '../../../dev/testing/zoneBuilders';

const getField = () => screen.getByLabelText('ZIP code');
const pressControl = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function submitZip(text: string) {
  fireEvent.changeText(getField(), text);
  await pressControl(/^(Show my calendar|Save ZIP code)$/);
}

test('the field has a number pad', async () => {
  await renderCalendar(null);

  expect(getField()).toHaveProp('inputMode', 'numeric');
});

test('a pasted ZIP+4 code is looked up by its five digits and shows its place', async () => {
  const { api } = await renderCalendar(null);
  api.zoneRoute.respondWith(buildLocation());

  await submitZip(' 70112-1234 ');

  expect(api.zoneRoute.requests).toEqual(['70112']);
  expect(screen.getByText('New Orleans, LA')).toBeOnTheScreen();
});

test('four digits give a validation error and no request', async () => {
  const { api } = await renderCalendar(null);

  await submitZip('7011');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a 5-digit ZIP code');
  expect(api.zoneRoute.requests).toEqual([]);
});

test('typing clears the error', async () => {
  await renderCalendar(null);
  await submitZip('7011');

  fireEvent.changeText(getField(), '70112');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  ['zip_not_found', 'ZIP not found — check and retry'],
  ['network_error', 'No connection'],
  ['internal_error', 'Our server didn’t answer'],
  ['timeout', 'Our server didn’t answer'],
] as const)('%s shows "%s" and keeps the text', async (failure, message) => {
  const { api } = await renderCalendar(null);
  api.zoneRoute.failWith(failure);

  await submitZip('70112');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('70112');
});

test('Try again succeeds once the phone is back online', async () => {
  const { api, network } = await renderCalendar(null);
  api.zoneRoute.respondWith(buildLocation());
  network.isOnline = false;
  await submitZip('70112');
  network.isOnline = true;

  await pressControl('Try again');

  expect(screen.getByText('New Orleans, LA')).toBeOnTheScreen();
});

test('the button is busy during a lookup', async () => {
  const { api } = await renderCalendar(null);
  api.zoneRoute.holdResponse();

  await submitZip('70112');

  expect(screen.getByRole('button', { name: 'Looking up…' })).toBeBusy();
});

test('a failed write is shown', async () => {
  const { api, storage } = await renderCalendar(null);
  api.zoneRoute.respondWith(buildLocation());
  storage.shouldFailWrites = true;

  await submitZip('70112');

  expect(screen.getByText('Couldn’t save your ZIP code')).toBeOnTheScreen();
});

test('Cancel keeps the saved ZIP code when the response arrives later', async () => {
  const { api } = await renderCalendar(buildLocation());
  const pendingResponse = api.zoneRoute.holdResponse();
  await pressControl(/^Change ZIP code/);
  await submitZip('96813');
  await pressControl('Cancel');

  await act(async () => pendingResponse.respondWith(HONOLULU));

  expect(screen.getByText('New Orleans, LA')).toBeOnTheScreen();
});
