import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

  const checkPreconditions = useEffectEvent(async (signal: AbortSignal) => {
    const isConnected = await services.network.isConnected();
    if (signal.aborted) return;
    const { hasConsent } = stores.consent.getState();
    if (isConnected) setState({ status: hasConsent ? 'uploading' : 'awaiting_consent' });
    else setState({ status: 'failed', failure: 'offline' });
  });

  const uploadPhoto = useEffectEvent(async (signal: AbortSignal) => {
    const result = await submitScan(services, stores, request, signal);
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
    if (status === 'connecting') void checkPreconditions(controller.signal);
    if (status === 'uploading') void uploadPhoto(controller.signal);
    return () => controller.abort();
  }, [isFocused, status]);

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
