import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ChipField } from '../../../ui/fields/Chip';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Row, Stack } from '../../../ui/layout/Layout';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { AddClubSheet } from './AddClubSheet';
import { ClubHours } from './ClubHours';
import type { CoachSectionProps } from './CoachSectionProps';
import { WeeklyHoursSheet } from './HoursSheets';

export function AvailabilitySection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const [clubId, setClubId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const [editTarget, setEditTarget] = useState<{ weekdayIndex?: number }>();
  const club = coach.clubs.find(({ id }) => id === clubId) ?? coach.clubs[0];
  const addClubAction = {
    icon: Plus,
    label: t('coachConsole.availability.addClub'),
    onPress: () => setIsAdding(true),
  };
  return (
    <ConsoleScreen
      title={t('coachConsole.availability.title')}
      footer={
        club ? (
          <PrimaryAction
            label={t('coachConsole.availability.setWeekly')}
            onPress={() => setEditTarget({})}
          />
        ) : (
          <PrimaryAction
            {...addClubAction}
            disabledReason={coach.isCertified ? undefined : t('errors.coach_not_certified')}
          />
        )
      }
    >
      {club ? (
        <>
          <Row align="flex-end">
            <Stack isFlexible>
              <ChipField
                label={t('common.club')}
                options={coach.clubs.map(({ id, name }) => ({ value: id, label: name }))}
                value={club.id}
                onChange={setClubId}
              />
            </Stack>
            {coach.isCertified && <IconButton {...addClubAction} isOutlined />}
          </Row>
          <ClubHours
            key={club.id}
            clubs={coach.clubs}
            club={club}
            onEditWeekday={(weekdayIndex) => setEditTarget({ weekdayIndex })}
          />
          {editTarget && (
            <WeeklyHoursSheet
              club={club}
              {...editTarget}
              onClose={() => setEditTarget(undefined)}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon={MapPin}
          title={t('coachConsole.availability.noClubs')}
          message={t('coachConsole.availability.addClubHint')}
        />
      )}
      {isAdding && (
        <AddClubSheet coach={coach} onAdded={setClubId} onClose={() => setIsAdding(false)} />
      )}
    </ConsoleScreen>
  );
}
