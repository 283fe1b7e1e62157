import { useCallback, useEffect, useState } from 'react';
import type { PreviewControls, PreviewRecords, PreviewSettings } from '../previewControls';

/** The app changes this state too, and the fakes emit no events, so the panel polls. */
const POLL_INTERVAL_MS = 500;

type Snapshot = { settings: PreviewSettings; records: PreviewRecords; isSubscribed: boolean };

export type PreviewState = Snapshot & {
  errorMessage: string | null;
  /** Calls the phone page's controls, and shows a rejection as `errorMessage`. */
  runAction: (action: (controls: PreviewControls) => Promise<void>) => void;
  updateSettings: (changes: Partial<PreviewSettings>) => void;
};

async function readSnapshot(controls: PreviewControls): Promise<Snapshot> {
  const isSubscribed = await controls.isSubscribed();
  const records = await controls.getRecords();
  return { isSubscribed, records, settings: await controls.getSettings() };
}

export function usePreviewState(controls: PreviewControls | null): PreviewState | null {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const refreshSnapshot = useCallback(() => {
    if (controls) void readSnapshot(controls).then(setSnapshot);
  }, [controls]);

  useEffect(() => {
    refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshSnapshot]);

  if (!controls || !snapshot) return null;

  const runAction: PreviewState['runAction'] = (action) => {
    setErrorMessage(null);
    action(controls).then(refreshSnapshot, (error) => setErrorMessage(String(error)));
  };
  const updateSettings: PreviewState['updateSettings'] = (changes) => {
    // A controlled input needs its new value in the same event.
    setSnapshot({ ...snapshot, settings: { ...snapshot.settings, ...changes } });
    runAction(() => controls.updateSettings(changes));
  };
  return { ...snapshot, errorMessage, runAction, updateSettings };
}
