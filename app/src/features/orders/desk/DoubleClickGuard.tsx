import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../ui/fields/useDebouncedValue';
import { Stack } from '../../../ui/layout/Layout';

const DOUBLE_CLICK_MS = 500;

/**
 * Ignores the pointer just after mounting and after a change of `dueTetri`. Both can put a button that
 * needs no confirmation under the second press of a double click.
 */
export function DoubleClickGuard({
  dueTetri,
  children,
}: {
  dueTetri: number;
  children: ReactNode;
}) {
  const isInert = useDebouncedValue<number | null>(dueTetri, DOUBLE_CLICK_MS, null) !== dueTetri;
  return (
    <Stack gap={16} style={isInert && styles.inert}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
