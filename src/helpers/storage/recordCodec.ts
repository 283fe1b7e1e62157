import { z } from 'zod';

/** A change to a stored schema increments this and adds a migration to `decodeRecord`. */
const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns null when `text` is corrupt or has an unknown schema version. */
export function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}
