import { useNavigation } from '@react-navigation/native';
import type { ScanMode } from '../../types/scan';
import { useEntitlement } from './useEntitlement';

/** Returns a function that opens the Scale step, or the paywall when no scan is left. */
export function useStartScan(): (mode: ScanMode) => void {
  const navigation = useNavigation();
  const { canScan } = useEntitlement();
  return (mode) => {
    if (canScan) navigation.navigate('Scale', { mode });
    else navigation.navigate('Paywall', { origin: 'quota', resumeMode: mode });
  };
}
