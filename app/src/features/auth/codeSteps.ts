// The types and options that the phone and code steps share between sign-in and the verification of a Telegram account.
import type { RouteResponse } from '@padel/core/contract/types.ts';
import type { ComponentType, ReactNode } from 'react';
import type { RequestError } from '../../api/RequestError';
import type { MutationOptions } from '../../api/useApiMutation';

export type SentCode = RouteResponse<'POST /auth/phone-codes'> & { isUnconfirmed?: boolean };

/** The screen or sheet around a step. */
export type StepFrame = ComponentType<{
  title: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}>;

/** Returns the code that `error` refers to: an earlier one, or one that may arrive although its send failed. */
export function findPendingCode(error: RequestError | undefined): SentCode | undefined {
  const { phone, retryAfterSeconds, isSent } = error?.details ?? {};
  return typeof phone === 'string'
    ? {
        phone,
        resendAfterSeconds: Number(retryAfterSeconds),
        isFallback: false,
        isUnconfirmed: !isSent,
      }
    : undefined;
}

export function buildCodeRequestOptions(
  onSent: (sentCode: SentCode) => void,
): MutationOptions<'POST /auth/phone-codes'> {
  return {
    onSuccess: onSent,
    // The code that was sent less than a minute ago can still be entered.
    onError: (error) => {
      const pendingCode = findPendingCode(error);
      if (pendingCode && !pendingCode.isUnconfirmed) onSent(pendingCode);
    },
  };
}
