import type { NavigationState } from '@react-navigation/native';
import { z } from 'zod';
import { photoObservationSchema } from '../../../server/vision/photoObservation';
import { scanModeSchema, type ScanMode } from '../../../src/types/scan';
import manifest from '../../samples/manifest.json';
import type { PreviewSettings, Sample } from '../previewControls';

const modeParamsSchema = z.object({ mode: scanModeSchema });
const setupParamsSchema = z.object({ setup: modeParamsSchema });

export function getBundledSample(fileName: string): Sample {
  const entry = manifest.find(({ file }) => file === fileName);
  if (!entry) throw new Error(`dev/samples/manifest.json has no file ${fileName}`);
  const baseName = fileName.replace('.jpg', '');
  return {
    url: new URL(`../../samples/${baseName}.jpg`, import.meta.url).href,
    observationA: photoObservationSchema.parse(entry.observationA),
    observationB: photoObservationSchema.parse(entry.observationB),
  };
}

export function getSelectedSample(settings: PreviewSettings, mode: ScanMode): Sample {
  const fileName = mode === 'wings' ? settings.wingsSampleFile : settings.insectSampleFile;
  return settings.customSample ?? getBundledSample(fileName);
}

/** The mode of the focused route: Scale has `mode`, Capture has `setup.mode`. */
export function getScanMode(state: NavigationState | undefined): ScanMode {
  const params = state?.routes[state.index]?.params;
  return (
    setupParamsSchema.safeParse(params).data?.setup.mode ??
    modeParamsSchema.safeParse(params).data?.mode ??
    'insect'
  );
}
