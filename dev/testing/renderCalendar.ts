import { screen, userEvent } from '@testing-library/react-native';
import { createLocationStore } from '../../src/helpers/calendar/locationStore';
import type { SavedLocation } from '../../src/types/zone';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';

export async function createServicesWithLocation(location: SavedLocation): Promise<FakeServices> {
  const services = createFakeServices();
  await createLocationStore(services).save(location);
  return services;
}

/** Launches the app and opens the Calendar, with `location` saved unless it is null. */
export async function renderCalendar(location: SavedLocation | null): Promise<FakeServices> {
  const services = location ? await createServicesWithLocation(location) : createFakeServices();
  await renderApp({ services });
  await userEvent.press(screen.getByRole('button', { name: 'Calendar, When they fly' }));
  await screen.findByRole('heading', { name: 'Swarm calendar' });
  return services;
}
