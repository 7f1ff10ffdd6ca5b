import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import { DateRangeFields } from '../DateRangeFields';

type PricePeriodFieldsProps = {
  businessDate: string;
  value: PricePeriod;
  hasBegun?: boolean;
  onChange: (change: Partial<PricePeriod>) => void;
};

export function PricePeriodFields(props: PricePeriodFieldsProps) {
  const { t } = useTranslation();
  const { businessDate, value, hasBegun, onChange } = props;
  const earliestLastDate = hasBegun ? businessDate : value.firstDate;
  return (
    <>
      <ListCard>
        <SwitchRow
          label={t('clubSettings.prices.isTemporary')}
          description={t('clubSettings.prices.temporaryHint')}
          value={value.lastDate !== null}
          onChange={(isTemporary) => onChange({ lastDate: isTemporary ? earliestLastDate : null })}
        />
      </ListCard>
      <DateRangeFields {...props} />
    </>
  );
}
