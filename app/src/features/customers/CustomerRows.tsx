import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { OrderSummary } from '@padel/core/contract/orders.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOrderStatus } from '../../components/calendarEntryText';
import {
  type CustomerContact,
  formatCustomerName,
  getCustomerContact,
} from '../../components/customerText';
import { describeOrderSubject } from '../../components/orderText';
import { Avatar } from '../../ui/Avatar';
import { Row, Stack } from '../../ui/layout/Layout';
import { ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS, TONES, useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

type RowProps = { isHighlighted?: boolean; onPress: () => unknown };

type ContactRowProps = RowProps & {
  contact: CustomerContact;
  description: string;
  balance: ReactNode;
  /** The figures under a `CustomerTableHeader`. */
  counts?: ReactNode;
};

function ContactRow({
  contact,
  description,
  balance,
  counts,
  isHighlighted,
  onPress,
}: ContactRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={isHighlighted && styles.highlighted}>
      <ListRow
        leading={
          <View aria-hidden>
            <Avatar user={{ id: contact.id, displayName: contact.name }} size={36} />
          </View>
        }
        label={formatCustomerName(t, contact)}
        isStrong
        description={description}
        badge={!isWide && balance}
        trailing={
          isWide && (
            <>
              {counts}
              <Stack
                gap={0}
                align="flex-end"
                style={counts ? styles.balanceColumn : styles.balance}
              >
                {balance}
              </Stack>
            </>
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

export function CustomerTableHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = { variant: 'caption', color: 'textMuted' } as const;
  return (
    <Row aria-hidden gap={12} style={styles.header}>
      <Text {...label} isFlexible>
        {t('customers.customer')}
      </Text>
      <Text {...label} style={styles.countColumn}>
        {t('customers.visits')}
      </Text>
      <Text {...label} style={styles.countColumn}>
        {t('customers.noShows')}
      </Text>
      <Stack align="flex-end" style={styles.balanceColumn}>
        <Text {...label}>{t('customers.balance')}</Text>
      </Stack>
    </Row>
  );
}

export function CustomerRow({
  customer,
  isInTable,
  ...row
}: RowProps & { customer: CustomerSummary; isInTable?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phone, isTrusted, isBanned, unpaidTetri, overpaidTetri } = customer;
  return (
    <ContactRow
      {...row}
      contact={customer}
      description={joinDetails(
        phone ? formatPhone(phone) : t('customers.noPhone'),
        isTrusted && t('customers.trusted'),
        isBanned && t('customers.banned'),
      )}
      counts={
        isInTable && (
          <>
            <Text style={styles.countColumn}>{customer.visitCount}</Text>
            <Text
              variant={customer.noShowCount > 0 ? 'bodyStrong' : 'body'}
              color={customer.noShowCount > 0 ? 'text' : 'textMuted'}
              style={styles.countColumn}
            >
              {customer.noShowCount}
            </Text>
          </>
        )
      }
      balance={
        <>
          {unpaidTetri > 0 && (
            <Text variant="bodyStrong" color="danger">
              {t('customers.owes', { amountTetri: unpaidTetri })}
            </Text>
          )}
          {overpaidTetri > 0 && (
            <Text variant="bodyStrong" color="warning">
              {t('desk.toReturn', { amountTetri: overpaidTetri })}
            </Text>
          )}
        </>
      }
    />
  );
}

/** An order under "Unpaid" or "Money to return". */
export function ClubOrderRow({ order, ...row }: RowProps & { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useFormat();
  const { status, tone } = describeOrderStatus(t, order);
  const lines = [
    joinDetails(describeOrderSubject(t, order), formatDayAndTimeRange(order)),
    describeReturns(
      t,
      order.pendingReturns.filter(({ receivedBy }) => receivedBy !== 'club'),
    ),
  ];
  return (
    <ContactRow
      {...row}
      contact={getCustomerContact(order)}
      description={lines.filter(Boolean).join('\n')}
      balance={
        <Text variant="bodyStrong" color={TONES[tone].color}>
          {status}
        </Text>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  highlighted: { borderRadius: RADIUS.control, backgroundColor: colors.primarySubtle },
  header: { paddingLeft: 12, paddingRight: 42, paddingVertical: 8 },
  countColumn: { width: 84, textAlign: 'right' },
  balanceColumn: { width: 200 },
  balance: { maxWidth: '45%' },
}));
