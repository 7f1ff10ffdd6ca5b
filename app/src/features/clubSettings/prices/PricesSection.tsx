import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import { listScheduledPriceDates } from '@padel/core/domain/priceEditing.ts';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import { type SectionProps, useSectionOpener } from '../useClubSettings';
import { PriceGapNotice } from './PriceGapNotice';
import { type PriceSelection, PriceSheet } from './PriceSheet';
import { PriceTable } from './PriceTable';
import { PriceTablePicker } from './PriceTablePicker';

/** Prices are shown per court within opening hours, so both must exist first. */
function findPrerequisite({ missingSteps }: ClubSettings) {
  return missingSteps.find((step) => step === 'courts' || step === 'hours');
}

export function PricesSection(props: SectionProps) {
  const { t } = useTranslation();
  const openSection = useSectionOpener();
  const [selectedDate, setSelectedDate] = useState('');
  const [selection, setSelection] = useState<Partial<PriceSelection>>();

  function renderPrices(club: ClubSettings) {
    const prerequisite = findPrerequisite(club);
    if (prerequisite) {
      return (
        <EmptyState icon={Tag} title={t('clubSettings.prices.prerequisites')}>
          <Button
            label={t(`clubSettings.setup.steps.${prerequisite}`)}
            onPress={() => openSection(prerequisite)}
          />
        </EmptyState>
      );
    }
    const scheduledDates = listScheduledPriceDates(club.courts, club.businessDate);
    const date = scheduledDates.includes(selectedDate) ? selectedDate : club.businessDate;
    return (
      <>
        {club.kind === 'external' && (
          <Notice tone="neutral" message={t('clubSettings.externalHint')} />
        )}
        <PriceGapNotice club={club} />
        {scheduledDates.length > 0 && (
          <PriceTablePicker
            club={club}
            scheduledDates={scheduledDates}
            value={date}
            onChange={setSelectedDate}
          />
        )}
        <PriceTable club={club} date={date} onSelect={setSelection} />
        {selection && (
          <PriceSheet
            club={club}
            selection={{ ...selection, effectiveDate: date }}
            onSaved={setSelectedDate}
            onClose={() => setSelection(undefined)}
          />
        )}
      </>
    );
  }
  return (
    <ClubSettingsScreen
      {...props}
      title={t('clubSettings.prices.title')}
      renderFooter={(club) =>
        !findPrerequisite(club) && (
          <PrimaryAction label={t('clubSettings.prices.set')} onPress={() => setSelection({})} />
        )
      }
    >
      {renderPrices}
    </ClubSettingsScreen>
  );
}
