import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** While `isEnabled`, going back calls `onBack` and stays on the screen, also on Android's button. */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      handleBack();
    });
  }, [isEnabled, navigation]);
}
