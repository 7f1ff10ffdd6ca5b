import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useForm } from '../../api/useForm';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../screenPaths/useDiscardGuard';
import { PhoneField } from '../../ui/fields/PhoneField';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { ClubIdentityFields } from './profile/ClubIdentityFields';

export function ClubApplicationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const initialValues = { name: '', cityId: me.data?.cityId ?? '', address: '', phone: '' };
  const form = useForm('POST /clubs', initialValues, {
    onSuccess: async ({ id: clubId }) => {
      // The console admits only the clubs in `me.managedClubs`.
      await me.refetchData();
      navigation.replace('ClubConsole', { clubId, section: 'setup' });
    },
  });
  const submitForm = () => form.submitForm({ body: form.values });
  useDiscardGuard(form);
  return (
    <Screen
      title={t('clubSettings.application.title')}
      footer={
        <PrimaryAction
          label={t('clubSettings.application.submit')}
          isPending={form.isPending}
          error={form.error}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('clubSettings.application.intro')}</Text>
      <ClubIdentityFields bindField={form.bindField} />
      <PhoneField
        {...form.bindField('phone')}
        hint={t('clubSettings.application.phoneHint')}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
