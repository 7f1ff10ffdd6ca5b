import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isSameJson } from '@padel/core/domain/edits.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { useEditForm } from '../../../api/useEditForm';
import { LimitNotice } from '../../../components/LimitNotice';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../../screenPaths/useDiscardGuard';
import { useNow } from '../../../state/serverTime';
import { useUserId } from '../../../state/session';
import { ForbiddenScreen } from '../../../ui/feedback/ForbiddenScreen';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { CourtCosts } from './CourtCosts';
import { buildSchedule, buildSettings, toFormValues } from './formValues';
import { ScheduleFields } from './ScheduleFields';
import { DescriptionFields, RuleFields } from './SettingsFields';
import { type CourtSelection, useCourtSelection } from './useCourtSelection';

function hasUnusedBooking(
  { id, courtOrderIds }: Tournament,
  { offers, selectedCourts }: CourtSelection,
): boolean {
  const usedOrderIds = new Set([id, ...selectedCourts.flatMap((court) => court.linkedBookingIds)]);
  return offers !== undefined && courtOrderIds.some((orderId) => !usedOrderIds.has(orderId));
}

function EditForm({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { tournamentId: tournament.id };
  const savedValues = toFormValues(tournament);
  const form = useEditForm('PATCH /tournaments/:tournamentId', savedValues, {
    toBody: (values) => ({ ...buildSettings(values), ...buildSchedule(tournament, values) }),
    onSuccess: () => navigation.popTo('Tournament', params, { merge: true }),
  });
  const [cancelsUnusedBookings, setCancelsUnusedBookings] = useState(false);
  const selection = useCourtSelection(form.values, tournament.sport, tournament.id);
  const canReschedule = useNow() < Date.parse(tournament.startsAt);
  const isRescheduled = !isSameJson(
    buildSchedule(tournament, form.values),
    buildSchedule(tournament, savedValues),
  );
  const refusal = isRescheduled ? selection.refusal : undefined;
  const { courtIds, expectedPriceTetri } = selection.schedule;
  const hasReplacedCourt = courtIds.some((id) => !form.values.chosenCourtIds?.includes(id));
  const body = isRescheduled
    ? { expectedPriceTetri, cancelsUnusedBookings, ...(hasReplacedCourt && { courtIds }) }
    : undefined;
  useDiscardGuard(form);
  return (
    <Screen
      title={t('tournaments.edit')}
      footer={
        <>
          <LimitNotice refusal={refusal} />
          {isRescheduled && hasUnusedBooking(tournament, selection) && (
            <SwitchRow
              label={t('tournaments.form.cancelUnusedBookings')}
              value={cancelsUnusedBookings}
              onChange={setCancelsUnusedBookings}
            />
          )}
          <PrimaryAction
            refusal={refusal}
            label={t('common.save')}
            disabledReason={isRescheduled ? selection.disabledReason : undefined}
            isPending={form.isPending}
            error={form.error}
            onRestoreEdits={form.restoreEdits}
            onPress={() => form.saveChanges({ params, body })}
          />
        </>
      }
    >
      {tournament.status === 'open' && (
        <RuleFields
          form={form}
          courtCount={(isRescheduled ? courtIds : tournament.courts).length}
          entries={tournament.entries}
        >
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
