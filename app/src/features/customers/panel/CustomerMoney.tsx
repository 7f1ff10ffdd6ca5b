import type { MoneyLine } from '@padel/core/contract/debts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { describeTransfer } from '../../../components/orderText';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Row, Section, Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

const PAGE_SIZE = 6;

function MoneyRow({ line }: { line: MoneyLine }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const styles = useStyles();
  const { charge, transfer } = line;
  const [date, orderDate] = [line.occurredAt, line.orderStartsAt].map((timestamp) =>
    formatDate(timestamp, 'shortDayMonth'),
  );
  return (
    <Row align="baseline" style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.date}>
        {date}
      </Text>
      <Text isFlexible>
        {charge &&
          (charge.kind === 'product' ? charge.productName : t(`orders.charges.${charge.kind}`))}
        {transfer && joinDetails(describeTransfer(t, transfer), transfer.shareHolderName)}
        {orderDate !== date && <Text color="textMuted">{` · ${orderDate}`}</Text>}
      </Text>
      <Text
        variant="bodyStrong"
        color={transfer?.kind === 'payment' ? 'success' : 'text'}
        style={styles.amount}
      >
        {formatPrice(line.amountTetri)}
      </Text>
    </Row>
  );
}

/** The charges and payments of all the customer's orders. */
export function CustomerMoney(params: { clubId: string; customerId: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const query = useApiList('GET /clubs/:clubId/customers/:customerId/money-lines', {
    params,
    query: { limit: PAGE_SIZE },
  });
  if (query.data?.items.length === 0) return null;
  return (
    <Section title={t('customers.money')}>
      <QueryView query={query} cardCount={1}>
        {({ items, chargedTetri, paidTetri }) => (
          <Stack gap={8} role="group" aria-label={t('customers.money')}>
            {items.map((line) => (
              <MoneyRow key={line.id} line={line} />
            ))}
            <ShowMoreButton query={query} />
            <DetailRow label={t('customers.charged')} value={formatPrice(chargedTetri)} />
            <DetailRow label={t('customers.paid')} value={formatPrice(paidTetri)} color="success" />
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingBottom: 8, borderBottomWidth: 1, borderColor: colors.border },
  date: { width: 56 },
  amount: { flexShrink: 0 },
}));
