import { NativeModules } from 'react-native';

const eventEmitter = { addListener: () => {}, removeListeners: () => {} };

/** Registers the native side of each device library, as on a new install with no connection. */
export function installNativeModules(): { hideSplash: jest.Mock } {
  const hideSplash = jest.fn(async () => {});
  Object.assign(NativeModules, {
    NotifeeApiModule: {
      ...eventEmitter,
      cancelAllNotificationsWithIds: async () => {},
      cancelNotification: async () => {},
      getInitialNotification: async () => null,
      getNotificationSettings: async () => ({ authorizationStatus: -1, ios: {} }),
    },
    ReactNativeFs: {
      ...eventEmitter,
      getConstants: () => ({
        DocumentDirectoryPath: '/Documents',
        TemporaryDirectoryPath: '/tmp/',
      }),
      exists: async () => false,
      readDir: async () => [],
    },
    RNAsyncStorage: {
      getKeys: async () => [],
      getValues: async () => [],
      setValues: async () => [],
      removeValues: async () => {},
    },
    RNBootSplash: { hide: hideSplash },
    RNCNetInfo: {
      ...eventEmitter,
      configure: () => {},
      getCurrentState: async () => ({ type: 'none', isConnected: false }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
    RNDeviceInfo: { ...eventEmitter, appVersion: '1.0.0' },
    RNHapticFeedback: {},
    RNShare: { getConstants: () => ({}) },
    StoreBilling: {
      getTransactions: async () => [],
      onTransactionsChanged: () => ({ remove: () => {} }),
    },
  });
  return { hideSplash };
}
