import OpenAI from 'openai';
import type { FeatureSet } from '../../src/types/scan';
import { buildFeatureSet } from '../verdict/buildFeatureSet';
import { buildScanPrompt, MODEL_INSTRUCTIONS } from './modelInstructions';
import { OBSERVATION_JSON_SCHEMA, parseObservation } from './observationFormat';
import {
  MAX_OUTPUT_TOKENS,
  ModelReplyError,
  type ProviderConfig,
  type VisionModel,
  type VisionRequest,
} from './visionModel';

function getReplyText(response: OpenAI.Responses.Response): string {
  if (response.status !== 'completed') {
    throw new ModelReplyError(
      response.incomplete_details?.reason ?? response.status ?? 'no_status',
    );
  }
  const isRefusal = response.output.some(
    (item) => item.type === 'message' && item.content.some((part) => part.type === 'refusal'),
  );
  if (isRefusal) throw new ModelReplyError('refusal');
  return response.output_text;
}

export class OpenAiVisionModel implements VisionModel {
  readonly name: string;
  private readonly client: OpenAI;

  constructor({ apiKey, baseUrl, model }: ProviderConfig) {
    this.name = model;
    // The SDK reads an omitted option from the environment, and has no option against this variable.
    delete process.env.OPENAI_CUSTOM_HEADERS;
    this.client = new OpenAI({
      apiKey,
      baseURL: baseUrl,
      maxRetries: 0,
      adminAPIKey: null,
      organization: null,
      project: null,
      webhookSecret: null,
      logLevel: 'off',
    });
  }

  async extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet> {
    const response = await this.client.responses.create(
      {
        model: this.name,
        // The provider's defaults store the response and cache the prompt, photo included.
        store: false,
        prompt_cache_options: { mode: 'explicit' },
        max_output_tokens: MAX_OUTPUT_TOKENS,
        reasoning: { effort: 'low' },
        instructions: MODEL_INSTRUCTIONS,
        text: {
          format: {
            type: 'json_schema',
            name: 'photo_observation',
            strict: true,
            schema: OBSERVATION_JSON_SCHEMA,
          },
        },
        input: [
          {
            role: 'user',
            content: [
              {
                type: 'input_image',
                image_url: `data:image/jpeg;base64,${request.image.jpegBase64}`,
                // Any other detail level downscales, which would displace every coordinate.
                detail: 'original',
              },
              { type: 'input_text', text: buildScanPrompt(request) },
            ],
          },
        ],
      },
      { signal },
    );
    return buildFeatureSet(this.name, parseObservation(getReplyText(response)), request);
  }
}
