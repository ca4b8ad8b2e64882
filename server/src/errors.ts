import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_grant: 400,
  provider_unavailable: 400,
  invalid_identity: 401,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  invalid_archive: 422,
  rate_limited: 429,
  internal: 500,
  provider_unreachable: 502,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** A refusal whose message is sent and logged, so it must never quote the request. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

interface LibraryError extends Error {
  code?: string;
  statusCode?: number;
}

function toApiError(error: LibraryError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const fields = new Set(error.issues.map((issue) => String(issue.path[0] ?? 'body')));
    return new ApiError('invalid_request', `Missing or invalid: ${[...fields].join(', ')}.`);
  }
  if (error.code === 'ENOSPC' || error.code === 'SQLITE_FULL') {
    return new ApiError('storage_full', 'The server is out of space.');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large', 'The request is too large.');
  if (status === 429) return new ApiError('rate_limited', 'Too many requests. Try again later.');
  if (status < 500) return new ApiError('invalid_request', 'The request could not be read.');
  return new ApiError('internal', 'The server failed. Try again later.');
}

export function sendError(error: LibraryError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toApiError(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ code, stack: error.stack }, message);
  else request.log.info({ code }, message);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ error: code, message });
}
