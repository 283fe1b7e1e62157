import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../src/types/camera';
import type { AppServices } from '../../src/types/services';
import type { FakeCamera } from './FakeCamera';

export function createFakeCameraView(camera: FakeCamera): AppServices['CameraView'] {
  return function FakeCameraView(props: CameraViewProps): ReactElement {
    const { ref, isActive, zoom, isTorchOn, onReady, onError } = props;
    useImperativeHandle(ref, () => camera, []);

    const reportStart = useEffectEvent(() =>
      camera.isAvailable ? onReady(camera.capabilities) : onError(),
    );
    useEffect(() => reportStart(), []);

    useEffect(() => {
      camera.setSession({ isActive, zoom, isTorchOn });
      return () => camera.setSession(null);
    }, [isActive, zoom, isTorchOn]);

    return <View testID="camera-view" />;
  };
}
