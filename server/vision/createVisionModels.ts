import type { ServerConfig } from '../config/serverConfig';
import { AnthropicVisionModel } from './AnthropicVisionModel';
import { OpenAiVisionModel } from './OpenAiVisionModel';
import type { VisionModelPair } from './visionModel';

export function createVisionModels({ anthropic, openai }: ServerConfig): VisionModelPair {
  return { modelA: new AnthropicVisionModel(anthropic), modelB: new OpenAiVisionModel(openai) };
}
