import { configure } from '@testing-library/react-native';
import { FakeApi } from '../fakes/FakeApi';

configure({ asyncUtilTimeout: 5000 });

// @react-navigation/stack reads the deprecated InteractionManager on import.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...values);
  }
};

// The app can swallow the rejection of an unscripted request, so the test fails here too.
afterEach(() => {
  expect({ unscriptedRequests: FakeApi.unscriptedRequests.splice(0) }).toEqual({
    unscriptedRequests: [],
  });
});
