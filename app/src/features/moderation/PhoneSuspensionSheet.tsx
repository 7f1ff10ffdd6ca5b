import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';
import { PhoneField } from '../../ui/fields/PhoneField';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';

export function PhoneSuspensionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  function onSuccess() {
    showToast(t('moderation.phoneSuspension.removed'));
    onClose();
  }
  const form = useForm('POST /admin/suspension-removals', { phone: '' }, { onSuccess });
  return (
    <FormSheet
      title={t('moderation.phoneSuspension.title')}
      form={form}
      submitLabel={t('moderation.users.removeSuspension')}
      onSubmit={() => form.submitForm({ body: form.values })}
      onClose={onClose}
    >
      <Text color="textMuted">{t('moderation.phoneSuspension.hint')}</Text>
      <PhoneField {...form.bindField('phone')} />
    </FormSheet>
  );
}
