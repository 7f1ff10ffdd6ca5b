import { STATUS_CODES } from 'node:http';
import { errorStatuses } from '@padel/core/contract/index.ts';
import type { Problem } from '@padel/core/contract/types.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { ApiError, createPayloadTooLargeError } from './ApiError.ts';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return createPayloadTooLargeError(request.routeOptions.bodyLimit);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('malformed_request', { detail: error.message });
  // Other properties of a database error can quote row values, which may be personal data.
  request.log.error({ error: { code: error.code, stack: error.stack } }, 'request failed');
  return new ApiError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

/** Answers with an RFC 9457 problem document. */
export function handleError(
  { operator }: Config,
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, details } = toApiError(error, request);
  const status = errorStatuses[code];
  const problem: Problem = { ...details, title: STATUS_CODES[status] ?? code, status, code };
  if (code === 'account_suspended' || code === 'phone_account_suspended')
    problem.operatorContact = operator.email ?? operator.name;
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .code(status)
    .type('application/problem+json')
    .header('cache-control', 'no-store')
    .send(problem);
}
