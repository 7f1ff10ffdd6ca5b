import type { SlotAlert } from '@padel/core/contract/slotAlerts.ts';
import { buildTimestamp } from '@padel/core/domain/dates.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

type SlotAlertCardProps = { alert: Omit<SlotAlert, 'id'>; action?: ReactNode };

export function SlotAlertCard({ alert, action }: SlotAlertCardProps) {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormat();
  const { fromMinute: start, toMinute: end } = alert;
  const isAnyTime = end - start === LATEST_CLOSING_MINUTE;
  const day = formatDay(isAnyTime ? alert.date : buildTimestamp(alert.date, start, 0));
  const window = isAnyTime ? t('courts.anyTime') : formatIntervals([{ start, end }]);
  return (
    <Card>
      <Row>
        <Stack gap={2} isFlexible>
          <Text variant="heading">{joinDetails(day, window)}</Text>
          <Text>{alert.clubName ?? t('slotAlerts.anyClub')}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t(`sports.${alert.sport}`),
              formatDuration(alert.durationMinutes),
              alert.isIndoorOnly && t('courts.indoor'),
            )}
          </Text>
        </Stack>
        {action}
      </Row>
    </Card>
  );
}
