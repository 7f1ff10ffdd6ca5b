import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { useForm } from '../../api/useForm';
import { useGoBack } from '../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { pickPhotos } from '../../platform/files';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Layout';
import { Avatar } from '../../ui/Photo';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe().data;
  const goBack = useGoBack();
  const form = useForm('PATCH /me', { displayName: me?.displayName ?? '' }, { onSuccess: goBack });
  const upload = useApiMutation('PUT /me/photo');
  const removal = useApiMutation('DELETE /me/photo');
  const saveName = () => form.submit({ body: form.values });
  useDiscardGuard(form);

  async function replacePhoto() {
    const [photo] = await pickPhotos(1);
    if (photo) await upload.send({ file: photo.content });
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
            onPress={() => removal.send({})}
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
