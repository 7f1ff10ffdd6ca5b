import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { FormSheet } from '../../ui/FormSheet';
import { Section } from '../../ui/Layout';
import { ListCard, ListRow } from '../../ui/List';
import { PhoneField } from '../../ui/PhoneField';
import { QueryView } from '../../ui/QueryView';
import { ManagerRows } from '../clubSettings/team/ManagerRows';
import { useClubTeam } from '../clubSettings/team/useClubTeam';
import type { SettingsSheetProps } from '../clubSettings/useClubSettings';

function AssignManagerSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /admin/clubs/:clubId/managers', { phone: '' }, { onSuccess: onClose });
  const submitForm = () => form.submit({ params: { clubId: club.id }, body: form.values });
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
        {({ managers }) => (
          <ListCard>
            <ManagerRows club={club} managers={managers} />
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
