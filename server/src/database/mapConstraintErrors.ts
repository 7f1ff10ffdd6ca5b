import type { ErrorCode, ErrorDetails } from '@padel/core/contract/types.ts';
import { ApiError } from '../http/ApiError.ts';
import { getViolatedConstraint } from './errors.ts';

/** Returns a `catch` handler that throws the refusal named for a violated constraint, or else the original error. */
export function mapConstraintErrors(
  codeByConstraint: Readonly<Record<string, ErrorCode>>,
  details?: ErrorDetails,
): (error: unknown) => never {
  return (error) => {
    const code = codeByConstraint[getViolatedConstraint(error) ?? ''];
    throw code ? new ApiError(code, details) : error;
  };
}
