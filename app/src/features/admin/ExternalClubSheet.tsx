import { useTranslation } from 'react-i18next';
import { useCity } from '../../api/account';
import { useForm } from '../../api/useForm';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { PhoneField } from '../../ui/fields/PhoneField';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';
import { ClubIdentityFields } from '../clubSettings/profile/ClubIdentityFields';
import { toContactsBody, WebsiteField } from '../clubSettings/profile/WebsiteField';

export function ExternalClubSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialValues = {
    name: '',
    cityId: useCity()?.id ?? '',
    address: '',
    phone: '',
    websiteUrl: '',
  };
  const form = useForm('POST /admin/clubs', initialValues, {
    onSuccess: ({ id: clubId }) => {
      onClose();
      navigation.navigate('ClubConsole', { clubId, section: 'setup' });
    },
  });
  const { values } = form;
  const submitForm = () =>
    form.submitForm({
      body: { ...values, ...toContactsBody(values) },
    });
  return (
    <FormSheet
      title={t('admin.clubs.addExternal')}
      form={form}
      submitLabel={t('common.continue')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="textMuted">{t('admin.clubs.externalHint')}</Text>
      <ClubIdentityFields bindField={form.bindField} />
      <PhoneField {...form.bindField('phone')} />
      <WebsiteField {...form.bindField('websiteUrl')} />
    </FormSheet>
  );
}
