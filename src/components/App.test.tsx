import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../dev/testing/builders';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { renderApp } from '../../dev/testing/renderApp';

test('Home renders the stored free count while the server has not answered', async () => {
  const services = createFakeServices();
  services.api.entitlement = buildEntitlement({ freeUsed: 1 });
  await renderApp({ services });
  services.api.entitlementRoute.holdResponse();

  await renderApp({ services });

  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
});

test('a relaunch keeps the install ID', async () => {
  const { services } = await renderApp();

  await renderApp({ services });

  const [firstInstallId, secondInstallId] = services.api.entitlementRoute.requests;
  expect(secondInstallId).toBe(firstInstallId);
});

test('a launch deletes leftover temporary files', async () => {
  const services = createFakeServices();
  services.photoFiles.createTemporaryPhoto();

  await renderApp({ services });

  expect(services.photoFiles.temporaryUris.size).toBe(0);
});

test('the error screen recovers to Home once storage is readable', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeServices();
  services.storage.shouldFailReads = true;
  await renderApp({ services });
  consoleError.mockRestore();
  services.storage.shouldFailReads = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Termite or flying ant?')).toBeOnTheScreen();
});
