import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubOrders } from '../../../api/useClubOrders';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS, TONES } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

const MAX_DATE_COUNT = 3;

type DebtNoticeProps = {
  clubId: string;
  customerId: string;
  title: string;
  /** The order whose panel shows the notice. */
  excludedOrderId?: string;
  action: ReactNode;
};

/** Names the latest dates of a customer's unpaid orders. */
export function DebtNotice({
  clubId,
  customerId,
  title,
  excludedOrderId,
  action,
}: DebtNoticeProps) {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const styles = useStyles();
  const orders = useClubOrders(clubId, { customerId, balanceStatus: 'unpaid' }).data?.items ?? [];
  const days = orders
    .filter(({ id }) => id !== excludedOrderId)
    .map(({ startsAt }) => formatShortDay(startsAt).replace(' ', '\u00A0'));
  const dates = [...new Set(days)];
  return (
    <Row padding={12} isWrapping style={styles.notice}>
      <Row style={styles.summary}>
        <Icon icon={TriangleAlert} color="danger" />
        <Stack gap={0} isFlexible>
          <Text variant="bodyStrong" color="danger">
            {title}
          </Text>
          {dates.length > 0 && (
            <Text variant="caption" color="danger">
              {t('debts.dates', { dates: dates.slice(0, MAX_DATE_COUNT).join(', ') })}
              {dates.length > MAX_DATE_COUNT && '…'}
            </Text>
          )}
        </Stack>
      </Row>
      {action}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { borderRadius: RADIUS.control, backgroundColor: colors[TONES.danger.background] },
  summary: { flexGrow: 1, flexBasis: 200 },
}));
