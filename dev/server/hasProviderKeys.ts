import type { Environment } from '../../server/config/readEnvironment';

export function hasProviderKeys(environment: Environment): boolean {
  return Boolean(environment.SWARMLENS_ANTHROPIC_API_KEY && environment.SWARMLENS_OPENAI_API_KEY);
}
