import { z } from 'zod';
import { photoObservationSchema } from '../../server/vision/photoObservation';

/** A null `call` or `lengthMm` keeps the value of `observation`. */
const modelScriptSchema = z.object({
  observation: photoObservationSchema.nullable(),
  call: z.enum(['termite', 'ant', 'unsure', 'fail']).nullable(),
  lengthMm: z.number().positive().nullable(),
});
export type ModelScript = z.infer<typeof modelScriptSchema>;

/** The body of `PUT /dev/script`. It applies to every later scan. */
export const scanScriptSchema = z.object({
  modelA: modelScriptSchema,
  modelB: modelScriptSchema,
  /** The rectangle of the observations' pixel coordinates that the uploaded image shows. */
  sourceRect: z
    .object({
      x: z.number(),
      y: z.number(),
      width: z.number().positive(),
      height: z.number().positive(),
    })
    .nullable(),
  latencyMs: z.number().min(0),
});
export type ScanScript = z.infer<typeof scanScriptSchema>;

export const EMPTY_MODEL_SCRIPT: ModelScript = { observation: null, call: null, lengthMm: null };

export const DEFAULT_SCAN_SCRIPT: ScanScript = {
  modelA: EMPTY_MODEL_SCRIPT,
  modelB: EMPTY_MODEL_SCRIPT,
  sourceRect: null,
  latencyMs: 0,
};
