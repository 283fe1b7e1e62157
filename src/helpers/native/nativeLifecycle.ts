import { AppState } from 'react-native';
import type { Lifecycle } from '../../types/services';

export const nativeLifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
