import type { Dependencies } from '../context.ts';
import type { CodeSender } from '../ports.ts';

const GEORGIA_CALLING_CODE = '+995';

/** Georgian numbers get an SMS, if that provider is configured. All others use Telegram. */
export function combineCodeSenders({
  smsCodeSender,
  telegramCodeSender,
}: Pick<Dependencies, 'smsCodeSender' | 'telegramCodeSender'>): CodeSender | undefined {
  if (!smsCodeSender) return telegramCodeSender;
  return {
    async sendCode(message) {
      const isGeorgian = message.phone.startsWith(GEORGIA_CALLING_CODE);
      const sender = isGeorgian ? smsCodeSender : telegramCodeSender;
      return sender ? sender.sendCode(message) : { status: 'unreachable' };
    },
  };
}
