import { useEffect, useState } from 'react';
import { useServices } from '../app/appContext';

type PermissionState = 'requesting' | 'granted' | 'denied';

/** Requests the permission at mount, and reads it again on each return, as from Settings. */
export function useCameraPermission(): PermissionState {
  const { cameraPermission, lifecycle } = useServices();
  const [state, setState] = useState<PermissionState>('requesting');

  useEffect(() => {
    const applyResult = (isGranted: boolean): void => setState(isGranted ? 'granted' : 'denied');
    const applyDenial = (): void => applyResult(false);
    cameraPermission.request().then(applyResult, applyDenial);
    return lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground) cameraPermission.isGranted().then(applyResult, applyDenial);
    });
  }, [cameraPermission, lifecycle]);

  return state;
}
