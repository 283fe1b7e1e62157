import type { Rect, Size } from '../../../src/types/geometry';

export const SENSOR_SIZE: Size = { width: 2400, height: 3200 };

/** At zoom 2, the sample's longer side spans this share of the sensor width: the capture frame. */
const SAMPLE_WIDTH_FRACTION = 0.87;

/** The rectangle, in sample pixels, that the whole sensor shows at `zoom`. */
export function computeSensorRect(sample: Size, zoom: number): Rect {
  const width = Math.max(sample.width, sample.height) / (SAMPLE_WIDTH_FRACTION * (zoom / 2));
  const height = (width * SENSOR_SIZE.height) / SENSOR_SIZE.width;
  return { x: (sample.width - width) / 2, y: (sample.height - height) / 2, width, height };
}
