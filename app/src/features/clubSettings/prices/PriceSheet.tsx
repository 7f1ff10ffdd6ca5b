import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { listReplacedRates, type PriceScope } from '@padel/core/domain/priceEditing.ts';
import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../../../state/overlays';
import { Button } from '../../../ui/Button';
import { IntervalField } from '../../../ui/fields/IntervalField';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectAllField } from '../../../ui/fields/SelectAllField';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';
import { useFormat, WEEKDAY_INDEXES } from '../../../ui/useFormat';
import type { SettingsSheetProps } from '../useClubSettings';
import { useScheduleForm } from '../useScheduleForm';
import { PricePeriodFields } from './PricePeriodFields';
import { usePeriodFormat } from './usePeriodFormat';

export type PriceSelection = PriceScope & { hourlyRateTetri?: number };

type PriceSheetProps = SettingsSheetProps & {
  /** The defaults are every court, every weekday and all open time, from today on. */
  selection: Partial<PriceSelection>;
  /** For a part of a scheduled change, where other dates would add a second change. */
  hasFixedDates: boolean;
  onSaved: (period: PricePeriod) => void;
};

export function PriceSheet({ club, selection, hasFixedDates, onSaved, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const formatPeriod = usePeriodFormat();
  const courts = listOpenCourts(club);
  const openIntervals = club.weeklyHours.flat();
  const initialValues: PriceSelection = {
    courtIds: courts.map(({ id }) => id),
    weekdayIndexes: WEEKDAY_INDEXES,
    start: Math.min(...openIntervals.map(({ start }) => start)),
    end: Math.max(...openIntervals.map(({ end }) => end)),
    firstDate: club.businessDate,
    lastDate: null,
    ...selection,
  };
  const form = useScheduleForm('PATCH /clubs/:clubId/prices', initialValues, { club, onClose });
  const { values } = form;
  const replacedRates = listReplacedRates(form.seenClub.courts, values);
  const replacedText = replacedRates
    .map((rateTetri) =>
      rateTetri === null ? t('clubSettings.prices.none') : formatPrice(rateTetri),
    )
    .join(' / ');

  async function saveRate(hourlyRateTetri: number | null, confirmation?: Confirmation) {
    const { firstDate: effectiveDate, ...scope } = values;
    const body = {
      ...scope,
      effectiveDate,
      hourlyRateTetri,
      expected: { hourlyRatesTetri: replacedRates },
    };
    if (await form.submitForm({ params: { clubId: club.id }, body }, confirmation)) onSaved(values);
  }

  function removeRate() {
    return saveRate(null, {
      title: t('clubSettings.prices.remove'),
      message: t('clubSettings.prices.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
  }
  return (
    <FormSheet
      title={joinDetails(t('clubSettings.prices.set'), hasFixedDates && formatPeriod(values))}
      form={form}
      disabledReason={
        values.hourlyRateTetri === undefined ? t('clubSettings.prices.rateMissing') : undefined
      }
      onSubmit={() => saveRate(values.hourlyRateTetri ?? null)}
      onClose={onClose}
    >
      <MoneyField
        {...form.bindField('hourlyRateTetri')}
        label={t('clubSettings.prices.perHour')}
        hint={replacedText && t('clubSettings.replaces', { value: replacedText })}
      />
      <IntervalField
        value={values}
        bounds={{ start: 0, end: LATEST_CLOSING_MINUTE }}
        onChange={form.updateValues}
      />
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <SelectAllField
        {...form.bindField('courtIds')}
        label={t('courts.title')}
        options={courts.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {!hasFixedDates && (
        <>
          <PricePeriodFields
            businessDate={club.businessDate}
            value={values}
            onChange={form.updateValues}
          />
          <Text variant="caption" color="textMuted">
            {t('clubSettings.prices.effectiveDateHint')}
          </Text>
        </>
      )}
      {selection.hourlyRateTetri !== undefined && (
        <Button
          variant="secondaryDestructive"
          label={t('clubSettings.prices.remove')}
          onPress={removeRate}
        />
      )}
    </FormSheet>
  );
}
