import { configure } from '@testing-library/react-native';
import { FakeApi } from '../fakes/FakeApi';

configure({ asyncUtilTimeout: 15_000 });

// @react-navigation/stack reads the deprecated InteractionManager on import.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...values);
  }
};

// Screen transitions, list batches and DoubleTapGuard end on real timers, outside `act`. Calling
// `act` from such a timer is no remedy: it ends the flush of a test's own `act` early.
const printError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('not wrapped in act')) printError(...values);
};

// The app can swallow the rejection of an unscripted request, so the test fails here too.
afterEach(() => {
  expect({ unscriptedRequests: FakeApi.unscriptedRequests.splice(0) }).toEqual({
    unscriptedRequests: [],
  });
});
