import OpenAI from 'openai';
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

function buildParams(
  model: string,
  request: VisionRequest,
): OpenAI.Responses.ResponseCreateParamsNonStreaming {
  return {
    model,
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
            image_url: `data:image/jpeg;base64,${IMAGE_PLACEHOLDER}`,
            // Any other detail level downscales, which would displace every coordinate.
            detail: 'original',
          },
          { type: 'input_text', text: buildScanPrompt(request) },
        ],
      },
    ],
  };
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
      fetchOptions: PROVIDER_FETCH_OPTIONS,
      adminAPIKey: null,
      organization: null,
      project: null,
      webhookSecret: null,
      logLevel: 'off',
    });
  }

  async extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet> {
    const params = buildParams(this.name, request);
    const options = { ...encodeRequestBody(params, request.image), signal };
    const response = await this.client.responses.create(params, options);
    return buildFeatureSet(this.name, parseObservation(getReplyText(response)), request);
  }
}
