import type { ReactNode } from 'react';
import { Card, Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { createStyles, PaletteContext } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

type BalanceCardProps = {
  title: string;
  amountTetri: number;
  hint?: string;
  /** Fills its parent's height. */
  isStretched?: boolean;
  children?: ReactNode;
};

/** The dark card of a screen's key amount. */
export function BalanceCard({ title, amountTetri, hint, isStretched, children }: BalanceCardProps) {
  const styles = useStyles();
  const { formatPrice } = useFormat();
  return (
    <PaletteContext value="ink">
      <Card role="group" aria-label={title} style={isStretched && styles.stretched}>
        <Stack gap={2}>
          <Heading variant="bodyStrong">{title}</Heading>
          <Text variant="largeTitle" color={amountTetri < 0 ? 'danger' : 'accent'}>
            {formatPrice(amountTetri)}
          </Text>
          {hint ? (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {children}
      </Card>
    </PaletteContext>
  );
}

/** The amounts that make up a `BalanceCard`'s own. */
export function BalanceBreakdown({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap={8} style={styles.breakdown}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  stretched: { flexGrow: 1, justifyContent: 'space-between' },
  breakdown: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
