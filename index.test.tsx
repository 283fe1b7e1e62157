import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { installNativeModules } from './dev/testing/native/installNativeModules';

declare const process: { env: Record<string, string> };

// These two packages expose native objects directly through JSI, not through NativeModules.
jest.mock('react-native-nitro-image', () => ({ Images: {} }));
jest.mock('react-native-nitro-modules', () => ({
  getHostComponent: (name: string) => name,
  NitroModules: {
    createHybridObject: () => ({ createDeviceFactory: () => new Promise(() => {}) }),
  },
}));

const { hideSplash } = installNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// The server never answers, so Home can only come from the device's own state.
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

jest.useFakeTimers();
process.env.SWARMLENS_SERVER_URL = 'https://api.example.com/';
jest.requireActual('./index');

function renderRegisteredApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Swarmlens')!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

test('the release entry point reaches Home without waiting for the network', async () => {
  renderRegisteredApp();

  expect(await screen.findByRole('heading', { name: 'Termite or flying ant?' })).toBeOnTheScreen();
});

test('the release entry point hides the launch screen', async () => {
  hideSplash.mockClear();

  renderRegisteredApp();

  await waitFor(() => expect(hideSplash).toHaveBeenCalled());
});

test('the release entry point requests the entitlement from SWARMLENS_SERVER_URL', async () => {
  fetchSpy.mockClear();

  renderRegisteredApp();

  await waitFor(() =>
    expect(fetchSpy).toHaveBeenCalledWith(
      expect.stringMatching(/^https:\/\/api\.example\.com\/entitlement\/[\da-f-]{36}$/),
      expect.anything(),
    ),
  );
});
