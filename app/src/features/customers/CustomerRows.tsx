import type { OrderSummary } from '@padel/core/contract/orders.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../api/account';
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
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS, TONES, useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import type { Suggestion } from './useCustomerSuggestions';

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
      <Text {...label} style={styles.dateColumn}>
        {t('customers.lastVisit')}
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

/** With `isZeroShown`, a customer who has no debt, money to return or credit shows a zero. */
function CustomerBalance({
  customer,
  isZeroShown,
}: {
  customer: Suggestion;
  isZeroShown?: boolean;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { unpaidTetri = 0, overpaidTetri = 0, shareReturnTetri = 0, creditTetri = 0 } = customer;
  if (unpaidTetri + overpaidTetri + shareReturnTetri + creditTetri === 0)
    return isZeroShown && <Text color="textMuted">{formatPrice(0)}</Text>;
  return (
    <>
      {unpaidTetri > 0 && (
        <StatusText
          color="danger"
          icon={TriangleAlert}
          label={t('customers.owes', { amountTetri: unpaidTetri })}
        />
      )}
      {overpaidTetri > 0 && (
        <StatusText color="warning" label={t('desk.toReturn', { amountTetri: overpaidTetri })} />
      )}
      {shareReturnTetri > 0 && (
        <StatusText
          color="warning"
          label={t('shares.desk.toReturn', { amountTetri: shareReturnTetri })}
        />
      )}
      {creditTetri > 0 && (
        <StatusText color="success" label={t('credit.balance', { creditTetri })} />
      )}
    </>
  );
}

function VisitColumns({
  customer: { lastVisitDate, visitCount, noShowCount },
}: {
  customer: Suggestion;
}) {
  const styles = useStyles();
  const { formatDate, formatDay } = useFormat();
  const today = useToday();
  function formatVisitDate(date: string): string {
    if (date === today) return formatDay(date);
    const year = date.slice(0, 4);
    return `${formatDate(date, 'shortDayMonth')}${today.startsWith(year) ? '' : ` ${year}`}`;
  }
  return (
    <>
      <Text style={styles.dateColumn}>{lastVisitDate ? formatVisitDate(lastVisitDate) : '–'}</Text>
      <Text style={styles.countColumn}>{visitCount}</Text>
      <Text
        variant={noShowCount ? 'bodyStrong' : 'body'}
        color={noShowCount ? 'text' : 'textMuted'}
        style={styles.countColumn}
      >
        {noShowCount}
      </Text>
    </>
  );
}

type CustomerRowProps = RowProps & {
  customer: Suggestion;
  isInTable?: boolean;
  /** Omits the visits, so that several rows fit above a phone's keyboard. */
  isCompact?: boolean;
};

export function CustomerRow({ customer, isInTable, isCompact, ...row }: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const {
    phone,
    isTrusted,
    isBanned,
    lastVisitDate,
    visitCount = 0,
    noShowCount = 0,
    discountPercent = 0,
  } = customer;
  const contactLine = joinDetails(
    phone ? formatPhone(phone) : t('customers.noPhone'),
    isTrusted && t('customers.trusted'),
    discountPercent > 0 && `−${discountPercent}%`,
    isBanned && t('customers.banned'),
  );
  const visitDetails = [
    lastVisitDate && formatDate(lastVisitDate, 'shortDayMonth'),
    visitCount > 0 && t('customers.visitCount', { count: visitCount }),
    noShowCount > 0 && t('customers.noShowCount', { count: noShowCount }),
  ];
  const visitLine = joinDetails(...visitDetails.map((text) => text && text.replace(' ', '\u00A0')));
  return (
    <ContactRow
      {...row}
      contact={customer}
      description={
        isInTable || isCompact || !visitLine ? contactLine : `${contactLine}\n${visitLine}`
      }
      counts={isInTable && <VisitColumns customer={customer} />}
      balance={<CustomerBalance customer={customer} isZeroShown={isInTable} />}
    />
  );
}

export function NewCustomerRow({ isHighlighted, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={isHighlighted && styles.highlighted}>
      <ListRow
        icon={UserPlus}
        color="primary"
        label={t('customers.newCustomer')}
        onPress={onPress}
      />
    </View>
  );
}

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
  dateColumn: { width: 116 },
  countColumn: { width: 76, textAlign: 'right' },
  balanceColumn: { width: 160 },
  balance: { maxWidth: '45%' },
}));
