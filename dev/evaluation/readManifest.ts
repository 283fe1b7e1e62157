import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { formatIssues } from '../../server/http/parseInput';
import { photoObservationSchema } from '../../server/vision/photoObservation';
import { coinTypeSchema, scanSetupSchema, verdictSchema } from '../../src/types/scan';

const manifestEntrySchema = scanSetupSchema.extend({
  file: z.string(),
  coinType: coinTypeSchema.nullable().default(null),
  groundTruth: z.enum(['termite', 'ant', 'other']),
  lengthMm: z.number().positive().optional(),
  wingLengthsMm: z.array(z.number().positive()).min(1).optional(),
  observationA: photoObservationSchema.optional(),
  observationB: photoObservationSchema.optional(),
  expectedVerdict: verdictSchema.optional(),
});

export type LabelledPhoto = z.infer<typeof manifestEntrySchema> & { image: Buffer };

/** Reads every photo now, so that a missing file stops the run before any provider is billed. */
export function readManifest(manifestPath: string): LabelledPhoto[] {
  const json: unknown = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const result = z.array(manifestEntrySchema).min(1).safeParse(json);
  if (!result.success) throw new Error(`invalid ${manifestPath}: ${formatIssues(result.error)}`);
  return result.data.map((entry) => ({
    ...entry,
    image: readFileSync(resolve(dirname(manifestPath), entry.file)),
  }));
}
