import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../../api/account';
import { useApiQuery } from '../../../api/useApiQuery';
import { useForm } from '../../../api/useForm';
import { ClubField, SportAndClubFields } from '../../../components/fields/ClubFields';
import { LimitNotice } from '../../../components/LimitNotice';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../../screenPaths/useDiscardGuard';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';
import { CourtCosts } from './CourtCosts';
import { buildSettings, createDefaultValues, toRepeatValues } from './formValues';
import { ScheduleFields } from './ScheduleFields';
import { DescriptionFields, RuleFields } from './SettingsFields';
import { useCourtSelection } from './useCourtSelection';

/** `source` is the tournament to repeat. */
function CreationForm({ source }: { source: Tournament | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const selectedSport = useSport();
  const initialValues = source ? toRepeatValues(source, today) : createDefaultValues(today);
  const form = useForm('POST /tournaments', initialValues, {
    onSuccess: ({ id }) => {
      navigation.replace('Tournament', { tournamentId: id });
      void requestNotificationPermission();
    },
  });
  const selection = useCourtSelection(form.values, source?.sport ?? selectedSport);
  useDiscardGuard(form);
  const { clubId } = form.values;
  const priceTetri = selection.schedule.expectedPriceTetri;
  const refusal = form.isPending ? undefined : selection.refusal;
  const clubField = {
    ...form.bindField('clubId'),
    onChange: (id: string | undefined) =>
      form.updateValues({ clubId: id, chosenCourtIds: undefined }),
  };
  return (
    <Screen
      title={t('tournaments.form.newTitle')}
      footer={
        <>
          <LimitNotice refusal={refusal} />
          <PrimaryAction
            refusal={refusal}
            label={
              priceTetri > 0
                ? t('tournaments.form.createFor', { priceTetri })
                : t('tournaments.create')
            }
            disabledReason={form.isPending ? undefined : selection.disabledReason}
            isPending={form.isPending}
            error={form.error}
            onPress={() =>
              clubId &&
              form.submitForm({
                body: { ...buildSettings(form.values), ...selection.schedule, clubId },
              })
            }
          />
        </>
      }
    >
      <RuleFields form={form} courtCount={selection.selectedCourts.length}>
        {source ? (
          <ClubField {...clubField} pinnedClub={source.club} />
        ) : (
          <SportAndClubFields {...clubField} />
        )}
        <ScheduleFields form={form} selection={selection} />
        <CourtCosts selection={selection} />
      </RuleFields>
      <DescriptionFields form={form} />
    </Screen>
  );
}

export function CreateTournamentScreen({ repeat }: ScreenProps<'CreateTournament'>) {
  const { t } = useTranslation();
  const source = useApiQuery(
    'GET /tournaments/:tournamentId',
    repeat ? { params: { tournamentId: repeat } } : null,
  );
  if (repeat && !source.data)
    return <PlaceholderScreen title={t('tournaments.form.newTitle')} query={source} />;
  return <CreationForm source={source.data} />;
}
