import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';
import { PricePeriodFields } from './PricePeriodFields';

type PriceDatesSheetProps = SettingsSheetProps & {
  /** Identifies the change, so a save needs no other precondition. */
  period: PricePeriod;
  onSaved: (period: PricePeriod) => void;
};

export function PriceDatesSheet({ club, period, onSaved, onClose }: PriceDatesSheetProps) {
  const { t } = useTranslation();
  const form = useForm('PATCH /clubs/:clubId/prices/:date', period, { onSuccess: onClose });

  async function saveDates() {
    const isSaved = await form.submitForm({
      params: { clubId: club.id, date: period.firstDate },
      query: { lastDate: period.lastDate ?? undefined },
      body: form.values,
    });
    if (isSaved) onSaved(form.values);
  }
  return (
    <FormSheet
      title={t('clubSettings.prices.changeDates')}
      form={form}
      onSubmit={saveDates}
      onClose={onClose}
    >
      <PricePeriodFields
        businessDate={club.businessDate}
        hasBegun={period.firstDate < club.businessDate}
        value={form.values}
        onChange={form.updateValues}
      />
    </FormSheet>
  );
}
