import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { useIsForeground } from '../../helpers/app/useIsForeground';
import { clampCameraZoom } from '../../helpers/capture/cameraZoom';
import type { CameraState } from '../../helpers/capture/captureState';
import { useMeasuredSize } from '../../helpers/zoom/useMeasuredSize';
import type { CameraCapabilities, CameraHandle } from '../../types/camera';
import type { Size } from '../../types/geometry';
import type { ScanSetup } from '../../types/scan';
import { ScreenFrame } from '../common/Screen';
import { CameraControls } from './CameraControls';
import { CameraGestureArea } from './CameraGestureArea';
import { CameraUnavailableMessage } from './captureMessages';
import { FramingOverlay } from './FramingOverlay';
import { ZoomSteps } from './ZoomSteps';

/** The share of the window that the header and the controls leave to the camera view. */
const ESTIMATED_HEIGHT_FRACTION = 0.68;

export type CameraSettings = { zoom: number; isTorchOn: boolean };

type Props = {
  header: ReactNode;
  setup: ScanSetup;
  status: CameraState['status'];
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onTakePhoto: (camera: CameraHandle, viewSize: Size) => void;
  onPickPhoto: () => void;
};

export function CameraStep(props: Props): ReactElement {
  const { header, setup, status, settings, onSettingsChange, onTakePhoto, onPickPhoto } = props;
  const { CameraView } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { width, height } = useWindowDimensions();
  const [viewSize, handleLayout] = useMeasuredSize({
    width,
    height: height * ESTIMATED_HEIGHT_FRACTION,
  });
  // Null until the camera has started.
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [hasError, setHasError] = useState(false);

  function restartCamera(): void {
    setCapabilities(null);
    setHasError(false);
  }

  if (hasError) {
    return (
      <CameraUnavailableMessage header={header} onRetry={restartCamera} onPickPhoto={onPickPhoto} />
    );
  }

  const zoom = capabilities ? clampCameraZoom(settings.zoom, capabilities) : settings.zoom;
  function setZoom(value: number): void {
    if (capabilities) onSettingsChange({ ...settings, zoom: clampCameraZoom(value, capabilities) });
  }

  return (
    <ScreenFrame header={header}>
      <View testID="viewfinder" style={styles.viewfinder} onLayout={handleLayout}>
        <CameraView
          ref={cameraRef}
          isActive={isFocused && isForeground && status !== 'picking'}
          zoom={zoom}
          isTorchOn={settings.isTorchOn}
          onReady={setCapabilities}
          onError={() => setHasError(true)}
        />
        <CameraGestureArea
          zoom={zoom}
          onZoom={setZoom}
          onFocus={(point) => void cameraRef.current?.focusAt(point)}
        />
        <FramingOverlay setup={setup} viewSize={viewSize} />
        {capabilities && (
          <ZoomSteps
            zoom={zoom}
            capabilities={capabilities}
            viewSize={viewSize}
            onChange={setZoom}
          />
        )}
      </View>
      <CameraControls
        isReady={capabilities !== null}
        isBusy={status !== 'framing'}
        hasTorch={capabilities?.hasTorch ?? false}
        isTorchOn={settings.isTorchOn}
        onToggleTorch={() => onSettingsChange({ ...settings, isTorchOn: !settings.isTorchOn })}
        onShutter={() => cameraRef.current && onTakePhoto(cameraRef.current, viewSize)}
        onPickPhoto={onPickPhoto}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, overflow: 'hidden' } });
