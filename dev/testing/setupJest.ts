import { configure } from '@testing-library/react-native';
import { FakeApi } from '../fakes/FakeApi';

configure({ asyncUtilTimeout: 5000 });

// The app can swallow the rejection of an unscripted request, so the test fails here too.
afterEach(() => {
  expect({ unscriptedRequests: FakeApi.unscriptedRequests.splice(0) }).toEqual({
    unscriptedRequests: [],
  });
});
