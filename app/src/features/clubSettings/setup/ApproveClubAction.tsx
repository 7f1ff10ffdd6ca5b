import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { PrimaryAction } from '../../../ui/PrimaryAction';

const APPROVED_FIELDS = [
  'status',
  'kind',
  'name',
  'cityId',
  'address',
  'description',
  'phone',
  'websiteUrl',
  'photoIds',
] as const;

export function ApproveClubAction({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const update = useApiMutation('PATCH /admin/clubs/:clubId');
  const expected = Object.fromEntries(APPROVED_FIELDS.map((field) => [field, club[field]]));
  return (
    <PrimaryAction
      label={t('admin.clubs.approve')}
      disabledReason={club.missingSteps.length > 0 ? t('admin.clubs.setupIncomplete') : undefined}
      isPending={update.isPending}
      onPress={() =>
        update.sendRequest({ params: { clubId: club.id }, body: { status: 'active', expected } })
      }
    />
  );
}
