import type { Size } from '../../types/geometry';
import type { FeatureSet, Scan } from '../../types/scan';

export type ModelName = 'Model A' | 'Model B';

export type ModelColumn = { name: ModelName; features: FeatureSet | null };
export type ModelReading = { name: ModelName; features: FeatureSet };

/** Both models. A failed model's `features` are null. */
export function getModelColumns({ featuresA, featuresB }: Scan): ModelColumn[] {
  return [
    { name: 'Model A', features: featuresA },
    { name: 'Model B', features: featuresB },
  ];
}

/** Only the models that answered. */
export function getModelReadings(scan: Scan): ModelReading[] {
  return getModelColumns(scan).filter((column): column is ModelReading => column.features !== null);
}

export function getImageSize({ imageWidth, imageHeight }: Scan): Size {
  return { width: imageWidth, height: imageHeight };
}
