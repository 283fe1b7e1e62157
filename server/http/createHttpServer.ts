import Fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import type { ServerLimits } from '../config/serverConfig';
import { ApiError } from './ApiError';
import { handleConnectionError, handleRequestError } from './errorHandlers';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const TIMEOUT_CHECKS_PER_UPLOAD = 20;
const SHUTDOWN_MARGIN_MS = 1000;

export type LogStream = { write(line: string): void };

/** Keeps the call sites and drops the message, which can quote client input. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, message: error.code ?? '', stack: frames.join('\n') };
}

/** Lets `close()` wait for requests in flight, but not for keep-alive or stalled connections. */
function addGracefulShutdown(server: FastifyInstance, timeoutMs: number): void {
  let shutdownTimer: ReturnType<typeof setTimeout> | null = null;
  server.addHook('preClose', async () => {
    shutdownTimer = setTimeout(() => server.server.closeAllConnections(), timeoutMs);
  });
  server.addHook('onSend', async (_request, reply) => {
    if (shutdownTimer) reply.header('Connection', 'close');
  });
  server.addHook('onClose', async () => {
    if (shutdownTimer) clearTimeout(shutdownTimer);
  });
}

/** A Fastify instance without routes: timeouts, logging, the error format and shutdown. */
export function createHttpServer(
  limits: ServerLimits,
  logStream: LogStream | null,
): FastifyInstance {
  const server = Fastify({
    logger: logStream ? { stream: logStream, serializers: { err: serializeError } } : false,
    // Fastify's request log holds the URL and the client address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: limits.uploadTimeoutMs,
    http: {
      headersTimeout: limits.uploadTimeoutMs,
      connectionsCheckingInterval: Math.ceil(limits.uploadTimeoutMs / TIMEOUT_CHECKS_PER_UPLOAD),
    },
    // Fastify trusts no proxy when given a number.
    trustProxy: (_address, hopIndex) => hopIndex < limits.trustedProxyHops,
    return503OnClosing: false,
    frameworkErrors: handleRequestError,
    clientErrorHandler: handleConnectionError,
  });
  server.setErrorHandler(handleRequestError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  addGracefulShutdown(server, limits.scanDeadlineMs + SHUTDOWN_MARGIN_MS);
  return server;
}
