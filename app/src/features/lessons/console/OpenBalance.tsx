import { hasAmount, splitAmountDue, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { OrderRow } from '../../orders/OrderRow';
import { CashButton, getCoachCashTetri } from './CashButton';

const BALANCE_STYLES = {
  overpaid: { icon: Undo2, color: 'warning' },
  unpaid: { icon: Wallet, color: 'danger' },
} as const;

/** The sum that the coach has to return or to collect, with its orders in a sheet. Hidden while it is 0. */
export function OpenBalance({ balanceStatus }: { balanceStatus: keyof typeof BALANCE_STYLES }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatPrice } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  // Any page of overpaid orders may hold only what the club or the bank returns.
  const query = useApiList(
    'GET /me/coach/orders',
    { query: { balanceStatus } },
    { shouldLoadAll: balanceStatus === 'overpaid' },
  );
  const balances = (query.data?.items ?? [])
    .map((order) => ({ order, amountTetri: getCoachCashTetri(order) }))
    .filter(hasAmount);
  const title = t(`coachConsole.money.${balanceStatus}`);
  const { icon, color } = BALANCE_STYLES[balanceStatus];
  return (
    <>
      {balances.length > 0 && (
        <ListCard>
          <ListRow
            icon={icon}
            label={title}
            trailing={
              <Text variant="bodyStrong" color={color}>
                {formatPrice(Math.abs(sumAmounts(balances))) + (query.data?.nextCursor ? '+' : '')}
              </Text>
            }
            onPress={() => setIsOpen(true)}
          />
        </ListCard>
      )}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {balances.map(({ order, amountTetri }) => (
            <OrderRow
              key={order.id}
              order={{ ...order, ...splitAmountDue(amountTetri) }}
              description={formatName({ displayName: order.customerName })}
              onPress={() =>
                order.kind === 'enrollment'
                  ? navigation.navigate('TaughtEnrollment', { enrollmentId: order.id })
                  : navigation.navigate('TaughtLesson', { lessonId: order.id })
              }
            >
              <ButtonRow padding={8}>
                <CashButton order={order} variant="subtle" />
              </ButtonRow>
            </OrderRow>
          ))}
          {balances.length === 0 && (
            <EmptyState icon={CircleCheck} title={t('coachConsole.money.settled')} />
          )}
          <ShowMoreButton query={query} />
        </Sheet>
      )}
    </>
  );
}
