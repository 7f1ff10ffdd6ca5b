import { LIMITS } from '../../limits.ts';

const CURRENCY_AND_SPACING = /gel|lari|₾|ლარი|ლ\.?|лар[иі]|[\s'’]/gi;

/** Returns tetri. "1.050" is `ambiguous`: its separator may group thousands or start the fraction. */
export function parseAmount(text: string): number | 'ambiguous' | undefined {
  const digits = text.replace(CURRENCY_AND_SPACING, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return 'ambiguous';
  const ungroupedDigits = digits.replace(/^(\d{1,3})([.,])(\d{3})(?!\2)(?=[.,])/, '$1$3');
  if (!/^\+?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i.test(ungroupedDigits)) return undefined;
  const amountTetri = Math.round(Number(ungroupedDigits.replace(',', '.')) * 100);
  return amountTetri <= LIMITS.amountTetri ? amountTetri : undefined;
}
