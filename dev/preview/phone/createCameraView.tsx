import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { CameraViewProps } from '../../../src/types/camera';
import type { Size } from '../../../src/types/geometry';
import type { LocalPhoto } from '../../../src/types/photo';
import type { AppServices } from '../../../src/types/services';
import type { Sample } from '../previewControls';
import { loadBitmap } from './canvas';
import { drawSensorImage } from './drawSensorImage';
import type { IndexedDbPhotoFiles } from './IndexedDbPhotoFiles';
import { computeSensorRect, SENSOR_SIZE } from './sampleGeometry';
import type { SettingsStore } from './settingsStore';

const VIEWFINDER_SIZE: Size = { width: 900, height: 1200 };
const CAPABILITIES = { minZoom: 1, maxZoom: 8, hasTorch: true };
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

type CameraDependencies = {
  photoFiles: IndexedDbPhotoFiles;
  sampleStore: StoreApi<Sample>;
  settingsStore: SettingsStore;
};

async function captureSample(
  photoFiles: IndexedDbPhotoFiles,
  sample: Sample,
  zoom: number,
): Promise<LocalPhoto> {
  const bitmap = await loadBitmap(sample.url);
  const rect = computeSensorRect(bitmap, zoom);
  const canvas = drawSensorImage(bitmap, rect, SENSOR_SIZE);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  return { uri: photoFiles.createTemporaryFile(blob, { sample, rect }), ...SENSOR_SIZE };
}

/** A camera that points at the selected sample. */
export function createCameraView({
  photoFiles,
  sampleStore,
  settingsStore,
}: CameraDependencies): AppServices['CameraView'] {
  return function FakeCameraView(props: CameraViewProps): ReactElement {
    const { ref, zoom, isTorchOn, onReady, onError } = props;
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const sample = useStore(sampleStore);
    const isAvailable = useStore(settingsStore, (settings) => settings.isCameraAvailable);

    useImperativeHandle(ref, () => ({
      capturePhoto: () => captureSample(photoFiles, sample, zoom),
      focusAt: () => Promise.resolve(),
    }));

    const reportStart = useEffectEvent(() => (isAvailable ? onReady(CAPABILITIES) : onError()));
    useEffect(() => reportStart(), [isAvailable]);

    const reportError = useEffectEvent(onError);
    useEffect(() => {
      let isCurrent = true;
      const drawViewfinder = (bitmap: ImageBitmap): void => {
        if (!isCurrent) return;
        const image = drawSensorImage(bitmap, computeSensorRect(bitmap, zoom), VIEWFINDER_SIZE);
        canvasRef.current?.getContext('2d')?.drawImage(image, 0, 0);
      };
      loadBitmap(sample.url).then(drawViewfinder, () => reportError());
      return () => {
        isCurrent = false;
      };
    }, [sample.url, zoom]);

    const filter = isTorchOn ? 'brightness(1.15)' : 'none';
    return <canvas ref={canvasRef} {...VIEWFINDER_SIZE} style={{ ...CANVAS_STYLE, filter }} />;
  };
}
