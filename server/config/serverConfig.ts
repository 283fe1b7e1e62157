import { z } from 'zod';
import { formatIssues } from '../http/parseInput';
import type { ProviderConfig } from '../vision/visionModel';
import type { Environment } from './readEnvironment';

export type ServerLimits = {
  rateLimitPerMinute: number;
  maxConcurrentScans: number;
  dailyFreeScanLimit: number;
  trustedProxyHops: number;
  /** From the first byte of a request to its last. */
  uploadTimeoutMs: number;
  /** From the arrival of a request to the models' replies; below the app's 30 s timeout. */
  scanDeadlineMs: number;
  /** How long a request waits for a store to confirm a stored subscription. */
  refreshTimeoutMs: number;
};

export const DEFAULT_LIMITS: ServerLimits = {
  rateLimitPerMinute: 30,
  maxConcurrentScans: 32,
  dailyFreeScanLimit: 5000,
  trustedProxyHops: 0,
  uploadTimeoutMs: 20_000,
  scanDeadlineMs: 25_000,
  refreshTimeoutMs: 5000,
};

export type ListenAddress = { host: string; port: number };

export type ServerConfig = {
  address: ListenAddress;
  databasePath: string;
  anthropic: ProviderConfig;
  openai: ProviderConfig;
  limits: ServerLimits;
};

const integerSchema = z.coerce.number({ error: 'expected an integer' }).int();
const textSchema = z.string({ error: 'is required' }).trim().min(1, 'is required');
const baseUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });

const addressSchema = z.object({
  HOST: textSchema.default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
});

const settingsSchema = addressSchema.extend({
  SWARMLENS_DATABASE_PATH: textSchema.default('data/swarmlens.sqlite'),
  SWARMLENS_ANTHROPIC_API_KEY: textSchema,
  SWARMLENS_ANTHROPIC_BASE_URL: baseUrlSchema.default('https://api.anthropic.com'),
  SWARMLENS_ANTHROPIC_MODEL: textSchema.default('claude-sonnet-5-6'),
  SWARMLENS_OPENAI_API_KEY: textSchema,
  SWARMLENS_OPENAI_BASE_URL: baseUrlSchema.default('https://api.openai.com/v1'),
  SWARMLENS_OPENAI_MODEL: textSchema.default('gpt-6.1-terra'),
  SWARMLENS_RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(DEFAULT_LIMITS.rateLimitPerMinute),
  SWARMLENS_MAX_CONCURRENT_SCANS: integerSchema.min(1).default(DEFAULT_LIMITS.maxConcurrentScans),
  SWARMLENS_DAILY_FREE_SCAN_LIMIT: integerSchema.min(0).default(DEFAULT_LIMITS.dailyFreeScanLimit),
  SWARMLENS_TRUSTED_PROXY_HOPS: integerSchema.min(0).default(DEFAULT_LIMITS.trustedProxyHops),
});

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`invalid configuration: ${formatIssues(result.error)}`);
  return result.data;
}

export function parseListenAddress(environment: Environment): ListenAddress {
  const { HOST, PORT } = parseSettings(addressSchema, environment);
  return { host: HOST, port: PORT };
}

/** Throws an error that names every invalid variable, and never its value. */
export function parseServerConfig(environment: Environment): ServerConfig {
  const settings = parseSettings(settingsSchema, environment);
  return {
    address: { host: settings.HOST, port: settings.PORT },
    databasePath: settings.SWARMLENS_DATABASE_PATH,
    anthropic: {
      apiKey: settings.SWARMLENS_ANTHROPIC_API_KEY,
      baseUrl: settings.SWARMLENS_ANTHROPIC_BASE_URL,
      model: settings.SWARMLENS_ANTHROPIC_MODEL,
    },
    openai: {
      apiKey: settings.SWARMLENS_OPENAI_API_KEY,
      baseUrl: settings.SWARMLENS_OPENAI_BASE_URL,
      model: settings.SWARMLENS_OPENAI_MODEL,
    },
    limits: {
      ...DEFAULT_LIMITS,
      rateLimitPerMinute: settings.SWARMLENS_RATE_LIMIT_PER_MINUTE,
      maxConcurrentScans: settings.SWARMLENS_MAX_CONCURRENT_SCANS,
      dailyFreeScanLimit: settings.SWARMLENS_DAILY_FREE_SCAN_LIMIT,
      trustedProxyHops: settings.SWARMLENS_TRUSTED_PROXY_HOPS,
    },
  };
}
