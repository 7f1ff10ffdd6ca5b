import type { ImportRow } from '@padel/core/contract/clubImport.ts';
import { formatPhone, formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Card, Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

const RESULT_STYLES = {
  new: { tone: 'success', issueColor: 'warning' },
  skipped: { tone: 'neutral', issueColor: 'textMuted' },
  error: { tone: 'danger', issueColor: 'danger' },
} as const;

type ImportRowCardProps = { row: ImportRow; courtName: string | undefined };

export function ImportRowCard({
  row: { rowNumber, result, issue, booking },
  courtName,
}: ImportRowCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const { tone, issueColor } = RESULT_STYLES[result];
  const label = t('bookingImport.row', { rowNumber });
  return (
    <Card role="group" aria-label={label} gap={4} padding={12}>
      <Row isWrapping>
        <Badge tone={tone} label={label} />
        {booking && <Text variant="bodyStrong">{booking.customerName}</Text>}
      </Row>
      {booking && (
        <Text variant="caption">
          {joinDetails(
            formatDate(booking.startsAt, 'shortWithYear'),
            formatTimeRange(booking),
            courtName,
            formatPrice(booking.priceTetri),
            booking.paidTetri > 0 && t('bookingImport.paid', { paidTetri: booking.paidTetri }),
            booking.customerPhone && formatPhone(booking.customerPhone),
          )}
        </Text>
      )}
      {issue && (
        <Text variant="captionStrong" color={issueColor}>
          {t(`bookingImport.issues.${issue.code}`, {
            field: issue.field ? t(`bookingImport.fields.${issue.field}`) : '',
            value: issue.value ?? '',
          })}
        </Text>
      )}
    </Card>
  );
}
