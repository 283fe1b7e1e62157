import type { FastifyBaseLogger } from 'fastify';
import type { FeatureSet } from '../../src/types/scan';
import { raceWithSignal } from '../async/raceWithSignal';
import { ModelReplyError, type VisionModel, type VisionRequest } from './visionModel';

/** A provider's error message can quote the request, so only these fields are logged. */
function describeFailure(error: unknown): { reason: string; statusCode?: number } {
  if (error instanceof ModelReplyError) return { reason: error.reason };
  const { status } = error as { status?: number };
  return status ? { reason: 'http_error', statusCode: status } : { reason: 'no_response' };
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
    // An SDK that waits out a Retry-After header notices the signal only afterwards.
    const features = await raceWithSignal(model.extractFeatures(request, signal), signal);
    log.info(getLogFields(), 'model answered');
    return features;
  } catch (error) {
    const failure = signal.aborted ? { reason: signal.reason as string } : describeFailure(error);
    log.warn({ ...getLogFields(), ...failure }, 'model failed');
    return null;
  }
}
