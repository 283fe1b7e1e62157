import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/components/App';
import { createFakeServices, type FakeServices } from './createFakeServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/**
 * Launches the whole app, and resolves when it has hidden the splash screen. A second call with
 * the same `services` is a relaunch: it unmounts the running app first.
 */
export async function renderApp({
  services = createFakeServices(),
}: { services?: FakeServices } = {}): Promise<{ services: FakeServices }> {
  await cleanupAsync();
  services.splash.isVisible = true;
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(services.splash.isVisible).toBe(false));
  // Flushes the updates that follow the first screen, such as the entitlement refresh.
  await act(() => Promise.resolve());
  return { services };
}
