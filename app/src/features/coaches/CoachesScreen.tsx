import { parseEnum } from '@padel/core/enums.ts';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useParamsUpdater } from '../../navigation/useAppNavigation';
import { requestLocation, useDistances } from '../../state/location';
import { Chip } from '../../ui/Chip';
import { ScrollRow } from '../../ui/Layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SelectChip } from '../../ui/Select';
import { EmptyState } from '../../ui/StateViews';
import { HeldBookingNotice } from '../bookings/HeldBookingNotice';
import { TabHeader } from '../courts/TabHeader';
import { CoachCard } from './CoachCard';
import { CoachingSection } from './CoachingSection';
import type { CoachSearchParams } from './screens';
import { useCoachSearch } from './useCoachSearch';

const SORT_ORDERS = ['distance', 'price'] as const;

export function CoachesScreen(params: CoachSearchParams) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<CoachSearchParams>();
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
      header={<TabHeader title={t('coaches.title')} />}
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
