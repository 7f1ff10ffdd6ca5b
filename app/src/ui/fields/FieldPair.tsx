import type { ReactElement } from 'react';
import { Row, Stack } from '../layout/Layout';
import { useIsWide } from '../theme';

/** Two fields side by side on a wide window, and one under the other on a phone. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }) {
  if (!useIsWide()) return children;
  return (
    <Row align="flex-start" gap={12}>
      <Stack isFlexible>{children[0]}</Stack>
      <Stack isFlexible>{children[1]}</Stack>
    </Row>
  );
}
