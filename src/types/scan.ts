import { z } from 'zod';

export const MAX_IMAGE_SIDE_PX = 1600;
export const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;

/** A length outside this range gives NOT_SURE. */
export const MIN_LENGTH_MM = 4;
export const MAX_LENGTH_MM = 40;

/** How long the server answers a repeated `requestId` without charging for it. */
export const FREE_RETRY_MINUTES = 15;

/** In wing mode, fewer wings give NOT_SURE. */
export const MIN_WING_COUNT = 2;

/** Wings count as equal when shortest / longest is at least this ratio. */
export const MIN_EQUAL_WING_RATIO = 0.85;

export const scanModeSchema = z.enum(['insect', 'wings']);
export type ScanMode = z.infer<typeof scanModeSchema>;

export const scaleRefSchema = z.enum(['coin', 'ruler', 'mm_card']);
export type ScaleRef = z.infer<typeof scaleRefSchema>;

export const coinTypeSchema = z.enum(['penny', 'nickel', 'dime', 'quarter']);
export type CoinType = z.infer<typeof coinTypeSchema>;

/** From the United States Mint coin specifications. */
export const COIN_DIAMETERS_MM: Record<CoinType, number> = {
  penny: 19.05,
  nickel: 21.21,
  dime: 17.91,
  quarter: 24.26,
};

/** What the user chose before the camera opened. `coinType` is null unless `scaleRef` is coin. */
export const scanSetupSchema = z.object({
  mode: scanModeSchema,
  scaleRef: scaleRefSchema,
  coinType: coinTypeSchema.nullable(),
});
export type ScanSetup = z.infer<typeof scanSetupSchema>;

export const verdictSchema = z.enum(['TERMITE', 'FLYING_ANT', 'NOT_SURE']);
export type Verdict = z.infer<typeof verdictSchema>;

/** In the order in which the verdict rule reports them. */
export const reasonCodeSchema = z.enum([
  'model_failed',
  'reference_missing',
  'insufficient_wing_count',
  'length_mismatch',
  'length_below_minimum',
  'length_above_maximum',
  'unsupported_subject',
  'feature_conflict',
  'insufficient_features',
  'model_unsure',
  'call_mismatch',
]);
export type ReasonCode = z.infer<typeof reasonCodeSchema>;

const fractionSchema = z.number().min(0).max(1);

/** A rectangle in fractions of the image width and height. */
const normalizedBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});
export type NormalizedBox = z.infer<typeof normalizedBoxSchema>;

export const boxLabelSchema = z.enum(['antennae', 'waist', 'wings', 'reference']);
export type BoxLabel = z.infer<typeof boxLabelSchema>;

const wingMeasurementSchema = z.object({
  box: normalizedBoxSchema,
  lengthPx: z.number(),
  /** Null when the model did not find the reference. */
  lengthMm: z.number().nullable(),
});
export type WingMeasurement = z.infer<typeof wingMeasurementSchema>;

/** One model's reading of one photo. */
export const featureSetSchema = z.object({
  model: z.string(),
  call: z.enum(['termite', 'ant', 'unsure']),
  subjectType: z.enum(['termite_or_ant', 'other_insect', 'none']),
  isBlurry: z.boolean(),
  antennae: z.enum(['straight', 'elbowed', 'unseen']),
  waist: z.enum(['broad', 'pinched', 'unseen']),
  wings: z.enum(['equal', 'unequal', 'unseen']),
  wingShape: z.enum(['termite_like', 'ant_like', 'unseen']),
  /** Null in insect mode. */
  wingCount: z.int().nullable(),
  /** Empty in insect mode. */
  wingMeasurements: z.array(wingMeasurementSchema),
  boxes: z.array(normalizedBoxSchema.extend({ label: boxLabelSchema })),
  scaleFound: z.boolean(),
  lengthMm: z.number().nullable(),
});
export type FeatureSet = z.infer<typeof featureSetSchema>;

/** The outcome of one scan. A failed model's features are null. */
export const scanResultSchema = z.object({
  verdict: verdictSchema,
  reasonCodes: z.array(reasonCodeSchema),
  nextTip: z.string().nullable(),
  estLengthMm: z.number().nullable(),
  featuresA: featureSetSchema.nullable(),
  featuresB: featureSetSchema.nullable(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const identifyResponseSchema = scanResultSchema.extend({ freeUsed: z.int().min(0) });
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;

/** A completed scan. `id` is the `requestId` that produced it. */
export const scanSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  ...scanSetupSchema.shape,
  ...scanResultSchema.shape,
  imageWidth: z.int().positive(),
  imageHeight: z.int().positive(),
});
export type Scan = z.infer<typeof scanSchema>;

/** A scan in the history. Both file names are relative to the `scans` photo directory. */
export const savedScanSchema = scanSchema.extend({
  imageFileName: z.string(),
  thumbnailFileName: z.string(),
});
export type SavedScan = z.infer<typeof savedScanSchema>;
