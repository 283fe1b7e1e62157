import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { INITIAL_CAMERA_ZOOM } from '../../helpers/capture/cameraZoom';
import { useCameraPermission } from '../../helpers/capture/useCameraPermission';
import { useCaptureFlow } from '../../helpers/capture/useCaptureFlow';
import { SCAN_TITLES } from '../../helpers/format/scanLabels';
import { useBackInterceptor } from '../../helpers/navigation/useBackInterceptor';
import { ScreenFrame } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ThemeProvider } from '../common/ThemeProvider';
import type { ScreenProps } from '../screenProps';
import { CameraStep, type CameraSettings } from './CameraStep';
import { AcquisitionFailureMessage, CameraDeniedMessage } from './captureMessages';
import { ReferenceChip } from './ReferenceChip';
import { ReviewStep } from './ReviewStep';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { setup } = route.params;
  const flow = useCaptureFlow();
  const state = useStore(flow);
  const permission = useCameraPermission();
  // Held here so that a retake keeps them.
  const [settings, setSettings] = useState<CameraSettings>({
    zoom: INITIAL_CAMERA_ZOOM,
    isTorchOn: false,
  });

  const isPastCamera = 'draft' in state || state.status === 'failed';
  const returnToCamera = (): void => void flow.sendEvent({ type: 'reset' });
  const pickPhoto = (): void => void flow.pickPhoto();
  const changeReference = (): void => navigation.push('Scale', { mode: setup.mode });
  useBackInterceptor(isPastCamera, returnToCamera);

  async function submitDraft(): Promise<void> {
    const upload = await flow.prepareUpload();
    if (upload) navigation.navigate('Analyzing', { setup, ...upload });
  }

  const header = (
    <ScreenHeader
      title={SCAN_TITLES[setup.mode]}
      leadingAction={isPastCamera ? 'back' : 'close'}
      onLeadingPress={isPastCamera ? returnToCamera : () => navigation.popToTop()}
      trailing={
        <ReferenceChip
          setup={setup}
          isDisabled={state.status === 'rendering'}
          onPress={changeReference}
        />
      }
    />
  );

  function renderStep(): ReactElement {
    if ('draft' in state) {
      return (
        <ReviewStep
          header={header}
          setup={setup}
          state={state}
          onEvent={flow.sendEvent}
          onUse={() => void submitDraft()}
          onChangeReference={changeReference}
        />
      );
    }
    if (state.status === 'failed') {
      return (
        <AcquisitionFailureMessage
          header={header}
          failure={state.failure}
          onPickPhoto={pickPhoto}
          onOpenCamera={returnToCamera}
        />
      );
    }
    if (permission === 'requesting') return <ScreenFrame header={header}>{null}</ScreenFrame>;
    if (permission === 'denied') {
      return <CameraDeniedMessage header={header} onPickPhoto={pickPhoto} />;
    }
    return (
      <CameraStep
        header={header}
        setup={setup}
        status={state.status}
        settings={settings}
        onSettingsChange={setSettings}
        onTakePhoto={(camera, viewSize) => void flow.takePhoto(camera, viewSize)}
        onPickPhoto={pickPhoto}
      />
    );
  }

  return <ThemeProvider isAlwaysDark>{renderStep()}</ThemeProvider>;
}
