import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { type ErrorResponse, errorResponseSchema } from '@ambavi/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal whose `code` and `message` are meant for the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

const CODE_BY_STATUS: Record<number, string> = {
  408: 'request_timeout',
  413: 'body_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

const STATUS_BY_PARSER_ERROR: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

function createClientError(statusCode: number, message: string): HttpError {
  return new HttpError(statusCode, CODE_BY_STATUS[statusCode] ?? 'invalid_request', message);
}

function toErrorResponse({ code, message }: HttpError): ErrorResponse {
  return { error: { code, message } };
}

function toHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.statusCode && error.statusCode < 500) {
    return createClientError(error.statusCode, error.message);
  }
  // The message is left out: it can quote a tile's path or a route's coordinates.
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  request.log.error({ errorName: error.name, code: error.code, stackFrames }, 'unexpected error');
  return new HttpError(500, 'internal_error', 'The server failed to handle the request');
}

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const httpError = toHttpError(error, request);
  reply
    .code(httpError.statusCode)
    .header('cache-control', 'no-store')
    .send(toErrorResponse(httpError));
}

/** Answers input that Node's HTTP parser refused, which never reaches Fastify's error handler. */
export function sendParserError(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const statusCode = STATUS_BY_PARSER_ERROR[error.code ?? ''] ?? 400;
    const statusText = STATUS_CODES[statusCode] ?? '';
    const body = JSON.stringify(toErrorResponse(createClientError(statusCode, statusText)));
    socket.write(
      `HTTP/1.1 ${statusCode} ${statusText}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
