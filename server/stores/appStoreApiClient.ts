import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import type { AppStoreConfig } from './storeConfig';
import type { StoreRequestOptions } from './storeRequest';

/** The library's other environments, Xcode and LocalTesting, skip signature checks. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const BASE_URLS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Overrides the library's transport, which has no timeout. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly options: StoreRequestOptions;

  constructor(
    config: AppStoreConfig,
    environment: SignedEnvironment,
    options: StoreRequestOptions,
  ) {
    super(config.privateKey, config.keyId, config.issuerId, config.bundleId, environment);
    this.baseUrl = BASE_URLS[environment];
    this.options = options;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): LibraryResponse {
    const url = `${this.baseUrl}${path}?${query.toString()}`;
    const signal = AbortSignal.timeout(this.options.timeoutMs);
    // The library declares a node-fetch Response, but reads only `ok`, `status` and `json()`.
    return this.options.fetch(url, { method, body, headers, signal }) as unknown as LibraryResponse;
  }
}
