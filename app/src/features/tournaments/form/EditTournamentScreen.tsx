import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { useForm } from '../../../api/useForm';
import { LimitNotice } from '../../../components/LimitNotice';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../../screenPaths/useDiscardGuard';
import { useNow } from '../../../state/serverTime';
import { useUserId } from '../../../state/session';
import { ForbiddenScreen } from '../../../ui/feedback/ForbiddenScreen';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { CourtCosts } from './CourtCosts';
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
  const refusal = isRescheduled ? selection.refusal : undefined;
  const body = { ...buildSettings(form.values), ...(isRescheduled && selection.schedule) };
  useDiscardGuard(form);
  return (
    <Screen
      title={t('tournaments.edit')}
      footer={
        <>
          <LimitNotice refusal={refusal} />
          <PrimaryAction
            refusal={refusal}
            label={t('common.save')}
            disabledReason={isRescheduled ? selection.disabledReason : undefined}
            isPending={form.isPending}
            error={form.error}
            onPress={() => form.submitForm({ params, body })}
          />
        </>
      }
    >
      {tournament.status === 'open' && (
        <RuleFields form={form} entryCount={tournament.entries.length}>
          {canReschedule && <ScheduleFields form={form} selection={selection} />}
          {canReschedule && <CourtCosts selection={selection} editedTournament={tournament} />}
        </RuleFields>
      )}
      <DescriptionFields form={form} />
    </Screen>
  );
}

export function EditTournamentScreen({ tournamentId }: ScreenProps<'EditTournament'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useApiQuery('GET /tournaments/:tournamentId', { params: { tournamentId } });
  if (!query.data) return <PlaceholderScreen title={t('tournaments.edit')} query={query} />;
  if (query.data.organiser.id !== userId) return <ForbiddenScreen />;
  return <EditForm tournament={query.data} />;
}
