import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { useForm } from '../../../api/useForm';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useNow } from '../../../state/serverTime';
import { useUserId } from '../../../state/session';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { PlaceholderScreen, Screen } from '../../../ui/Screen';
import { ForbiddenScreen } from '../../consoles/ForbiddenScreen';
import type { TournamentParams } from '../screens';
import { buildSettings, type FormValues, toFormValues } from './formValues';
import { ScheduleFields } from './ScheduleFields';
import { DescriptionFields, RuleFields } from './SettingsFields';
import { useCourtSelection } from './useCourtSelection';

function serializeSchedule({ date, startMinute, durationMinutes, chosenCourtIds }: FormValues) {
  return JSON.stringify([date, startMinute, durationMinutes, chosenCourtIds]);
}

function EditForm({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { tournamentId: tournament.id };
  const initialValues = toFormValues(tournament);
  const form = useForm('PATCH /tournaments/:tournamentId', initialValues, {
    onSuccess: () => navigation.popTo('Tournament', params, { merge: true }),
  });
  const selection = useCourtSelection(form.values, tournament.sport, tournament.id);
  const canReschedule = useNow() < Date.parse(tournament.startsAt);
  const isRescheduled = serializeSchedule(form.values) !== serializeSchedule(initialValues);
  const body = { ...buildSettings(form.values), ...(isRescheduled && selection.schedule) };
  useDiscardGuard(form);
  return (
    <Screen
      title={t('tournaments.edit')}
      footer={
        <PrimaryAction
          label={t('common.save')}
          disabledReason={isRescheduled ? selection.disabledReason : undefined}
          isPending={form.isPending}
          error={form.error}
          onPress={() => form.submit({ params, body })}
        />
      }
    >
      {tournament.status === 'open' && (
        <RuleFields form={form} entryCount={tournament.entries.length}>
          {canReschedule && <ScheduleFields form={form} selection={selection} />}
        </RuleFields>
      )}
      <DescriptionFields form={form} />
    </Screen>
  );
}

export function EditTournamentScreen({ tournamentId }: TournamentParams['EditTournament']) {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useApiQuery('GET /tournaments/:tournamentId', { params: { tournamentId } });
  if (!query.data) return <PlaceholderScreen title={t('tournaments.edit')} query={query} />;
  if (query.data.organiser.id !== userId) return <ForbiddenScreen />;
  return <EditForm tournament={query.data} />;
}
