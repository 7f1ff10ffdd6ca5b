import type { ImportRow, RowIssue } from '@padel/core/contract/clubImport.ts';
import { WARNING_CODES } from '@padel/core/domain/clubImport/issueCodes.ts';
import { formatPhone, formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Card, Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

const RESULT_TONES = { new: 'success', skipped: 'neutral', error: 'danger' } as const;

function IssueText({ issue, result }: { issue: RowIssue; result: ImportRow['result'] }) {
  const { t } = useTranslation();
  const isWarning = WARNING_CODES.some((code) => code === issue.code);
  const reasonColor = result === 'error' ? 'danger' : 'textMuted';
  return (
    <Text variant="captionStrong" color={isWarning ? 'warning' : reasonColor}>
      {t(`bookingImport.issues.${issue.code}`, {
        field: issue.field ? t(`bookingImport.fields.${issue.field}`) : '',
        value: issue.value ?? '',
      })}
    </Text>
  );
}

type ImportRowCardProps = { row: ImportRow; courtName: string | undefined };

export function ImportRowCard({
  row: { rowNumber, cellName, result, issues, booking, customer },
  courtName,
}: ImportRowCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const label = cellName
    ? t('bookingImport.cell', { cellName })
    : t('bookingImport.row', { rowNumber });
  const contact = booking ?? customer;
  const bookingDetails =
    booking &&
    joinDetails(
      formatDate(booking.startsAt, 'shortWithYear'),
      formatTimeRange(booking),
      courtName,
      formatPrice(booking.priceTetri),
      booking.paidTetri > 0 && t('bookingImport.paid', { paidTetri: booking.paidTetri }),
    );
  return (
    <Card role="group" aria-label={label} gap={4} padding={12}>
      <Row isWrapping>
        <Badge tone={RESULT_TONES[result]} label={label} />
        {contact && <Text variant="bodyStrong">{contact.customerName}</Text>}
      </Row>
      {contact && (
        <Text variant="caption">
          {joinDetails(
            bookingDetails,
            customer && t('bookingImport.credit', { creditTetri: customer.creditTetri }),
            contact.customerPhone && formatPhone(contact.customerPhone),
          )}
        </Text>
      )}
      {issues.map((issue, index) => (
        <IssueText key={index} issue={issue} result={result} />
      ))}
    </Card>
  );
}
