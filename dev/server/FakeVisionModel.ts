import { setTimeout as sleep } from 'node:timers/promises';
import { buildFeatureSet } from '../../server/verdict/buildFeatureSet';
import {
  ModelReplyError,
  type VisionModel,
  type VisionRequest,
} from '../../server/vision/visionModel';
import type { FeatureSet } from '../../src/types/scan';
import { buildScriptedObservation } from './buildScriptedObservation';
import type { ScanScript } from './scanScript';

/** Answers from its part of the current script, without looking at the photo. */
export class FakeVisionModel implements VisionModel {
  readonly name: string;

  constructor(
    private readonly scriptKey: 'modelA' | 'modelB',
    private readonly getScript: () => ScanScript,
  ) {
    this.name = scriptKey === 'modelA' ? 'fake-model-a' : 'fake-model-b';
  }

  async extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet> {
    const { sourceRect, latencyMs, [this.scriptKey]: script } = this.getScript();
    await sleep(latencyMs, null, { signal });
    const { call } = script;
    if (call === 'fail') throw new ModelReplyError('scripted_failure');
    const observation = buildScriptedObservation({ ...script, call }, sourceRect, request);
    return buildFeatureSet(this.name, observation, request);
  }
}
