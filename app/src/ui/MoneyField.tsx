import { useState } from 'react';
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
  ...field
}: FieldProps<number | undefined> & { placeholder?: string }) {
  const [typedText, setTypedText] = useState('');
  const formattedText = value === undefined ? '' : String(value / 100);

  function handleChange(text: string) {
    if (!AMOUNT_PATTERN.test(text)) return;
    setTypedText(text);
    onChange(parseTetri(text));
  }
  return (
    <TextField
      {...field}
      label={`${label}, ₾`}
      inputMode="decimal"
      value={parseTetri(typedText) === value ? typedText : formattedText}
      onChange={handleChange}
    />
  );
}
