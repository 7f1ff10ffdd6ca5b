import { BOOKING_POLICY_RANGES } from '@padel/core/domain/clubSetup.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { Chip } from '../../../ui/fields/Chip';
import { Stepper } from '../../../ui/fields/Stepper';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { Row, Stack } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';

export const POLICY_FIELDS = [
  'bookingHorizonDays',
  'freeCancellationHours',
  'maxUnpaidBookings',
] as const;

const PRESETS = {
  bookingHorizonDays: [7, 14, 30, 60],
  freeCancellationHours: [6, 12, 24, 48],
  maxUnpaidBookings: [1, 3, 5, 10],
};

export function PolicySheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const { slug, ...settings } = club;
  const form = useEditForm('PATCH /clubs/:clubId/settings', settings, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('clubSettings.policy.title')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      {POLICY_FIELDS.map((name) => {
        const field = form.bindField(name);
        return (
          <Stack key={name} gap={8}>
            <Stepper
              {...field}
              {...BOOKING_POLICY_RANGES[name]}
              label={t(`clubSettings.policy.${name}`)}
            />
            <Row>
              {PRESETS[name].map((value) => (
                <Chip
                  key={value}
                  label={String(value)}
                  isSelected={value === field.value}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </Row>
          </Stack>
        );
      })}
      <ListCard>
        <SwitchRow
          {...form.bindField('chargesLateCancellations')}
          label={t('clubSettings.policy.chargesLateCancellations')}
          description={t(
            `clubSettings.policy.lateFee.${form.values.chargesLateCancellations ? 'price' : 'paid'}`,
          )}
        />
        <SwitchRow
          {...form.bindField('avoidsGaps')}
          label={t('clubSettings.policy.avoidsGaps')}
          description={t('clubSettings.policy.avoidsGapsHint')}
        />
      </ListCard>
      <Notice message={t('clubSettings.policy.hint')} />
    </FormSheet>
  );
}
