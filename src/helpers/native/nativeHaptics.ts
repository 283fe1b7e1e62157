import { trigger } from 'react-native-haptic-feedback';
import type { AppServices } from '../../types/services';

// The verdict uses a neutral impact: a "success" pattern would not suit TERMITE.
const FEEDBACK_TYPES = { shutter: 'impactLight', verdict: 'impactMedium' } as const;

export const nativeHaptics: AppServices['haptics'] = {
  play: (event) => trigger(FEEDBACK_TYPES[event]),
};
