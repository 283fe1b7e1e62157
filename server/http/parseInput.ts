import { z } from 'zod';
import { ApiError } from './ApiError';

/** iOS writes UUIDs in upper case; both cases name the same install. */
export const uuidSchema = z.uuid().toLowerCase();

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Throws `invalid_request` with a message that names each invalid field. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}
