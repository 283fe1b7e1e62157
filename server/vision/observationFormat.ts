import { z } from 'zod';
import { photoObservationSchema, type PhotoObservation } from './photoObservation';
import { ModelReplyError } from './visionModel';

/** The structured-output schema of both providers. */
export const OBSERVATION_JSON_SCHEMA: Record<string, unknown> = {
  ...z.toJSONSchema(photoObservationSchema),
  $schema: undefined,
};

/** Neither SDK validates a reply against the schema that it sent. */
export function parseObservation(replyText: string): PhotoObservation {
  try {
    return photoObservationSchema.parse(JSON.parse(replyText));
  } catch {
    throw new ModelReplyError('invalid_observation');
  }
}
