import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { useForm } from '../../api/useForm';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { PhoneField } from '../../ui/fields/PhoneField';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ListCard } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { MemberRow } from '../clubSettings/team/MemberRow';

function GrantAdminSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm('POST /admin/administrators', { phone: '' }, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('admin.administrators.add')}
      form={form}
      submitLabel={t('admin.grantAccess')}
      onSubmit={() => form.submitForm({ body: form.values })}
      onClose={onClose}
    >
      <PhoneField {...form.bindField('phone')} />
      <Notice tone="warning" message={t('admin.administrators.warning')} />
    </FormSheet>
  );
}

export function AdministratorsSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/administrators', {}, { shouldLoadAll: true });
  const revocation = useApiMutation('DELETE /admin/administrators/:userId');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ConsoleScreen
      title={t('admin.administrators.title')}
      footer={
        <PrimaryAction label={t('admin.administrators.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <ListCard>
            {items.map((admin) => (
              <MemberRow
                key={admin.id}
                member={admin}
                removalMessage={t('admin.administrators.removeMessage')}
                onRemove={(confirmation) =>
                  revocation.sendRequest({ params: { userId: admin.id } }, confirmation)
                }
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {isAdding && <GrantAdminSheet onClose={() => setIsAdding(false)} />}
    </ConsoleScreen>
  );
}
