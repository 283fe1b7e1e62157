import NetInfo from '@react-native-community/netinfo';
import type { AppServices } from '../../types/services';

export function createNativeNetwork(): AppServices['network'] {
  // The default reachability check sends requests to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isConnected() {
      // NetInfo.fetch returns a cached state, which can be stale after time in the background.
      const { isConnected } = await NetInfo.refresh();
      // An unknown state (null) must not block a request that could succeed.
      return isConnected !== false;
    },
  };
}
