const GEORGIA_CALLING_CODE = '+995';

/** `phone` is E.164. */
export function isGeorgianPhone(phone: string): boolean {
  return phone.startsWith(GEORGIA_CALLING_CODE);
}
