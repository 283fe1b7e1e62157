import type { ApiFailure, ApiResult } from '../../src/types/api';

/** Settles a response that `FakeRoute.holdResponse` keeps pending. */
export type PendingResponse<Value> = {
  respondWith(value: Value): void;
  failWith(failure: ApiFailure): void;
};

/** One route of `FakeApi`. Each scripted response answers one request, in order. */
export class FakeRoute<Request, Value> {
  readonly requests: Request[] = [];
  private readonly responses: Promise<ApiResult<Value>>[] = [];

  constructor(private readonly handleUnscriptedRequest: (request: Request) => ApiResult<Value>) {}

  respondWith(value: Value): void {
    this.holdResponse().respondWith(value);
  }

  failWith(failure: ApiFailure): void {
    this.holdResponse().failWith(failure);
  }

  holdResponse(): PendingResponse<Value> {
    let settle: (result: ApiResult<Value>) => void;
    this.responses.push(new Promise((resolve) => (settle = resolve)));
    return {
      respondWith: (value) => settle({ ok: true, value }),
      failWith: (failure) => settle({ ok: false, failure }),
    };
  }

  async handleRequest(request: Request): Promise<ApiResult<Value>> {
    this.requests.push(request);
    return this.responses.shift() ?? this.handleUnscriptedRequest(request);
  }
}
