import type { LedgerLine } from '@padel/core/contract/payouts.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

type LedgerLineRowProps = { line: LedgerLine; label: string; detail?: string | null };

export function LedgerLineRow({ line, label, detail }: LedgerLineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatPriceChange } = useFormat();
  const { order, occurredAt, amountTetri } = line;
  const formatDateAndTime = (timestamp: string) =>
    `${formatDate(timestamp, 'shortDayMonth')}, ${formatTime(timestamp)}`;
  return (
    <Stack role="listitem" gap={2} style={styles.line}>
      <Row align="flex-start">
        <Text isFlexible>{label}</Text>
        <Text variant="bodyStrong">{formatPriceChange(amountTetri)}</Text>
      </Row>
      <Row align="flex-start">
        <Text variant="caption" color="textMuted" isFlexible selectable>
          {order
            ? joinDetails(
                t(`statement.orderKinds.${order.kind}`),
                formatDateAndTime(order.startsAt),
              )
            : detail}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateAndTime(occurredAt)}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  line: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
}));
