import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { QueryView } from '../../ui/feedback/QueryView';
import { PhoneField } from '../../ui/fields/PhoneField';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { StaffRows } from '../clubSettings/team/StaffRows';
import { useClubTeam } from '../clubSettings/team/useClubTeam';
import type { SettingsSheetProps } from '../clubSettings/useClubSettings';

function AssignManagerSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /admin/clubs/:clubId/managers', { phone: '' }, { onSuccess: onClose });
  const submitForm = () => form.submitForm({ params: { clubId: club.id }, body: form.values });
  return (
    <FormSheet
      title={t('admin.clubs.assignManager')}
      form={form}
      submitLabel={t('admin.grantAccess')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <PhoneField
        {...form.bindField('phone')}
        hint={t('admin.clubs.assignManagerHint')}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

export function ClubManagers({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const query = useClubTeam(club.id);
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <Section title={t('clubSettings.team.managers')}>
      <QueryView query={query} cardCount={1}>
        {(team) => (
          <ListCard>
            <StaffRows club={club} team={team} clubRole="manager" />
            <ListRow
              icon={UserPlus}
              color="primary"
              label={t('admin.clubs.assignManager')}
              onPress={() => setIsAssigning(true)}
            />
          </ListCard>
        )}
      </QueryView>
      {isAssigning && <AssignManagerSheet club={club} onClose={() => setIsAssigning(false)} />}
    </Section>
  );
}
