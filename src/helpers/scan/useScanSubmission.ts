import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ApiResult } from '../../types/api';
import type { Scan } from '../../types/scan';
import { useServices, useStores } from '../app/appContext';
import { hasUnknownCost, submitScan, type ScanFailure, type ScanRequest } from './submitScan';

type SubmissionState =
  | { status: 'connecting' | 'awaiting_consent' | 'uploading' }
  | { status: 'failed'; failure: ScanFailure };

type ScanSubmission = {
  state: SubmissionState;
  /** True once any attempt has ended without showing whether it was counted. */
  isCostUnknown: boolean;
  grantConsent: () => void;
  cancelScan: () => void;
  retryScan: () => void;
};

/**
 * Checks the connection, then the consent, then uploads. Leaving the screen aborts the upload.
 * Unmounting deletes `request.photo`, unless `onVerdict` has taken it over.
 */
export function useScanSubmission(
  request: ScanRequest,
  onVerdict: (scan: Scan) => void,
): ScanSubmission {
  const services = useServices();
  const stores = useStores();
  const isFocused = useIsFocused();
  const [state, setState] = useState<SubmissionState>({ status: 'connecting' });
  const [isCostUnknown, setIsCostUnknown] = useState(false);
  const ownsPhotoRef = useRef(true);

  const handleConnection = useEffectEvent((isConnected: boolean, signal: AbortSignal) => {
    if (signal.aborted) return;
    const { hasConsent } = stores.consent.getState();
    if (isConnected) setState({ status: hasConsent ? 'uploading' : 'awaiting_consent' });
    else setState({ status: 'failed', failure: 'offline' });
  });

  const handleResult = useEffectEvent((result: ApiResult<Scan>, signal: AbortSignal) => {
    if (!result.ok && hasUnknownCost(result.failure)) setIsCostUnknown(true);
    if (signal.aborted) return;
    if (result.ok) {
      ownsPhotoRef.current = false;
      onVerdict(result.value);
    } else {
      setState({ status: 'failed', failure: result.failure });
    }
  });

  const { status } = state;
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    if (status === 'connecting') {
      void services.network.isConnected().then((result) => handleConnection(result, signal));
    } else if (status === 'uploading') {
      void submitScan(services, stores, request, signal).then((result) =>
        handleResult(result, signal),
      );
    }
    return () => controller.abort();
  }, [isFocused, request, services, status, stores]);

  const { uri } = request.photo;
  useEffect(
    () => () => {
      if (ownsPhotoRef.current) void services.photoFiles.deleteTemporaryFile(uri);
    },
    [services, uri],
  );

  return {
    state,
    isCostUnknown,
    grantConsent() {
      // The user has agreed to this upload. If the write fails, the next scan asks again.
      stores.consent.grant().catch(() => undefined);
      setState({ status: 'uploading' });
    },
    cancelScan: () => setState({ status: 'failed', failure: 'cancelled' }),
    retryScan: () => setState({ status: 'connecting' }),
  };
}
