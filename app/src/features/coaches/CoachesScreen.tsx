import { parseEnum } from '@padel/core/enums.ts';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { CityHeader } from '../../components/CityHeader';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { requestLocation, useDistances } from '../../state/location';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Chip } from '../../ui/fields/Chip';
import { SelectChip } from '../../ui/fields/Select';
import { ScrollRow } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { CoachCard } from './CoachCard';
import { CoachingSection } from './CoachingSection';
import { useCoachSearch } from './useCoachSearch';

const SORT_ORDERS = ['distance', 'price'] as const;

export function CoachesScreen(params: ScreenProps<'Coaches'>) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Coaches'>>();
  const { hasLocation } = useDistances();
  const { query, clubs, selectedClub } = useCoachSearch(params);
  const header = (
    <>
      <ScrollRow>
        <SelectChip
          label={t('common.club')}
          options={[
            { value: undefined, label: t('coaches.allClubs') },
            ...clubs.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={selectedClub?.id}
          onChange={(clubId) => updateParams({ clubId })}
        />
        <SelectChip
          icon={ArrowUpDown}
          label={t('courts.sortBy')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`courts.sortOrders.${value}`) }))}
          value={parseEnum(SORT_ORDERS, params.sort) ?? 'distance'}
          onChange={(sort) => updateParams({ sort })}
        />
        {!hasLocation && (
          <Chip icon={MapPin} label={t('courts.showDistances')} onPress={requestLocation} />
        )}
      </ScrollRow>
      <HeldBookingNotice />
    </>
  );
  return (
    <Screen
      title={t('coaches.title')}
      header={<CityHeader title={t('coaches.title')} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(coach) => <CoachCard coach={coach} />}
        emptyState={
          <>
            <EmptyState
              icon={GraduationCap}
              title={t('coaches.emptyTitle')}
              message={t('coaches.emptyMessage')}
            />
            <CoachingSection />
          </>
        }
      />
    </Screen>
  );
}
