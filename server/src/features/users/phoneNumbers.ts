import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { ApiError } from '../../http/ApiError.ts';

const DEFAULT_REGION = 'GE';

/** Returns `text` in E.164, or `undefined` if it is not a valid number. */
export function parsePhone(text: string): string | undefined {
  // A number copied from a contact card is wrapped in invisible directional marks.
  const phone = parsePhoneNumberFromString(text.replace(/\p{Cf}/gu, ''), DEFAULT_REGION);
  return phone?.isValid() ? phone.number : undefined;
}

export function normalizePhone(text: string, field = 'phone'): string {
  const phone = parsePhone(text);
  if (!phone) throw new ApiError('invalid_phone', { field });
  return phone;
}
