const GEORGIA_CALLING_CODE = '+995';

/** `phone` is E.164. */
export function isGeorgianPhone(phone: string): boolean {
  return phone.startsWith(GEORGIA_CALLING_CODE);
}

/** Returns the part of an E.164 number that a search `text` names, which is empty if it has a letter. */
export function extractPhoneDigits(text: string): string {
  // A leading 0 or 00 is a dialling prefix, which E.164 omits.
  return /\p{L}/u.test(text) ? '' : text.replace(/\D/g, '').replace(/^0{1,2}(?=\d{7})/, '');
}

/** Whether `text` is the whole of the E.164 `phone`. A Georgian number needs no calling code. */
export function isSamePhone(text: string, phone: string | null): boolean {
  const digits = extractPhoneDigits(text);
  return phone === `+${digits}` || phone === GEORGIA_CALLING_CODE + digits;
}
