import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

/** Keeps the tabs under a linked screen from loading and rendering ahead of that screen. */
export function DeferUntilFocus({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused ? children : null;
}
