import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../api/account';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { Suggestion } from '../useCustomerSuggestions';
import { BALANCE_COLUMN_WIDTH } from './ContactRow';

export function CustomerTableHeader() {
  const { t } = useTranslation();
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

export function VisitColumns({
  customer: { lastVisitDate, visitCount, noShowCount },
}: {
  customer: Suggestion;
}) {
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

const styles = StyleSheet.create({
  header: { paddingLeft: 12, paddingRight: 42, paddingVertical: 8 },
  dateColumn: { width: 116 },
  countColumn: { width: 76, textAlign: 'right' },
  balanceColumn: { width: BALANCE_COLUMN_WIDTH },
});
