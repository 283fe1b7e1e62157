import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import {
  getBackCameraFilter,
  getCameraCapabilities,
  getWideLensZoom,
} from '../../helpers/native/cameraDevice';
import { convertPathToUri } from '../../helpers/native/fileUri';
import { readLocalPhoto } from '../../helpers/native/readLocalPhoto';
import type { CameraViewProps } from '../../types/camera';

/** A newer zoom, torch or focus request, or a session that stops, rejects the pending one. */
function ignoreControlError(): void {}

export function NativeCameraView({
  ref,
  isActive,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const device = useCameraDevice('back', getBackCameraFilter());
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Android resets the zoom and both platforms reset the torch when a session stops.
  const [startCount, setStartCount] = useState(0);

  // `device` is undefined both while the devices load and when there is no back camera.
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (defaultDevice) => defaultDevice ?? reportError(),
      () => reportError(),
    );
  }, []);

  // Camera's zoom and torchMode props would send each rejected request to onError.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!controller || !device) return;
    const { minZoom, maxZoom } = controller;
    const deviceZoom = Math.min(Math.max(zoom * getWideLensZoom(device), minZoom), maxZoom);
    controller.setZoom(deviceZoom).catch(ignoreControlError);
  }, [device, zoom, startCount]);

  useEffect(() => {
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreControlError);
  }, [isTorchOn, startCount]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return readLocalPhoto(convertPathToUri(filePath));
    },
    async focusAt(point) {
      await cameraRef.current?.focusTo(point).catch(ignoreControlError);
    },
  }));

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // Selects the format for the 4:3 photo, not the screen, so both cover the same area.
      constraints={[{ resolutionBias: photoOutput }]}
      // The device orientation is arbitrary while the phone is held flat over a table.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView does not follow the opacity of a screen transition.
      implementationMode="compatible"
      onStarted={() => {
        if (startCount === 0) onReady(getCameraCapabilities(device));
        setStartCount((count) => count + 1);
      }}
      onError={() => onError()}
    />
  );
}
