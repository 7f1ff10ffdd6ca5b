import type { MoneyLine } from '@padel/core/contract/debts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { describeTransfer, formatProductLine } from '../../../components/texts/orderText';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Section, Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormat } from '../../../ui/useFormat';

const PAGE_SIZE = 6;

function describeCharge(
  t: TFunction,
  { kind, productName, quantity }: NonNullable<MoneyLine['charge']>,
): string {
  return kind === 'product'
    ? formatProductLine({ name: productName ?? '', quantity: Math.abs(quantity ?? 1) })
    : t(`orders.charges.${kind}`);
}

function MoneyRow({ line, onPress }: { line: MoneyLine; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const styles = useStyles();
  const { charge, transfer } = line;
  const [date, orderDate] = [line.occurredAt, line.orderStartsAt].map((timestamp) =>
    formatDate(timestamp, 'shortDayMonth'),
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.date}>
        {date}
      </Text>
      <Stack gap={0} isFlexible>
        <Text>
          {charge && describeCharge(t, charge)}
          {transfer && joinDetails(describeTransfer(t, transfer), transfer.shareHolderName)}
        </Text>
        {orderDate !== date && (
          <Text variant="caption" color="textMuted">
            {t('customers.orderDate', { date: orderDate })}
          </Text>
        )}
      </Stack>
      <Text
        variant="bodyStrong"
        color={transfer?.kind === 'payment' ? 'success' : 'text'}
        style={styles.amount}
      >
        {formatPrice(line.amountTetri)}
      </Text>
    </Touchable>
  );
}

type CustomerMoneyProps = {
  clubId: string;
  customerId: string;
  onOpenOrder: (order: { id: string }) => void;
};

/** The charges and payments of the customer's orders. */
export function CustomerMoney({ onOpenOrder, ...params }: CustomerMoneyProps) {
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
            <Stack gap={0}>
              {items.map((line) => (
                <MoneyRow
                  key={line.id}
                  line={line}
                  onPress={() => onOpenOrder({ id: line.orderId })}
                />
              ))}
            </Stack>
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
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  date: { width: 56 },
  amount: { flexShrink: 0 },
}));
