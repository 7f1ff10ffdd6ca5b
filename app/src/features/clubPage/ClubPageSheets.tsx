import { AMENITIES } from '@padel/core/domain/clubPage.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../api/useEditForm';
import { Notice } from '../../ui/feedback/Notice';
import { MultiChipField } from '../../ui/fields/Chip';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../clubSettings/useClubSettings';
import { useClubLink } from './useClubLink';

export function SlugSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const form = useEditForm(
    'PATCH /clubs/:clubId/settings',
    { slug: club.slug ?? '' },
    { onSuccess: onClose },
  );
  const { shortAddress } = useClubLink('…');
  return (
    <FormSheet
      title={t('clubPage.slug')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('slug')}
        label={t('clubPage.slug')}
        hint={shortAddress}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Notice message={t('clubPage.slugHint')} />
    </FormSheet>
  );
}

export function AmenitiesSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const options = AMENITIES.map((value) => ({ value, label: t(`clubPage.amenityNames.${value}`) }));
  const form = useEditForm(
    'PATCH /clubs/:clubId/settings',
    { amenities: club.amenities },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('clubPage.amenities')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      <MultiChipField
        {...form.bindField('amenities')}
        label={t('clubPage.chooseAmenities')}
        options={options}
      />
    </FormSheet>
  );
}
