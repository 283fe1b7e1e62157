import { DEFAULT_LIMITS, parseServerConfig } from './serverConfig';

const KEYS = { SWARMLENS_ANTHROPIC_API_KEY: 'key-a', SWARMLENS_OPENAI_API_KEY: 'key-b' };

describe('parseServerConfig', () => {
  it('needs only the two keys, and listens on loopback by default', () => {
    expect(parseServerConfig(KEYS)).toMatchObject({
      address: { host: '127.0.0.1', port: 3000 },
      anthropic: { apiKey: 'key-a', baseUrl: 'https://api.anthropic.com' },
      openai: { apiKey: 'key-b', baseUrl: 'https://api.openai.com/v1' },
      limits: DEFAULT_LIMITS,
    });
  });

  it('reads each limit from its variable', () => {
    const { limits } = parseServerConfig({
      ...KEYS,
      SWARMLENS_RATE_LIMIT_PER_MINUTE: '5',
      SWARMLENS_MAX_CONCURRENT_SCANS: '6',
      SWARMLENS_DAILY_FREE_SCAN_LIMIT: '0',
      SWARMLENS_TRUSTED_PROXY_HOPS: ' 2 ',
    });

    expect(limits).toMatchObject({
      rateLimitPerMinute: 5,
      maxConcurrentScans: 6,
      dailyFreeScanLimit: 0,
      trustedProxyHops: 2,
    });
  });

  it.each([
    ['SWARMLENS_ANTHROPIC_API_KEY', undefined],
    ['SWARMLENS_OPENAI_API_KEY', ' '],
    ['SWARMLENS_OPENAI_BASE_URL', 'localhost:8080'],
    ['PORT', '70000'],
    ['SWARMLENS_RATE_LIMIT_PER_MINUTE', 'many'],
    ['SWARMLENS_MAX_CONCURRENT_SCANS', '0'],
    ['SWARMLENS_DAILY_FREE_SCAN_LIMIT', '5,000'],
    ['SWARMLENS_TRUSTED_PROXY_HOPS', '1.5'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseServerConfig({ ...KEYS, [name]: value })).toThrow(`${name}:`);
  });
});
