import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  coinTypeSchema,
  MAX_UPLOAD_BYTES,
  scaleRefSchema,
  scanModeSchema,
  type ScanSetup,
} from '../../src/types/scan';
import { ApiError } from '../http/ApiError';
import { parseInput, uuidSchema } from '../http/parseInput';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fieldSize: 256, parts: 16 };

/** Allows for the text fields and the part headers. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;

const scanFormSchema = z.object({
  image: z.instanceof(Buffer, { error: 'expected a file' }),
  mode: scanModeSchema,
  scaleRef: scaleRefSchema,
  coinType: coinTypeSchema.optional(),
  installId: uuidSchema,
  requestId: uuidSchema.optional(),
});

export type ScanUpload = {
  image: Buffer;
  setup: ScanSetup;
  installId: string;
  requestId: string | null;
};

function createPayloadTooLargeError(): ApiError {
  return new ApiError('payload_too_large', `image exceeds MAX_UPLOAD_BYTES ${MAX_UPLOAD_BYTES}`);
}

/** A blank field counts as absent. A value read from a file often ends with a newline. */
function normalizeFieldValue(value: unknown): unknown {
  return typeof value === 'string' ? value.trim() || undefined : value;
}

async function readFormParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const form: Record<string, unknown> = {};
  try {
    // The iterator throws after a truncated file, even when toBuffer() did not.
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      form[part.fieldname] =
        part.type === 'file' ? await part.toBuffer() : normalizeFieldValue(part.value);
    }
    return form;
  } catch (error) {
    // Discards the rest of the body: some clients read no response until they have sent it all.
    request.raw.unpipe().resume();
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createPayloadTooLargeError();
    }
    throw new ApiError(
      'invalid_request',
      'body must be complete multipart/form-data with one file',
    );
  }
}

/** Buffers the multipart body of `POST /identify` in memory and validates its fields. */
export async function readScanUpload(request: FastifyRequest): Promise<ScanUpload> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createPayloadTooLargeError();
  }
  const form = parseInput(scanFormSchema, await readFormParts(request));
  const coinType = form.scaleRef === 'coin' ? (form.coinType ?? null) : null;
  return {
    image: form.image,
    setup: { mode: form.mode, scaleRef: form.scaleRef, coinType },
    installId: form.installId,
    requestId: form.requestId ?? null,
  };
}
