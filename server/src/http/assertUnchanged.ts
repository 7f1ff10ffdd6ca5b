import { isDeepStrictEqual } from 'node:util';
import type { Precondition } from '@padel/core/contract/primitives.ts';
import { ApiError, createValidationError } from './ApiError.ts';

function isSameValue(currentValue: unknown, value: unknown): boolean {
  const isTimestamp = currentValue instanceof Date && typeof value === 'string';
  return isDeepStrictEqual(currentValue ?? null, isTimestamp ? new Date(value) : value);
}

/**
 * Throws `value_changed` if a field of `expected` differs from `currentValues`, which are read under
 * the write's lock, named like the body's fields, and limited to what the caller may see. A field
 * that already has its requested value passes, so that the write can be repeated.
 */
export function assertUnchanged(
  currentValues: Readonly<Record<string, unknown>>,
  { expected = {}, ...requestedValues }: Precondition & Readonly<Record<string, unknown>>,
): void {
  const fields = Object.keys(expected).filter((field) => {
    if (!Object.hasOwn(currentValues, field))
      throw createValidationError(
        'expected',
        `must have only the fields ${Object.keys(currentValues).join(', ')}`,
      );
    return ![expected[field], requestedValues[field]].some((value) =>
      isSameValue(currentValues[field], value),
    );
  });
  if (fields.length === 0) return;
  throw new ApiError('value_changed', {
    currentValues: Object.fromEntries(fields.map((field) => [field, currentValues[field]])),
  });
}
