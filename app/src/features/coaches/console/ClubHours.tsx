import type { CoachClub } from '@padel/core/contract/coachViews.ts';
import { groupOverrides, type OverrideRange } from '@padel/core/domain/openingHours.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { HoursRow } from '../../../components/HoursRow';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { OverrideSheet } from './HoursSheets';

function LeaveClubButton({ club }: { club: CoachClub }) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useApiMutation('DELETE /me/coach/clubs/:clubId');
  const label = t('coachConsole.availability.leave');

  async function leaveClub() {
    const message = t('coachConsole.availability.leaveOutcome');
    await sendRequest(
      { params: { clubId: club.id } },
      { title: club.name, message, confirmLabel: label, isDestructive: true },
    );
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

type ClubHoursProps = {
  clubs: CoachClub[];
  club: CoachClub;
  onEditWeekday: (weekdayIndex: number) => void;
};

export function ClubHours({ clubs, club, onEditWeekday }: ClubHoursProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormat();
  const [editTarget, setEditTarget] = useState<{ date?: string }>();
  const formatRange = ({ firstDate, lastDate }: OverrideRange) =>
    firstDate === lastDate
      ? formatDate(firstDate, 'short')
      : [firstDate, lastDate].map((date) => formatDate(date, 'shortDayMonth')).join(' – ');
  return (
    <>
      {club.unbookableReason && (
        <Notice
          tone="warning"
          message={t(`coachConsole.unbookableReasons.${club.unbookableReason}`)}
        />
      )}
      <ListCard>
        {club.weeklyHours.map((intervals, weekdayIndex) => (
          <HoursRow
            key={weekdayIndex}
            label={formatWeekday(weekdayIndex)}
            intervals={intervals}
            closedLabel={t('coachConsole.availability.dayOff')}
            onPress={() => onEditWeekday(weekdayIndex)}
          />
        ))}
      </ListCard>
      <Section title={t('coachConsole.availability.overrides')}>
        <ListCard>
          <ListRow
            icon={CalendarPlus}
            color="primary"
            label={t('coachConsole.availability.addOverride')}
            onPress={() => setEditTarget({})}
          />
          {groupOverrides(club.overrides).map((override) => (
            <HoursRow
              key={override.firstDate}
              label={formatRange(override)}
              intervals={override.intervals}
              closedLabel={t('coachConsole.availability.dayOff')}
              onPress={() => setEditTarget({ date: override.firstDate })}
            />
          ))}
        </ListCard>
      </Section>
      <LeaveClubButton club={club} />
      {editTarget && (
        <OverrideSheet
          {...editTarget}
          clubs={clubs}
          club={club}
          onClose={() => setEditTarget(undefined)}
        />
      )}
    </>
  );
}
