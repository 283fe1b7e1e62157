import type { FastifyBaseLogger } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FeatureSet } from '../../src/types/scan';
import { ModelReplyError, type VisionModel, type VisionRequest } from './visionModel';

const RETRY_DELAY_MS = 400;

/** A provider's error message can quote the request, so only these fields are logged. */
type ModelFailure = { reason: string; statusCode?: number };

function describeFailure(error: unknown): ModelFailure {
  if (error instanceof ModelReplyError) return { reason: error.reason };
  const { status } = error as { status?: number };
  return status ? { reason: 'http_error', statusCode: status } : { reason: 'no_response' };
}

function isTransient({ reason, statusCode = 0 }: ModelFailure): boolean {
  return reason === 'no_response' || statusCode === 408 || statusCode === 429 || statusCode >= 500;
}

/**
 * The SDKs' own retry is off: OpenAI's sleeps for any Retry-After and ignores the signal, which
 * would keep the photo in memory long after the response.
 */
async function extractWithOneRetry(
  model: VisionModel,
  request: VisionRequest,
  signal: AbortSignal,
): Promise<FeatureSet> {
  try {
    return await model.extractFeatures(request, signal);
  } catch (error) {
    if (!isTransient(describeFailure(error))) throw error;
    await sleep(RETRY_DELAY_MS, null, { signal });
    return model.extractFeatures(request, signal);
  }
}

/** Resolves to null when the model fails or `signal` aborts. */
export async function queryModel(
  model: VisionModel,
  request: VisionRequest,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Promise<FeatureSet | null> {
  const startTime = performance.now();
  const getLogFields = (): object => ({
    model: model.name,
    durationMs: Math.round(performance.now() - startTime),
  });
  try {
    const features = await extractWithOneRetry(model, request, signal);
    log.info(getLogFields(), 'model answered');
    return features;
  } catch (error) {
    const failure = signal.aborted ? { reason: signal.reason as string } : describeFailure(error);
    log.warn({ ...getLogFields(), ...failure }, 'model failed');
    return null;
  }
}
