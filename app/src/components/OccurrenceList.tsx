import type { Occurrence } from '@padel/core/contract/series.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/feedback/Notice';
import { Card, Row, Stack } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { useFormat } from '../ui/useFormat';

type OccurrencesProps = { occurrences: readonly Occurrence[] };

/** The weeks of a series, each with its price or its conflict, and the total of those without one. */
export function OccurrenceList({ occurrences }: OccurrencesProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const styles = useStyles();
  if (occurrences.length === 0) return null;

  const totalTetri = occurrences.reduce(
    (sum, { conflict, priceTetri }) => sum + (conflict ? 0 : (priceTetri ?? 0)),
    0,
  );
  function describeOutcome({ conflict, priceTetri }: Occurrence): string {
    if (conflict) return t(`series.conflicts.${conflict}`);
    return priceTetri === null ? '–' : formatPrice(priceTetri);
  }
  return (
    <Card role="group" aria-label={t('series.weeks')} padding={12}>
      <Stack role="list" gap={8}>
        {occurrences.map((occurrence) => (
          <Row key={occurrence.startsAt} role="listitem" align="flex-start">
            <Row gap={0} columnGap={8} isWrapping isFlexible>
              <Text color={occurrence.conflict ? 'textMuted' : 'text'}>
                {formatDay(occurrence.startsAt)}
              </Text>
              <Text color="textMuted">{formatTimeRange(occurrence)}</Text>
            </Row>
            <Text variant="bodyStrong" color={occurrence.conflict ? 'warning' : 'text'}>
              {describeOutcome(occurrence)}
            </Text>
          </Row>
        ))}
      </Stack>
      <Row justify="space-between" style={styles.total}>
        <Text variant="bodyStrong">{t('series.total')}</Text>
        <Text variant="bodyStrong">{formatPrice(totalTetri)}</Text>
      </Row>
    </Card>
  );
}

/** Names the skipped dates in a footer, where a long `OccurrenceList` would hide them. */
export function SkippedDatesNotice({ occurrences }: OccurrencesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const conflicts = occurrences.filter(({ conflict }) => conflict);
  if (conflicts.length === 0 || conflicts.length === occurrences.length) return null;
  const skippedDates = conflicts
    .map(({ startsAt }) => formatDate(startsAt, 'shortDayMonth'))
    .join(', ');
  return <Notice tone="warning" message={t('calendar.series.conflicts', { skippedDates })} />;
}

const useStyles = createStyles((colors) => ({
  total: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
