import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { useForm } from '../../api/useForm';
import { ConsoleScreen } from '../../ui/Console';
import { FormSheet } from '../../ui/FormSheet';
import { ListCard } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { PhoneField } from '../../ui/PhoneField';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { QueryView } from '../../ui/QueryView';
import { MemberRow } from '../clubSettings/team/MemberRow';

function GrantAdminSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm('POST /admin/administrators', { phone: '' }, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('admin.administrators.add')}
      form={form}
      submitLabel={t('admin.grantAccess')}
      onSubmit={() => form.submit({ body: form.values })}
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
                onRemove={() => revocation.send({ params: { userId: admin.id } })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {isAdding && <GrantAdminSheet onClose={() => setIsAdding(false)} />}
    </ConsoleScreen>
  );
}
