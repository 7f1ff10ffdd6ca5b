import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`, and until then the previous or initial value. */
export function useDebouncedValue<Value>(value: Value, delayMs = 250, initialValue = value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
