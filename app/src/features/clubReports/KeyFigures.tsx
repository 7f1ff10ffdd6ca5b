import type { CustomerFilter } from '@padel/core/domain/customers.ts';
import { formatDecimal, formatHourCount, joinDetails } from '@padel/core/i18n/format.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useLanguage } from '../../state/language';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { Change } from './Change';
import { type ComparedReports, sumOccupancy, sumRevenue } from './reportTotals';

type KeyFigureProps = {
  label: string;
  value: string;
  caption: string | undefined;
  color?: ColorName;
  change?: ReactNode;
  onPress?: () => void;
};

function KeyFigure({ label, value, caption, color, change, onPress }: KeyFigureProps) {
  const isWide = useIsWide();
  const card = (
    <Card role="group" aria-label={label} gap={2} padding={isWide ? 16 : 12} style={styles.card}>
      <Row gap={0} align="flex-start">
        <Text variant="captionStrong" color="textMuted" isFlexible>
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />}
      </Row>
      <Row gap={0} columnGap={8} isWrapping>
        <Text variant={isWide ? 'largeTitle' : 'title'} color={color}>
          {value}
        </Text>
        {change}
      </Row>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Card>
  );
  if (!onPress) return <View style={styles.figure}>{card}</View>;
  return (
    <Touchable
      aria-label={joinDetails(label, value, caption)}
      onPress={onPress}
      style={styles.figure}
    >
      {card}
    </Touchable>
  );
}

export function KeyFigures({
  clubId,
  report,
  previousReport,
}: ComparedReports & { clubId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPrice } = useFormat();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const totals = useApiQuery('GET /clubs/:clubId/customer-totals', { params: { clubId } }).data;
  const openCustomers = (customerFilter: CustomerFilter) =>
    updateParams({ section: 'customers', customerFilter });
  const formatHours = (minutes: number) => formatHourCount(minutes, language);
  const formatHoursWithUnit = (minutes: number) =>
    t('clubReport.hours', { hours: formatHours(minutes) });
  const describePrevious = (value: number | undefined, formatValue: (value: number) => string) =>
    value === undefined ? undefined : t('clubReport.was', { value: formatValue(value) });

  const revenueTetri = sumRevenue(report);
  const previousTetri = previousReport && sumRevenue(previousReport);
  const { percent = 0, bookedMinutes, availableMinutes } = sumOccupancy(report.occupancy);
  const previousMinutes = previousReport && sumOccupancy(previousReport.occupancy).bookedMinutes;
  return (
    <Row gap={12} align="stretch" isWrapping>
      <KeyFigure
        label={t('clubReport.revenue')}
        value={formatPrice(revenueTetri)}
        change={<Change value={revenueTetri} previousValue={previousTetri} />}
        caption={describePrevious(previousTetri, formatPrice)}
      />
      <KeyFigure
        label={t('clubReport.occupancy')}
        value={`${formatDecimal(percent, 1, language)}%`}
        change={
          <Change
            value={bookedMinutes}
            previousValue={previousMinutes}
            formatDifference={formatHoursWithUnit}
          />
        }
        caption={joinDetails(
          t('clubReport.bookedHours', {
            booked: formatHours(bookedMinutes),
            available: formatHours(availableMinutes),
          }),
          describePrevious(previousMinutes, formatHours)?.replace(' ', '\u00A0'),
        )}
      />
      <KeyFigure
        label={t('clubReport.unpaid')}
        value={totals ? formatPrice(totals.unpaidTetri) : '–'}
        color={totals?.unpaidTetri ? 'danger' : undefined}
        caption={totals && t('clubReport.customersNow', { count: totals.owingCount })}
        onPress={() => openCustomers('owing')}
      />
      {totals && totals.creditTetri > 0 && (
        <KeyFigure
          label={t('clubReport.creditOutstanding')}
          value={formatPrice(totals.creditTetri)}
          caption={t('clubReport.customersNow', { count: totals.withCreditCount })}
          onPress={() => openCustomers('withCredit')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 136 },
  card: { flexGrow: 1 },
});
