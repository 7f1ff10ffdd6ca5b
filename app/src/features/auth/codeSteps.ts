// The types and options that the phone and code steps share between sign-in and the verification of a Telegram account.
import type { RouteResponse } from '@padel/core/contract/types.ts';
import type { ComponentType, ReactNode } from 'react';
import type { MutationOptions } from '../../api/useApiMutation';

export type SentCode = RouteResponse<'POST /auth/phone-codes'>;

/** The screen or sheet around a step. */
export type StepFrame = ComponentType<{
  title: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}>;

export function buildCodeRequestOptions(
  onSent: (sentCode: SentCode) => void,
): MutationOptions<'POST /auth/phone-codes'> {
  return {
    onSuccess: onSent,
    // The code that was sent less than a minute ago can still be entered.
    onError: ({ code, details }) => {
      if (code === 'code_resend_too_soon')
        onSent({
          phone: String(details.phone),
          resendAfterSeconds: Number(details.retryAfterSeconds),
        });
    },
  };
}
