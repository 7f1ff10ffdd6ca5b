import type { ErrorCode, ErrorDetails } from '@padel/core/contract/types.ts';
import type { Refusal } from '@padel/core/domain/refusals.ts';

/** An expected refusal. The client receives `code` and `details` in a problem document. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

export function assertNoRefusal(refusal: Refusal | null): void {
  if (refusal) throw new ApiError(refusal.code, refusal.details);
}

/** `field` names the id that matches nothing that the caller may see. */
export function createNotFoundError(field: string): ApiError {
  return new ApiError('not_found', { field });
}

export function createPayloadTooLargeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', {
    detail: `body must be at most ${maxBytes} bytes`,
    maxMegabytes: maxBytes / 2 ** 20,
  });
}

/** For a rule that a schema cannot check. `message` completes "`field` ...". */
export function createValidationError(field: string, message: string): ApiError {
  return new ApiError('validation_failed', {
    detail: `${field} ${message}`,
    issues: [{ field, code: 'predicate', message }],
  });
}
