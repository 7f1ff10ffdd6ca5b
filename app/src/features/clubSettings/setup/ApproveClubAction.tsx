import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { PrimaryAction } from '../../../ui/PrimaryAction';

export function ApproveClubAction({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const update = useApiMutation('PATCH /admin/clubs/:clubId');
  return (
    <PrimaryAction
      label={t('admin.clubs.approve')}
      disabledReason={club.missingSteps.length > 0 ? t('admin.clubs.setupIncomplete') : undefined}
      isPending={update.isPending}
      onPress={() =>
        update.sendRequest({ params: { clubId: club.id }, body: { status: 'active' } })
      }
    />
  );
}
