import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithLocation } from '../../../dev/testing/renderCalendar';
import { ANCHORAGE, buildLocation } from '../../../dev/testing/zoneBuilders';

test('without a ZIP code, Home invites one and leads to the form', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: /Add your ZIP code/ }));

  expect(await screen.findByLabelText('ZIP code')).toBeOnTheScreen();
});

test('Home shows the next window', async () => {
  await renderApp({ services: await createServicesWithLocation(buildLocation()) });

  expect(screen.getByText('Opens April 1, in 81 days')).toBeOnTheScreen();
});

test('Home shows a window that opened while the app was in the background', async () => {
  const { services } = await renderApp({
    services: await createServicesWithLocation(buildLocation()),
  });
  services.clock.setDate(new Date(2027, 3, 2));

  await act(async () => services.lifecycle.enterForeground());

  expect(screen.getByText('Open now, through November')).toBeOnTheScreen();
});

test('Home says when the zone has no window', async () => {
  await renderApp({ services: await createServicesWithLocation(ANCHORAGE) });

  expect(screen.getByText('No set swarm season here')).toBeOnTheScreen();
});
