import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithLocation, renderCalendar } from '../../../dev/testing/renderCalendar';
import { ANCHORAGE, buildLocation, HONOLULU } from '../../../dev/testing/zoneBuilders';
import { buildSpeciesWindows } from '../../types/species';

test('a saved zone shows its pressure and meaning without a request', async () => {
  const { api } = await renderCalendar(buildLocation());

  expect(
    screen.getByLabelText('Termite pressure here: Very heavy, level 4 of 4'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Check your home each spring.')).toBeOnTheScreen();
  expect(api.zoneRoute.requests).toEqual([]);
});

test('a screen reader hears each window as a sentence', async () => {
  await renderCalendar(HONOLULU);

  const sentences = screen.getAllByLabelText(/termites fly/).map((row) => row.props['aria-label']);

  expect(sentences).toEqual([
    'Formosan termites fly in May, at night.',
    'Drywood termites fly from September to November.',
    'Eastern subterranean termites fly from April to May, but not in your zone.',
    'Dark southeastern termites fly in June, but not in your zone.',
    'Light southeastern termites fly from July to September, but not in your zone.',
  ]);
});

test('additional months add the legend', async () => {
  const speciesWindows = buildSpeciesWindows('drywood', { additionalMonths: [4, 5, 6] });

  await renderCalendar({ ...HONOLULU, speciesWindows });

  expect(screen.getByText('Also seen here', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the calendar says that indoor swarms can happen in any month', async () => {
  await renderCalendar(ANCHORAGE);

  expect(screen.getByText('Indoor swarms can happen in any month')).toBeOnTheScreen();
});

test('a zone without windows says so and offers no reminder', async () => {
  await renderCalendar(ANCHORAGE);

  expect(screen.getByText('No swarm window here')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('a very heavy zone without windows does not call termites rare', async () => {
  await renderCalendar(buildLocation({ pressure: 'very_heavy', species: [] }));

  expect(screen.getByText(/^Termites live here/)).toBeOnTheScreen();
});

test('a press on the notification opens the Calendar', async () => {
  const { services } = await renderApp({ services: await createServicesWithLocation(HONOLULU) });

  act(() => services.notifications.press());

  expect(await screen.findByText('Honolulu, HI')).toBeOnTheScreen();
});
