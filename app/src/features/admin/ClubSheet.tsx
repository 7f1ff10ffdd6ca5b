import type { AdminClub } from '@padel/core/contract/admin.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { ClubBadges } from '../clubSettings/ClubBadges';
import { ApproveClubAction } from '../clubSettings/setup/ApproveClubAction';
import { SECTION_BY_STEP, SetupChecklist } from '../clubSettings/setup/SetupChecklist';
import { useClubSettings } from '../clubSettings/useClubSettings';
import { ClubManagers } from './ClubManagers';
import { ExternalSwitch } from './ExternalSwitch';

export function ClubSheet({
  club: { id: clubId, name },
  onClose,
}: {
  club: AdminClub;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useClubSettings(clubId);
  const update = useApiMutation('PATCH /admin/clubs/:clubId');
  const isApplication = query.data?.status === 'pending' && query.data.kind === 'managed';
  const removal = isApplication ? 'reject' : 'hide';
  const removalLabel = t(`admin.clubs.${removal}`);

  function openConsole(section: string) {
    onClose();
    navigation.navigate('ClubConsole', { clubId, section });
  }

  const hideClub = () =>
    update.sendRequest(
      { params: { clubId }, body: { status: 'hidden', expected: { status: query.data?.status } } },
      {
        title: removalLabel,
        message: t(`admin.clubs.${removal}Message`),
        confirmLabel: removalLabel,
        isDestructive: true,
      },
    );
  return (
    <Sheet
      title={query.data?.name ?? name}
      onClose={onClose}
      footer={
        query.data && query.data.status !== 'active' && <ApproveClubAction club={query.data} />
      }
    >
      <QueryView query={query}>
        {(club) => (
          <>
            <ClubBadges club={club} />
            <ListCard>
              <ListRow
                icon={Settings}
                label={t('admin.clubs.openConsole')}
                description={joinDetails(club.address, club.phone && formatPhone(club.phone))}
                onPress={() => openConsole('profile')}
              />
            </ListCard>
            <ExternalSwitch club={club} />
            {club.missingSteps.length > 0 && (
              <SetupChecklist
                club={club}
                onOpenStep={(step) => openConsole(SECTION_BY_STEP[step])}
              />
            )}
            <ClubManagers club={club} />
            {club.status !== 'hidden' && (
              <Button
                variant="secondaryDestructive"
                icon={EyeOff}
                label={removalLabel}
                onPress={hideClub}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
