import { useEffect, useReducer } from 'react';
import { useServices } from './appContext';

/** The current time. The component renders again when the app returns to the foreground. */
export function useNow(): Date {
  const { clock, lifecycle } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(
    () =>
      lifecycle.subscribeToForeground((isForeground) => {
        if (isForeground) forceRender();
      }),
    [lifecycle],
  );
  return clock.now();
}
