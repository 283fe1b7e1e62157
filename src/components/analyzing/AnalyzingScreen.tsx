import type { ReactElement } from 'react';
import { useBackInterceptor } from '../../helpers/navigation/useBackInterceptor';
import { resetAboveHome } from '../../helpers/scan/resetAboveHome';
import { useHasCaptureScreen } from '../../helpers/scan/useHasCaptureScreen';
import { useScanSubmission } from '../../helpers/scan/useScanSubmission';
import type { Scan } from '../../types/scan';
import type { ScreenProps } from '../screenProps';
import { ConsentSheet } from './ConsentSheet';
import { ScanFailureView } from './ScanFailureView';
import { ScanProgress } from './ScanProgress';

export function AnalyzingScreen({ navigation, route }: ScreenProps<'Analyzing'>): ReactElement {
  const request = route.params;
  const hasCaptureScreen = useHasCaptureScreen();

  function showResult(scan: Scan): void {
    navigation.dispatch(resetAboveHome('Result', { scan, imageUri: request.photo.uri }));
  }

  const { state, isCostUnknown, grantConsent, cancelScan, retryScan } = useScanSubmission(
    request,
    showResult,
  );
  // Going back returns to the photo preview. Without one, it stays here to keep the photo.
  useBackInterceptor(!hasCaptureScreen && state.status !== 'failed', cancelScan);

  if (state.status === 'failed') {
    return (
      <ScanFailureView
        request={request}
        failure={state.failure}
        isCostUnknown={isCostUnknown}
        onRetry={retryScan}
      />
    );
  }

  const isAwaitingConsent = state.status === 'awaiting_consent';
  const goBack = (): void => navigation.goBack();
  return (
    <>
      <ScanProgress request={request} isAwaitingConsent={isAwaitingConsent} onCancel={goBack} />
      <ConsentSheet isVisible={isAwaitingConsent} onAgree={grantConsent} onDecline={goBack} />
    </>
  );
}
