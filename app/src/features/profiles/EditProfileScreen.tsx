import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { useEditForm } from '../../api/useEditForm';
import { pickPhotos } from '../../platform/files';
import { useGoBack } from '../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../screenPaths/useDiscardGuard';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Row, Stack } from '../../ui/layout/Layout';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe().data;
  const goBack = useGoBack();
  const form = useEditForm(
    'PATCH /me',
    { displayName: me?.displayName ?? '' },
    { onSuccess: goBack },
  );
  const upload = useApiMutation('PUT /me/photo');
  const removal = useApiMutation('DELETE /me/photo');
  const saveName = () => form.saveChanges({});
  useDiscardGuard(form);

  async function replacePhoto() {
    const [photo] = (await pickPhotos(1)).files;
    if (photo) await upload.sendRequest({ file: photo.content });
  }
  return (
    <Screen
      title={t('profile.edit')}
      footer={
        <PrimaryAction
          label={t('common.save')}
          onPress={saveName}
          isPending={form.isPending}
          error={form.error}
          onRestoreEdits={form.restoreEdits}
        />
      }
    >
      <Stack align="center">{me && <Avatar user={me} size={96} />}</Stack>
      <Row justify="center" isWrapping>
        <Button
          icon={Camera}
          label={t('profile.choosePhoto')}
          isPending={upload.isPending}
          onPress={replacePhoto}
        />
        {me?.photoId ? (
          <Button
            variant="secondaryDestructive"
            label={t('profile.removePhoto')}
            isPending={removal.isPending}
            onPress={() => removal.sendRequest({})}
          />
        ) : null}
      </Row>
      <TextField
        {...form.bindField('displayName')}
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={saveName}
      />
    </Screen>
  );
}
