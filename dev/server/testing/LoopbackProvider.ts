import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PhotoObservation } from '../../../server/vision/photoObservation';
import { buildObservation } from '../observationBuilder';

export type ProviderName = 'anthropic' | 'openai';

type ProviderReply = {
  body: unknown;
  statusCode?: number;
  headers?: Record<string, string>;
  delayMs?: number;
  /** Sends the headers and the start of the body, and never the rest. */
  isStalled?: boolean;
};

type ProviderRequest = { path: string; headers: IncomingHttpHeaders; chunks: Buffer[] };

/** A successful response of `provider` whose output is `text`. */
export function buildTextReply(provider: ProviderName, text: string): ProviderReply {
  const anthropicContent = [
    { type: 'thinking', thinking: '', signature: 'signature' },
    { type: 'text', text },
  ];
  const openaiOutput = [
    { type: 'reasoning', summary: [] },
    { type: 'message', content: [{ type: 'output_text', text }] },
  ];
  return {
    body:
      provider === 'anthropic'
        ? { stop_reason: 'end_turn', content: anthropicContent }
        : { object: 'response', status: 'completed', output: openaiOutput },
  };
}

/** An HTTP server on 127.0.0.1 that a provider's real SDK can call. */
export class LoopbackProvider {
  /** Consumed one per request; the last one repeats. */
  replies: ProviderReply[] = [];
  readonly requests: ProviderRequest[] = [];
  private readonly server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk: Buffer) => chunks.push(chunk));
    request.on('end', () => {
      this.requests.push({ path: request.url ?? '', headers: request.headers, chunks });
      void this.sendReply(response);
    });
  });

  private constructor(readonly name: ProviderName) {
    this.replyWith(buildObservation());
  }

  static async start(name: ProviderName): Promise<LoopbackProvider> {
    const provider = new LoopbackProvider(name);
    await once(provider.server.listen(0, '127.0.0.1'), 'listening');
    return provider;
  }

  get baseUrl(): string {
    const { port } = this.server.address() as AddressInfo;
    return `http://127.0.0.1:${port}${this.name === 'openai' ? '/v1' : ''}`;
  }

  replyWith(observation: PhotoObservation, delayMs = 0): void {
    this.replies = [{ ...buildTextReply(this.name, JSON.stringify(observation)), delayMs }];
  }

  getBodyText(requestIndex: number): string {
    return Buffer.concat(this.requests[requestIndex]?.chunks ?? []).toString();
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private async sendReply(response: ServerResponse): Promise<void> {
    const reply = this.replies.length > 1 ? this.replies.shift() : this.replies[0];
    if (!reply) throw new Error(`loopback provider ${this.name} has no reply`);
    if (reply.delayMs) await sleep(reply.delayMs, null, { ref: false });
    response.writeHead(reply.statusCode ?? 200, {
      'Content-Type': 'application/json',
      ...reply.headers,
    });
    if (reply.isStalled) response.write('{');
    else response.end(JSON.stringify(reply.body));
  }
}
