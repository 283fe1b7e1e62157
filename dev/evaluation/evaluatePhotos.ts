import type { Environment } from '../../server/config/readEnvironment';
import { startReleaseServer } from '../../server/startReleaseServer';
import type { IdentifyResponse } from '../../src/types/scan';
import { postScan, type HttpResult } from '../server/testing/apiClient';
import { startLoopbackProviders } from '../server/testing/startLoopbackProviders';
import type { LabelledPhoto } from './readManifest';

export type PhotoOutcome = {
  photo: Omit<LabelledPhoto, 'image'>;
  response: HttpResult<IdentifyResponse>['body'];
  durationMs: number;
};

/** Sends each photo, from a new install, to a private release server with an empty database. */
export async function evaluatePhotos(
  photos: LabelledPhoto[],
  environment: Environment,
  prepareProviders?: (photo: LabelledPhoto) => void,
): Promise<PhotoOutcome[]> {
  const overrides = {
    HOST: '127.0.0.1',
    PORT: '0',
    SWARMLENS_DATABASE_PATH: ':memory:',
    SWARMLENS_RATE_LIMIT_PER_MINUTE: String(photos.length),
    SWARMLENS_DAILY_FREE_SCAN_LIMIT: String(photos.length),
  };
  const server = await startReleaseServer({ ...environment, ...overrides }, null);
  try {
    const outcomes = [];
    for (const photo of photos) {
      prepareProviders?.(photo);
      const { image, mode, scaleRef, coinType } = photo;
      const startTime = performance.now();
      const { body } = await postScan(server.listeningOrigin, { image, mode, scaleRef, coinType });
      outcomes.push({ photo, response: body, durationMs: performance.now() - startTime });
    }
    return outcomes;
  } finally {
    await server.close();
  }
}

/** Like `evaluatePhotos`, with loopback providers that answer with the recorded observations. */
export async function replayPhotos(photos: LabelledPhoto[]): Promise<PhotoOutcome[]> {
  const providers = await startLoopbackProviders();
  try {
    return await evaluatePhotos(photos, providers.environment, (photo) => {
      if (!photo.observationA || !photo.observationB) {
        throw new Error(`${photo.file} needs observationA and observationB, or set both API keys`);
      }
      providers.anthropic.replyWith(photo.observationA);
      providers.openai.replyWith(photo.observationB);
    });
  } finally {
    providers.close();
  }
}
