import { z } from 'zod';
import { boxLabelSchema, featureSetSchema } from '../../src/types/scan';

const segmentSchema = z.object({ x1: z.number(), y1: z.number(), x2: z.number(), y2: z.number() });
export type Segment = z.infer<typeof segmentSchema>;

const pixelBoxSchema = z.object({
  xMin: z.number(),
  yMin: z.number(),
  xMax: z.number(),
  yMax: z.number(),
});
export type PixelBox = z.infer<typeof pixelBoxSchema>;

const { subjectType, isBlurry, antennae, waist, wings, wingShape, call } = featureSetSchema.shape;

/**
 * What a model reports about one photo, in pixels. It has no bounds and no optional property,
 * because the providers' structured output supports neither. `call` is last, so that a model
 * writes it after the features.
 */
export const photoObservationSchema = z.object({
  subjectType,
  isBlurry,
  antennae,
  waist,
  wings,
  wingShape,
  boxes: z.array(z.object({ label: boxLabelSchema, ...pixelBoxSchema.shape })),
  subjectSegment: segmentSchema.nullable(),
  wingMeasurements: z.array(z.object({ box: pixelBoxSchema, segment: segmentSchema })),
  referenceSegment: segmentSchema.nullable(),
  referenceSpanMm: z.number().nullable(),
  call,
});
export type PhotoObservation = z.infer<typeof photoObservationSchema>;
