import type { ErrorCode, ErrorDetails } from '@padel/core/contract/types.ts';
import type { Refusal } from '@padel/core/domain/refusals.ts';
import { i18n } from '../state/language';

export class RequestError extends Error {
  readonly code: ErrorCode | 'network_error' | 'outcome_unknown';
  readonly details: ErrorDetails;

  constructor(code: RequestError['code'], details: ErrorDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  /** The outcome is unknown: a write may or may not have happened, and a retry may succeed. */
  get isTransient(): boolean {
    return (
      this.code === 'network_error' ||
      this.code === 'service_unavailable' ||
      this.code === 'internal_error'
    );
  }
}

export function toRequestError(error: unknown): RequestError {
  return error instanceof RequestError ? error : new RequestError('internal_error');
}

export function translateError({ code, details }: RequestError): string {
  if (details.isAccountDeleted) return i18n.t('deletion.done');
  const text = i18n.t([`errors.${code}`, 'errors.internal_error'], { replace: details });
  return details.operatorContact
    ? `${text} ${i18n.t('auth.operatorContact', { replace: details })}`
    : text;
}

export function translateRefusal(refusal: Refusal | null | undefined): string | undefined {
  return refusal ? translateError(new RequestError(refusal.code, refusal.details)) : undefined;
}
