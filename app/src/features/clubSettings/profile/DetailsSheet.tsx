import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { PhoneField } from '../../../ui/fields/PhoneField';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { TextField } from '../../../ui/fields/TextField';
import { ListCard } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';
import { ClubIdentityFields } from './ClubIdentityFields';
import { toContactsBody, WebsiteField } from './WebsiteField';

export function DetailsSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const { name, cityId, address, description, isPhoneHidden } = club;
  const contacts = {
    phone: formatPhone(club.phone ?? ''),
    isPhoneHidden,
    websiteUrl: club.websiteUrl ?? '',
  };
  const form = useEditForm(
    'PATCH /clubs/:clubId/settings',
    { name, cityId, address, description, ...contacts },
    { toBody: (values) => ({ ...values, ...toContactsBody(values) }), onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('clubSettings.profile.title')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      <ClubIdentityFields bindField={form.bindField} />
      <PhoneField {...form.bindField('phone')} />
      <ListCard>
        <SwitchRow
          {...form.bindField('isPhoneHidden')}
          label={t('clubSettings.profile.hidePhone')}
        />
      </ListCard>
      <WebsiteField {...form.bindField('websiteUrl')} />
      <TextField
        {...form.bindField('description')}
        label={t('clubSettings.profile.description')}
        hint={t('clubSettings.profile.descriptionHint')}
        multiline
      />
    </FormSheet>
  );
}
