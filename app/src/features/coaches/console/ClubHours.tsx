import type { CoachClub } from '@padel/core/contract/coaches.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { Button } from '../../../ui/Button';
import { HoursRow } from '../../../ui/HoursRow';
import { Section } from '../../../ui/Layout';
import { ListCard, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { useFormat, WEEKDAY_INDEXES } from '../../../ui/useFormat';
import { OverrideSheet, WeeklyHoursSheet } from './HoursSheets';

function LeaveClubButton({ club }: { club: CoachClub }) {
  const { t } = useTranslation();
  const { send, isPending } = useApiMutation('DELETE /me/coach/clubs/:clubId');
  const label = t('coachConsole.availability.leave');

  async function leaveClub() {
    const message = t('coachConsole.availability.leaveOutcome');
    if (
      await confirmAction({ title: club.name, message, confirmLabel: label, isDestructive: true })
    )
      await send({ params: { clubId: club.id } });
  }
  return (
    <Button
      variant="secondaryDestructive"
      label={label}
      isPending={isPending}
      onPress={leaveClub}
    />
  );
}

export function ClubHours({ club }: { club: CoachClub }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormat();
  const [editedWeekdays, setEditedWeekdays] = useState<number[]>();
  const [edited, setEdited] = useState<{ override?: CoachClub['overrides'][number] }>();
  return (
    <>
      {!club.isAccepted && (
        <Notice tone="warning" message={t('coachConsole.availability.awaitingClub')} />
      )}
      <ListCard>
        <ListRow
          icon={Clock}
          color="primary"
          label={t('coachConsole.availability.setWeekly')}
          onPress={() => setEditedWeekdays(WEEKDAY_INDEXES)}
        />
        {club.weeklyHours.map((intervals, weekdayIndex) => (
          <HoursRow
            key={weekdayIndex}
            label={formatWeekday(weekdayIndex)}
            intervals={intervals}
            closedLabel={t('coachConsole.availability.dayOff')}
            onPress={() => setEditedWeekdays([weekdayIndex])}
          />
        ))}
      </ListCard>
      <Section title={t('coachConsole.availability.overrides')}>
        <ListCard>
          <ListRow
            icon={CalendarPlus}
            color="primary"
            label={t('coachConsole.availability.addOverride')}
            onPress={() => setEdited({})}
          />
          {club.overrides.map((override) => (
            <HoursRow
              key={override.date}
              label={formatDate(override.date, 'short')}
              intervals={override.intervals}
              closedLabel={t('coachConsole.availability.dayOff')}
              onPress={() => setEdited({ override })}
            />
          ))}
        </ListCard>
      </Section>
      <LeaveClubButton club={club} />
      {editedWeekdays && (
        <WeeklyHoursSheet
          club={club}
          weekdayIndexes={editedWeekdays}
          onClose={() => setEditedWeekdays(undefined)}
        />
      )}
      {edited && <OverrideSheet {...edited} club={club} onClose={() => setEdited(undefined)} />}
    </>
  );
}
