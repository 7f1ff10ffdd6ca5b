import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { suggestStarts } from '@padel/core/domain/tournaments/suggestStarts.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { Chip } from '../../../ui/fields/Chip';
import { Field } from '../../../ui/fields/Field';
import { Row } from '../../../ui/layout/Layout';
import type { TournamentForm } from './formValues';

type StartSuggestionsProps = {
  form: TournamentForm;
  clubId: string;
  /** The club's courts for the tournament's sport. */
  courtIds: readonly string[];
  courtCount: number;
  startsAt: string;
};

/** The same day's starts near `startsAt` at which `courtCount` courts are free. */
export function StartSuggestions({
  form,
  clubId,
  courtIds,
  courtCount,
  startsAt,
}: StartSuggestionsProps) {
  const { t } = useTranslation();
  const { date, startMinute, durationMinutes } = form.values;
  const day = useApiQuery('GET /clubs/:clubId/availability', {
    params: { clubId },
    query: { date },
  }).data;
  const courts = day?.courts.filter(({ id }) => courtIds.includes(id)) ?? [];
  const suggestedStartTimes = suggestStarts(courts, { startsAt, durationMinutes, courtCount });
  if (suggestedStartTimes.length === 0) return null;

  function chooseStart(startTime: string) {
    const offsetMinutes = (Date.parse(startTime) - Date.parse(startsAt)) / MINUTE_MS;
    form.updateValues({ startMinute: startMinute + offsetMinutes });
  }
  return (
    <Field label={t('tournaments.form.suggestedStarts', { count: courtCount })}>
      <Row isWrapping>
        {suggestedStartTimes.map((startTime) => (
          <Chip
            key={startTime}
            label={formatTime(startTime)}
            onPress={() => chooseStart(startTime)}
          />
        ))}
      </Row>
    </Field>
  );
}
