import { isGeorgianPhone } from '@padel/core/domain/phones.ts';
import type { Dependencies } from '../context.ts';
import type { CodeSender } from '../ports.ts';

/**
 * Tries SMS, which reaches only Georgian numbers, and then Telegram, until one has sent the code.
 * If none has, it rejects with the first failure, or else reports the number as unreachable.
 */
export function combineCodeSenders({
  smsCodeSender,
  telegramCodeSender,
}: Pick<Dependencies, 'smsCodeSender' | 'telegramCodeSender'>): CodeSender | undefined {
  if (!smsCodeSender) return telegramCodeSender;
  return {
    async sendCode(message) {
      const senders = [
        isGeorgianPhone(message.phone) ? smsCodeSender : undefined,
        telegramCodeSender,
      ];
      const errors: unknown[] = [];
      for (const [index, sender] of senders.filter((item) => item !== undefined).entries()) {
        const result = await sender
          .sendCode(message)
          .catch((error: unknown) => void errors.push(error));
        if (result?.status === 'sent') return index > 0 ? { ...result, isFallback: true } : result;
      }
      if (errors.length > 0) throw errors[0];
      return { status: 'unreachable' };
    },
  };
}
