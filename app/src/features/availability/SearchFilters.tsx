import { type CourtSearch, SORT_ORDERS, toWindowParams } from '@padel/core/domain/courtSearch.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { TimeWindowFields } from '../../components/fields/TimeWindowFields';
import { useDurationOptions } from '../../components/fields/useDurationOptions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { IconButton } from '../../ui/Button';
import { ChipField } from '../../ui/fields/Chip';
import { Field } from '../../ui/fields/Field';
import { FilterButton } from '../../ui/fields/FilterButton';
import { useFormat } from '../../ui/useFormat';

type SearchFiltersProps = {
  search: CourtSearch;
  onChange: (change: ScreenProps<'Courts'>) => void;
};

/** `onChange` closes the sheet, and `onEdit` leaves it open. */
function SearchFields({
  search,
  onChange,
  onEdit,
}: SearchFiltersProps & { onEdit: SearchFiltersProps['onChange'] }) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('courts.whenToPlay')}>
        <TimeWindowFields
          date={search.date}
          value={search.window}
          onChange={(window) => onChange(toWindowParams(window))}
          onEdit={(window) => onEdit(toWindowParams(window))}
        />
      </Field>
      <ChipField
        label={t('common.duration')}
        options={useDurationOptions()}
        value={search.durationMinutes}
        onChange={(durationMinutes) => onChange({ duration: String(durationMinutes) })}
      />
      <ChipField
        label={t('courts.sortBy')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`courts.sortOrders.${value}`) }))}
        value={search.sortOrder}
        onChange={(sort) => onChange({ sort })}
      />
    </>
  );
}

/** The controls at the end of the date row. */
export function SearchFilters({ search, onChange }: SearchFiltersProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { window, durationMinutes, sortOrder, isMapView } = search;
  return (
    <>
      <FilterButton
        label={window ? formatIntervals([window]) : t('courts.anyTime')}
        caption={formatDuration(durationMinutes)}
        isMarked={sortOrder !== 'distance'}
        isOutlined
        onChange={onChange}
      >
        {(applyChange) => <SearchFields search={search} onChange={applyChange} onEdit={onChange} />}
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
