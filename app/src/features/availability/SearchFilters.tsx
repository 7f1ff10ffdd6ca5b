import { formatIntervals } from '@padel/core/i18n/format.ts';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CourtSearch, SORT_ORDERS } from '../../components/courtSearch';
import { TimeWindowSheet } from '../../components/TimeWindowSheet';
import { useDurationOptions } from '../../components/useDurationOptions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { Chip } from '../../ui/fields/Chip';
import { SelectChip } from '../../ui/fields/Select';
import { ScrollRow } from '../../ui/layout/Layout';

export function SearchFilters({
  search,
  onChange,
}: {
  search: CourtSearch;
  onChange: (change: ScreenProps<'Courts'>) => void;
}) {
  const { t } = useTranslation();
  const durationOptions = useDurationOptions();
  const [isWindowOpen, setIsWindowOpen] = useState(false);
  const { window, durationMinutes, isIndoorOnly, sortOrder, isMapView } = search;
  return (
    <>
      <ScrollRow>
        <Chip
          label={window ? formatIntervals([window]) : t('courts.anyTime')}
          isSelected={Boolean(window)}
          onPress={() => setIsWindowOpen(true)}
        />
        <SelectChip
          label={t('common.duration')}
          options={durationOptions}
          value={durationMinutes}
          onChange={(selectedMinutes) => onChange({ duration: String(selectedMinutes) })}
        />
        <Chip
          role="checkbox"
          label={t('courts.indoor')}
          isSelected={isIndoorOnly}
          onPress={() => onChange({ indoor: isIndoorOnly ? undefined : 'true' })}
        />
        <Chip
          role="checkbox"
          icon={MapIcon}
          label={t('courts.map')}
          isSelected={isMapView}
          onPress={() => onChange({ view: isMapView ? undefined : 'map' })}
        />
        <SelectChip
          icon={ArrowUpDown}
          label={t('courts.sortBy')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`courts.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={(sort) => onChange({ sort })}
        />
      </ScrollRow>
      {isWindowOpen && (
        <TimeWindowSheet
          value={window}
          onChange={(newWindow) =>
            onChange({ from: newWindow?.start.toString(), to: newWindow?.end.toString() })
          }
          onClose={() => setIsWindowOpen(false)}
        />
      )}
    </>
  );
}
