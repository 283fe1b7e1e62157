import { useEffect, type ReactElement } from 'react';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { useServices } from '../../helpers/app/appContext';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { VERDICT_LABELS } from '../../helpers/format/scanLabels';
import { getImageSize } from '../../helpers/result/modelReadings';
import { useSaveScan } from '../../helpers/result/useSaveScan';
import { useTemporaryFile } from '../../helpers/result/useTemporaryFile';
import { summarizeVerdict } from '../../helpers/result/verdictSummary';
import type { ScreenProps } from '../screenProps';
import { ResultActions } from './ResultActions';
import { ResultView } from './ResultView';
import { RetakeAction, RetryAction } from './RetakeAction';
import { TipCard } from './TipCard';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { scan, imageUri } = route.params;
  const { verdict, mode, scaleRef, coinType } = scan;
  const setup = { mode, scaleRef, coinType };
  const { haptics } = useServices();
  const { canScan } = useEntitlement();
  const photoFile = useTemporaryFile(imageUri);
  const { status: saveStatus, requestSave } = useSaveScan(scan, photoFile);

  const { headline, message } = summarizeVerdict(scan);
  // Lower case, because a screen reader may spell out capitals.
  useAnnouncement(`Result: ${VERDICT_LABELS[verdict].toLowerCase()}. ${headline}. ${message}`);
  useEffect(() => haptics.play('verdict'), [haptics]);

  function retakePhoto(): void {
    if (canScan) navigation.replace('Capture', { setup });
    else navigation.navigate('Paywall', { origin: 'retake' });
  }

  function retryScan(): void {
    photoFile.transferOwnership();
    const photo = { uri: imageUri, ...getImageSize(scan) };
    navigation.replace('Analyzing', { setup, photo, requestId: scan.id });
  }

  const tipAction = scan.reasonCodes.includes('model_failed') ? (
    <RetryAction onPress={retryScan} />
  ) : (
    <RetakeAction onPress={retakePhoto} />
  );
  return (
    <ResultView
      scan={scan}
      imageUri={imageUri}
      tipCard={verdict === 'NOT_SURE' && <TipCard scan={scan} action={tipAction} />}
      actions={
        <ResultActions
          saveStatus={saveStatus}
          isDonePrimary={verdict === 'FLYING_ANT'}
          onSave={requestSave}
          onDone={() => navigation.goBack()}
        />
      }
    />
  );
}
