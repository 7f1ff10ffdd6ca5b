import { formatEditableAmount } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useLanguage } from '../../state/language';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const AMOUNT_PATTERN = /^\d{0,6}(?:[.,]\d{0,2})?$/;

function parseTetri(text: string): number | undefined {
  return /\d/.test(text) ? Math.round(Number(text.replace(',', '.')) * 100) : undefined;
}

/** The user types lari with a point or a comma. `value` is tetri, or `undefined` while empty. */
export function MoneyField({
  label,
  value,
  onChange,
  placeholderTetri,
  ...field
}: FieldProps<number | undefined> & { placeholderTetri?: number }) {
  const [typedText, setTypedText] = useState('');
  const language = useLanguage();
  const formatAmount = (amountTetri: number | undefined) =>
    amountTetri === undefined ? '' : formatEditableAmount(amountTetri, language);

  function handleChange(text: string) {
    if (!AMOUNT_PATTERN.test(text)) return;
    setTypedText(text);
    onChange(parseTetri(text));
  }
  return (
    <TextField
      placeholder={formatAmount(placeholderTetri)}
      {...field}
      label={`${label}, ₾`}
      inputMode="decimal"
      value={parseTetri(typedText) === value ? typedText : formatAmount(value)}
      onChange={handleChange}
    />
  );
}
