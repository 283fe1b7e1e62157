import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { SCAN_TITLES } from '../../helpers/format/scanLabels';
import { resetAboveHome } from '../../helpers/scan/resetAboveHome';
import type { ScanFailure, ScanRequest } from '../../helpers/scan/submitScan';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ScreenHeader } from '../common/ScreenHeader';
import { getFailureMessage, type FailureAction } from './failureMessages';
import { ScanCostCard } from './ScanCostCard';
import { ScanStatusLayout, STATUS_BADGE_SIZE } from './ScanStatusLayout';

type Props = {
  request: ScanRequest;
  failure: ScanFailure;
  isCostUnknown: boolean;
  onRetry: () => void;
};

export function ScanFailureView({ request, failure, isCostUnknown, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  const { canScan } = useEntitlement();
  const { setup, photo } = request;
  const { icon, title, detail, action } = getFailureMessage(failure, { canScan, isCostUnknown });

  const retakePhoto = (): void => navigation.dispatch(resetAboveHome('Capture', { setup }));
  const openPaywall = (): void => navigation.navigate('Paywall', { origin: 'upload' });
  const actionButtons: Record<FailureAction, ReactElement> = {
    retry: <Button label="Retry" icon={RotateCw} onPress={onRetry} />,
    retake: <Button label="Take a new photo" icon={Camera} onPress={retakePhoto} />,
    upgrade: <Button label="See Premium" onPress={openPaywall} />,
    open_guidance: (
      <Button label="What to do meanwhile" onPress={() => navigation.navigate('Guidance')} />
    ),
  };

  return (
    <ScanStatusLayout
      header={<ScreenHeader title={SCAN_TITLES[setup.mode]} leadingAction="close" />}
      photoUri={photo.uri}
      badge={<IconTile icon={icon} tone="solidPrimary" size={STATUS_BADGE_SIZE} isRound />}
      title={title}
      detail={detail}
      footer={
        <>
          {actionButtons[action]}
          <Button
            label="Back to Home"
            variant="text"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </>
      }
    >
      <ScanCostCard failure={failure} isCostUnknown={isCostUnknown} />
    </ScanStatusLayout>
  );
}
