import { formatIntervals } from '@padel/core/i18n/format.ts';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { type CourtSearch, SORT_ORDERS } from '../../components/courtSearch';
import { TimeWindowFields } from '../../components/TimeWindowFields';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { IconButton } from '../../ui/Button';
import { ChipField } from '../../ui/fields/Chip';
import { Field } from '../../ui/fields/Field';
import { FilterButton } from '../../ui/fields/FilterButton';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ListCard } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { DurationField } from './DurationField';

type SearchFiltersProps = {
  search: CourtSearch;
  onChange: (change: ScreenProps<'Courts'>) => void;
};

function SearchFields({ search, onChange }: SearchFiltersProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('courts.whenToPlay')}>
        <TimeWindowFields
          value={search.window}
          onChange={(window) =>
            onChange({ from: window?.start.toString(), to: window?.end.toString() })
          }
        />
      </Field>
      <DurationField value={search.durationMinutes} onChange={onChange} />
      <ChipField
        label={t('courts.sortBy')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`courts.sortOrders.${value}`) }))}
        value={search.sortOrder}
        onChange={(sort) => onChange({ sort })}
      />
      <ListCard>
        <SwitchRow
          label={t('courts.indoor')}
          value={search.isIndoorOnly}
          onChange={(isIndoorOnly) => onChange({ indoor: isIndoorOnly ? 'true' : undefined })}
        />
      </ListCard>
    </>
  );
}

/** The controls at the end of the date row. */
export function SearchFilters({ search, onChange }: SearchFiltersProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { window, durationMinutes, isIndoorOnly, sortOrder, isMapView } = search;
  return (
    <>
      <FilterButton
        label={window ? formatIntervals([window]) : t('courts.anyTime')}
        caption={formatDuration(durationMinutes)}
        isMarked={isIndoorOnly || sortOrder !== 'distance'}
        isOutlined
        onChange={onChange}
      >
        {(applyChange) => <SearchFields search={search} onChange={applyChange} />}
      </FilterButton>
      <IconButton
        icon={isMapView ? List : MapIcon}
        label={t(isMapView ? 'courts.list' : 'courts.map')}
        isOutlined
        onPress={() => onChange({ view: isMapView ? undefined : 'map' })}
      />
    </>
  );
}
