import type { BookingHistoryEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Section, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

/** Omits payments and returns, which the order's lines show. */
export function BookingHistory({ history }: { history: readonly BookingHistoryEntry[] }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  return (
    <Section title={t('calendar.history.title')}>
      {history.map(({ action, params, actor, createdAt }, index) =>
        action === 'paid' || action === 'paymentReturned' ? null : (
          <Stack key={index} gap={0}>
            <Text variant="caption">{t(`calendar.history.${action}`, { replace: params })}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                t('common.dateAndTime', { timestamp: createdAt }),
                actor && formatName(actor),
              )}
            </Text>
          </Stack>
        ),
      )}
    </Section>
  );
}
