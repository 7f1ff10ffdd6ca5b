import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../ui/Chip';
import { ConsoleScreen } from '../../../ui/Console';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { EmptyState } from '../../../ui/StateViews';
import { AddClubSheet } from './AddClubSheet';
import { ClubHours } from './ClubHours';
import type { CoachSectionProps } from './CoachConsoleScreen';

export function AvailabilitySection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const [clubId, setClubId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const club = coach.clubs.find(({ id }) => id === clubId) ?? coach.clubs[0];
  return (
    <ConsoleScreen
      title={t('coachConsole.availability.title')}
      footer={
        <PrimaryAction
          icon={Plus}
          variant={club ? 'secondary' : 'primary'}
          label={t('coachConsole.availability.addClub')}
          disabledReason={coach.isCertified ? undefined : t('errors.coach_not_certified')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {club ? (
        <>
          <ChipField
            label={t('common.club')}
            options={coach.clubs.map(({ id, name }) => ({ value: id, label: name }))}
            value={club.id}
            onChange={setClubId}
          />
          <ClubHours key={club.id} club={club} />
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
