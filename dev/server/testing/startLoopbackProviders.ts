import { LoopbackProvider } from './LoopbackProvider';

export type LoopbackProviders = {
  anthropic: LoopbackProvider;
  openai: LoopbackProvider;
  /** Points the release server at both providers, on a free port. */
  environment: Record<string, string>;
  close(): void;
};

export async function startLoopbackProviders(): Promise<LoopbackProviders> {
  const anthropic = await LoopbackProvider.start('anthropic');
  const openai = await LoopbackProvider.start('openai');
  return {
    anthropic,
    openai,
    environment: {
      PORT: '0',
      SWARMLENS_ANTHROPIC_API_KEY: 'loopback-anthropic-key',
      SWARMLENS_ANTHROPIC_BASE_URL: anthropic.baseUrl,
      SWARMLENS_OPENAI_API_KEY: 'loopback-openai-key',
      SWARMLENS_OPENAI_BASE_URL: openai.baseUrl,
    },
    close() {
      anthropic.close();
      openai.close();
    },
  };
}
