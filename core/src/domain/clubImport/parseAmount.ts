import { LIMITS } from '../../limits.ts';

const CURRENCY_AND_SPACING = /gel|lari|₾|ლარი|ლ\.?|лар[иі]|[\s'’]/gi;
/** "40 40" is two amounts, whereas "1 050" is one. */
const SECOND_AMOUNT = /\d(?:\s+(?!\d{3}(?!\d))|\s*(?:₾|[^\P{L}e]\p{L}*)\.?\s*)\d/iu;

/** Returns tetri. "1.050" is `ambiguous`: its separator may group thousands or start the fraction. */
export function parseAmount(text: string): number | 'ambiguous' | undefined {
  if (SECOND_AMOUNT.test(text)) return undefined;
  const digits = text.replace(CURRENCY_AND_SPACING, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return 'ambiguous';
  const ungroupedDigits = digits.replace(/^(\d{1,3})([.,])(\d{3})(?!\2)(?=[.,])/, '$1$3');
  if (!/^\+?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i.test(ungroupedDigits)) return undefined;
  const amountTetri = Math.round(Number(ungroupedDigits.replace(',', '.')) * 100);
  return amountTetri <= LIMITS.amountTetri ? amountTetri : undefined;
}
