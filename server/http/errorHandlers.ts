import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from './ApiError';

function formatErrorBody({ code, message }: ApiError): string {
  return JSON.stringify({ error: { code, message } });
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'unexpected server error');
}

/** Logs the route pattern and the error code: a URL or a message can hold an install ID or ZIP. */
export function handleRequestError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  const logFields = { route: request.routeOptions.url, code: apiError.code };
  if (apiError.code === 'internal_error') {
    request.log.error({ ...logFields, err: error }, 'request failed');
  } else {
    request.log.info(logFields, 'request refused');
  }
  void reply.status(apiError.statusCode).type('application/json').send(formatErrorBody(apiError));
}

/** Answers a request that Node's HTTP parser gave up on, for which no Fastify reply exists. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  const apiError =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new ApiError('request_timeout', 'request was not received within the upload timeout')
      : new ApiError('invalid_request', 'malformed HTTP request');
  const body = formatErrorBody(apiError);
  const responseLines = [
    `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(responseLines.join('\r\n'));
  socket.destroy();
}
