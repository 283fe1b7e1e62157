import { EventEmitter, once } from 'node:events';
import { buildFeatureSet } from '../../../server/verdict/buildFeatureSet';
import type { PhotoObservation } from '../../../server/vision/photoObservation';
import {
  ModelReplyError,
  type VisionModel,
  type VisionRequest,
} from '../../../server/vision/visionModel';
import type { FeatureSet } from '../../../src/types/scan';
import { buildObservation } from '../observationBuilder';

/** A fake model whose calls a test can inspect and keep in flight. */
export class ControlledVisionModel implements VisionModel {
  /** Null makes every call fail. */
  observation: PhotoObservation | null = buildObservation();
  readonly calls: { request: VisionRequest; signal: AbortSignal }[] = [];
  private isPaused = false;
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(readonly name: string) {}

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.events.emit('resume');
  }

  async extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet> {
    this.calls.push({ request, signal });
    if (this.isPaused) await once(this.events, 'resume', { signal });
    if (!this.observation) throw new ModelReplyError('refusal');
    return buildFeatureSet(this.name, this.observation, request);
  }
}
