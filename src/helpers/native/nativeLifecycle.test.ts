import { AppState } from 'react-native';
import { nativeLifecycle } from './nativeLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the app state %s as isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  nativeLifecycle.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});
