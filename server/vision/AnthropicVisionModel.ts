import Anthropic from '@anthropic-ai/sdk';
import type { FeatureSet } from '../../src/types/scan';
import { buildFeatureSet } from '../verdict/buildFeatureSet';
import { encodeRequestBody, IMAGE_PLACEHOLDER } from './encodeRequestBody';
import { buildScanPrompt, MODEL_INSTRUCTIONS } from './modelInstructions';
import { OBSERVATION_JSON_SCHEMA, parseObservation } from './observationFormat';
import {
  MAX_OUTPUT_TOKENS,
  ModelReplyError,
  PROVIDER_FETCH_OPTIONS,
  type ProviderConfig,
  type VisionModel,
  type VisionRequest,
} from './visionModel';

function buildParams(
  model: string,
  request: VisionRequest,
): Anthropic.MessageCreateParamsNonStreaming {
  return {
    model,
    max_tokens: MAX_OUTPUT_TOKENS,
    system: MODEL_INSTRUCTIONS,
    output_config: {
      effort: 'low',
      format: { type: 'json_schema', schema: OBSERVATION_JSON_SCHEMA },
    },
    messages: [
      {
        role: 'user',
        content: [
          {
            type: 'image',
            source: {
              type: 'base64',
              media_type: 'image/jpeg',
              data: IMAGE_PLACEHOLDER,
            },
            // Silent downscaling would displace every coordinate.
            transformations: { oversized_image: 'error' },
          },
          { type: 'text', text: buildScanPrompt(request) },
        ],
      },
    ],
  };
}

export class AnthropicVisionModel implements VisionModel {
  readonly name: string;
  private readonly client: Anthropic;

  constructor({ apiKey, baseUrl, model }: ProviderConfig) {
    this.name = model;
    // The SDK reads an omitted option from the environment, and has no option against this variable.
    delete process.env.ANTHROPIC_CUSTOM_HEADERS;
    this.client = new Anthropic({
      apiKey,
      baseURL: baseUrl,
      maxRetries: 0,
      fetchOptions: PROVIDER_FETCH_OPTIONS,
      webhookKey: null,
      logLevel: 'off',
      openTelemetry: false,
    });
  }

  async extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet> {
    const params = buildParams(this.name, request);
    const options = { ...encodeRequestBody(params, request.image), signal };
    const message = await this.client.messages.create(params, options);
    if (message.stop_reason !== 'end_turn') {
      throw new ModelReplyError(message.stop_reason ?? 'no_stop_reason');
    }
    const replyText = message.content.find((block) => block.type === 'text')?.text ?? '';
    return buildFeatureSet(this.name, parseObservation(replyText), request);
  }
}
