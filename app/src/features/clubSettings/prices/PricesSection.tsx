import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { listScheduledPeriods } from '@padel/core/domain/priceEditing.ts';
import { comparePeriods, type PricePeriod } from '@padel/core/domain/pricing.ts';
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
import { PricePeriodPicker } from './PricePeriodPicker';
import { type PriceSelection, PriceSheet } from './PriceSheet';
import { PriceTable } from './PriceTable';

/** Prices are shown per court within opening hours, so both must exist first. */
function findPrerequisite({ missingSteps }: ClubSettings) {
  return missingSteps.find((step) => step === 'courts' || step === 'hours');
}

export function PricesSection(props: SectionProps) {
  const { t } = useTranslation();
  const openSection = useSectionOpener();
  const [selectedPeriod, setSelectedPeriod] = useState<PricePeriod | null>(null);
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
    const { businessDate } = club;
    const periods = listScheduledPeriods(club.courts, businessDate);
    const period =
      periods.find(
        (candidate) => selectedPeriod && comparePeriods(candidate, selectedPeriod) === 0,
      ) ?? null;
    const firstDate = period && period.firstDate > businessDate ? period.firstDate : businessDate;
    return (
      <>
        {club.kind === 'external' && (
          <Notice tone="neutral" message={t('clubSettings.externalHint')} />
        )}
        <PriceGapNotice club={club} />
        {periods.length > 0 && (
          <PricePeriodPicker
            club={club}
            periods={periods}
            value={period}
            onChange={setSelectedPeriod}
          />
        )}
        <PriceTable club={club} period={period} onSelect={setSelection} />
        {selection && (
          <PriceSheet
            club={club}
            selection={{ ...selection, ...period, firstDate }}
            hasFixedDates={period !== null && selection.courtIds !== undefined}
            onSaved={setSelectedPeriod}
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
