import type { CoachClub } from '@padel/core/contract/coachViews.ts';
import { groupOverrides } from '@padel/core/domain/openingHours.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursRow } from '../../../components/HoursRow';
import { MutationButton } from '../../../components/MutationButton';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { OverrideSheet } from './HoursSheets';

function LeaveClubButton({ club }: { club: CoachClub }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      variant="secondaryDestructive"
      label={t('coachConsole.availability.leave')}
      routeKey="DELETE /me/coach/clubs/:clubId"
      input={{ params: { clubId: club.id } }}
      confirmation={{
        title: club.name,
        message: t('coachConsole.availability.leaveOutcome'),
        isDestructive: true,
      }}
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
  const { formatWeekday, formatDateRange } = useFormat();
  const [editTarget, setEditTarget] = useState<{ date?: string }>();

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
              label={formatDateRange(override)}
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
