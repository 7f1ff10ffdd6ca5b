import type { AdminUserDetails } from '@padel/core/contract/moderation.ts';
import {
  getProfileValues,
  listFilledFields,
  type ProfileField,
} from '@padel/core/domain/moderation.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout/Layout';
import { useFormat } from '../../ui/useFormat';

export function UserActions({ user, onDelete }: { user: AdminUserDetails; onDelete: () => void }) {
  const { t } = useTranslation();
  const title = useFormat().formatName(user);
  const removal = useApiMutation('DELETE /admin/users/:userId/profile/:field');
  const suspension = useApiMutation('PUT /admin/users/:userId/suspension');
  const reinstatement = useApiMutation('DELETE /admin/users/:userId/suspension');
  const params = { userId: user.id };

  const removeField = (field: ProfileField) =>
    removal.sendRequest(
      {
        params: { ...params, field },
        body: { expected: { [field]: getProfileValues(user)[field] } },
      },
      {
        title,
        message: t('moderation.users.removeMessage'),
        confirmLabel: t(`moderation.users.remove.${field}`),
        isDestructive: true,
      },
    );
  const suspendUser = () =>
    suspension.sendRequest(
      { params },
      {
        title,
        message: t('moderation.users.suspendMessage'),
        confirmLabel: t('moderation.users.suspend'),
        isDestructive: true,
      },
    );
  return (
    <Stack gap={8}>
      {listFilledFields(user).map((field) => (
        <Button
          key={field}
          label={t(`moderation.users.remove.${field}`)}
          isDisabled={removal.isPending}
          onPress={() => removeField(field)}
        />
      ))}
      {user.isSuspended && (
        <Button
          label={t('moderation.users.removeSuspension')}
          isPending={reinstatement.isPending}
          onPress={() => reinstatement.sendRequest({ params })}
        />
      )}
      {!user.isSuspended && !user.isAdmin && (
        <Button
          variant="secondaryDestructive"
          label={t('moderation.users.suspend')}
          isPending={suspension.isPending}
          onPress={suspendUser}
        />
      )}
      <Button variant="secondaryDestructive" label={t('deletion.title')} onPress={onDelete} />
    </Stack>
  );
}
