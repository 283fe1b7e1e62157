import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { FakeApi } from '../fakes/FakeApi';

const FRAME_DURATION_MS = 16;

configure({ asyncUtilTimeout: 15_000 });

// @react-navigation/stack reads the deprecated InteractionManager on import.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...values);
  }
};

// The preset ends each native animation on a timer outside `act`, so every screen transition
// would log a warning.
Object.assign(NativeModules.NativeAnimatedModule as object, {
  startAnimatingNode(_id: number, _tag: number, _config: object, onEnd: (result: object) => void) {
    setTimeout(() => void act(() => onEnd({ finished: true })), FRAME_DURATION_MS);
  },
});

// DoubleTapGuard ends on a real timer, outside `act`. It cannot block a `fireEvent` press.
const printError = console.error;
console.error = (...values: unknown[]) => {
  const isActWarning = String(values[0]).includes('not wrapped in act');
  if (!isActWarning || values[1] !== 'DoubleTapGuard') printError(...values);
};

// The app can swallow the rejection of an unscripted request, so the test fails here too.
afterEach(() => {
  expect({ unscriptedRequests: FakeApi.unscriptedRequests.splice(0) }).toEqual({
    unscriptedRequests: [],
  });
});
