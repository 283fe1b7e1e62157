import { useEffect, useState } from 'react';
import { useServices } from './appContext';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribeToForeground(setIsForeground), [lifecycle]);
  return isForeground;
}
