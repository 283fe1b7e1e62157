import Fastify from 'fastify';
import { buildObservation } from '../../dev/server/observationBuilder';
import {
  buildTextReply,
  LoopbackProvider,
  type ProviderName,
} from '../../dev/server/testing/LoopbackProvider';
import { addCleanup, waitUntil } from '../../dev/server/testing/testResources';
import { AnthropicVisionModel } from './AnthropicVisionModel';
import { MODEL_INSTRUCTIONS } from './modelInstructions';
import { OpenAiVisionModel } from './OpenAiVisionModel';
import { queryModel } from './queryModel';
import type { VisionRequest } from './visionModel';

const MODEL_CLASSES = { anthropic: AnthropicVisionModel, openai: OpenAiVisionModel };
const REQUEST: VisionRequest = {
  image: { width: 1000, height: 800, jpegBase64: Buffer.from('/9j/AAAA') },
  setup: { mode: 'insect', scaleRef: 'coin', coinType: 'penny' },
};

/** The real SDK of `name`, pointed at a loopback server. */
async function startModel(name: ProviderName) {
  const provider = await LoopbackProvider.start(name);
  addCleanup(() => provider.close());
  const config = { apiKey: 'configured-key', baseUrl: provider.baseUrl, model: 'test-model' };
  const model = new MODEL_CLASSES[name](config);
  const logLines: string[] = [];
  const { log } = Fastify({ logger: { stream: { write: (line) => logLines.push(line) } } });
  const controller = new AbortController();
  const query = () => queryModel(model, REQUEST, controller.signal, log);
  return { provider, controller, query, getLogEntry: () => JSON.parse(logLines.at(-1)!) };
}

describe.each(['anthropic', 'openai'] as const)('the %s model', (name) => {
  it('converts the reply to measured features', async () => {
    const { query } = await startModel(name);

    expect(await query()).toMatchObject({ model: 'test-model', call: 'termite', lengthMm: 10 });
  });

  it('states the image size and the coin in the prompt', async () => {
    const { provider, query } = await startModel(name);

    await query();

    expect(provider.getBodyText(0)).toMatch(
      /1000 pixels wide and 800 .*\(penny, 19.05 mm across\)/,
    );
  });

  it('takes no key, header or base URL from the environment', async () => {
    const ambientProvider = await LoopbackProvider.start(name);
    addCleanup(() => ambientProvider.close());
    const prefix = name.toUpperCase();
    const secretNames = ['API_KEY', 'AUTH_TOKEN', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID'];
    const replacedEnvironment = jest.replaceProperty(process, 'env', {
      ...Object.fromEntries(secretNames.map((secret) => [`${prefix}_${secret}`, 'ambient'])),
      [`${prefix}_CUSTOM_HEADERS`]: 'X-Custom: ambient\nAuthorization: Bearer ambient',
      [`${prefix}_BASE_URL`]: ambientProvider.baseUrl,
    });
    addCleanup(() => replacedEnvironment.restore());
    const { provider, query } = await startModel(name);

    await query();

    expect(provider.requests[0]?.headers.authorization).toBe('Bearer configured-key');
    expect(JSON.stringify(provider.requests[0]?.headers)).not.toContain('ambient');
  });

  it.each([
    ['invalid JSON', '{"call":'],
    ['an empty object', '{}'],
    ['an unknown call', JSON.stringify({ ...buildObservation(), call: 'beetle' })],
  ])('fails without a retry on %s', async (_title, text) => {
    const { provider, query, getLogEntry } = await startModel(name);
    provider.replies = [buildTextReply(name, text)];

    expect(await query()).toBeNull();
    expect([getLogEntry().reason, provider.requests.length]).toEqual(['invalid_observation', 1]);
  });

  it.each([429, 500, 529])(
    'recovers from one HTTP %i, whatever its Retry-After',
    async (statusCode) => {
      const { provider, query } = await startModel(name);
      provider.replies.unshift({ statusCode, headers: { 'Retry-After': '59' }, body: {} });

      expect((await query())?.call).toBe('termite');
    },
  );

  it.each([
    [429, 2],
    [503, 2],
    [401, 1],
  ])('fails on a lasting HTTP %i after %i requests', async (statusCode, requestCount) => {
    const { provider, query } = await startModel(name);
    provider.replies = [{ statusCode, body: {} }];

    expect(await query()).toBeNull();
    expect(provider.requests).toHaveLength(requestCount);
  });

  it("logs a failure's status code and not its message", async () => {
    const { provider, query, getLogEntry } = await startModel(name);
    provider.replies = [{ statusCode: 400, body: { error: { message: 'bad image /9j/AAAA' } } }];

    await query();

    expect(getLogEntry()).toMatchObject({ model: 'test-model', statusCode: 400 });
    expect(JSON.stringify(getLogEntry())).not.toContain('/9j/');
  });

  it('does not follow a redirect', async () => {
    const { provider, query } = await startModel(name);
    provider.replies = [{ statusCode: 307, headers: { Location: '/elsewhere' }, body: {} }];

    expect(await query()).toBeNull();
    expect(provider.requests.map(({ path }) => path)).not.toContain('/elsewhere');
  });

  it('abandons a stalled body when the signal aborts', async () => {
    const { provider, controller, query, getLogEntry } = await startModel(name);
    provider.replies = [{ isStalled: true, body: null }];

    const features = query();
    await waitUntil(() => provider.requests.length === 1);
    controller.abort('deadline_exceeded');

    expect(await features).toBeNull();
    expect(getLogEntry().reason).toBe('deadline_exceeded');
  });
});

describe('an HTTP 200 reply without an observation', () => {
  const content = [{ type: 'text', text: JSON.stringify(buildObservation()) }];
  const refusal = [{ type: 'message', content: [{ type: 'refusal', refusal: 'No.' }] }];
  const truncation = { status: 'incomplete', incomplete_details: { reason: 'max_output_tokens' } };

  it.each([
    ['anthropic', 'refusal', { stop_reason: 'refusal', content: [] }],
    ['anthropic', 'max_tokens', { stop_reason: 'max_tokens', content }],
    [
      'anthropic',
      'schema_enforcement_failed',
      { stop_reason: 'schema_enforcement_failed', content },
    ],
    ['anthropic', 'no_stop_reason', {}],
    ['openai', 'refusal', { object: 'response', status: 'completed', output: refusal }],
    ['openai', 'max_output_tokens', { object: 'response', ...truncation, output: [] }],
    ['openai', 'no_status', {}],
  ] as const)('fails the %s model with reason %s', async (name, expectedReason, body) => {
    const { provider, query, getLogEntry } = await startModel(name);
    provider.replies = [{ body }];

    expect(await query()).toBeNull();
    expect(getLogEntry().reason).toBe(expectedReason);
  });
});

describe('the request', () => {
  const strictSchema = { type: 'object', additionalProperties: false };

  async function captureRequest(name: ProviderName) {
    const { provider, query } = await startModel(name);
    await query();
    return { ...provider.requests[0], body: JSON.parse(provider.getBodyText(0)) };
  }

  it('asks Anthropic for structured output on the unscaled image', async () => {
    const image = { source: { data: '/9j/AAAA' }, transformations: { oversized_image: 'error' } };

    expect(await captureRequest('anthropic')).toMatchObject({
      path: '/v1/messages',
      headers: { 'content-type': 'application/json' },
      body: {
        model: 'test-model',
        system: MODEL_INSTRUCTIONS,
        output_config: { format: { type: 'json_schema', schema: strictSchema } },
        messages: [{ content: [image, { type: 'text' }] }],
      },
    });
  });

  it('asks OpenAI for structured output on the unscaled image, without storage', async () => {
    const image = { image_url: 'data:image/jpeg;base64,/9j/AAAA', detail: 'original' };

    expect(await captureRequest('openai')).toMatchObject({
      path: '/v1/responses',
      headers: { 'content-type': 'application/json' },
      body: {
        model: 'test-model',
        store: false,
        prompt_cache_options: { mode: 'explicit' },
        instructions: MODEL_INSTRUCTIONS,
        text: { format: { strict: true, schema: strictSchema } },
        input: [{ content: [image, { type: 'input_text' }] }],
      },
    });
  });
});
