import { parseEnum } from '@padel/core/enums.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { CityHeader } from '../../components/CityHeader';
import { ClassStrip } from '../../components/ClassStrip';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { requestLocation, useDistances } from '../../state/location';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ChipField } from '../../ui/fields/Chip';
import { FilterButton } from '../../ui/fields/FilterButton';
import { Row } from '../../ui/layout/Layout';
import { RadioList } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { Heading } from '../../ui/Text';
import { CoachCard } from './CoachCard';
import { CoachingSection } from './CoachingSection';
import { useCoachSearch } from './useCoachSearch';

const SORT_ORDERS = ['distance', 'price'] as const;

export function CoachesScreen(params: ScreenProps<'Coaches'>) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Coaches'>>();
  const { hasLocation } = useDistances();
  const { query, clubs, selectedClub } = useCoachSearch(params);
  const sortOrder = parseEnum(SORT_ORDERS, params.sort) ?? 'distance';
  const header = (
    <>
      <ClassStrip />
      <Row gap={0} justify="space-between" isWrapping>
        <Heading>{t('coaches.lessons')}</Heading>
        <FilterButton
          label={joinDetails(
            selectedClub?.name ?? t('coaches.allClubs'),
            t(`courts.sortOrders.${sortOrder}`),
          )}
          onChange={updateParams}
        >
          {(applyChange) => (
            <>
              <ChipField
                label={t('courts.sortBy')}
                options={SORT_ORDERS.map((value) => ({
                  value,
                  label: t(`courts.sortOrders.${value}`),
                }))}
                value={sortOrder}
                onChange={(sort) => applyChange({ sort })}
              />
              <RadioList
                label={t('common.club')}
                options={[
                  { value: undefined, label: t('coaches.allClubs') },
                  ...clubs.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={selectedClub?.id}
                onChange={(clubId) => applyChange({ clubId })}
              />
            </>
          )}
        </FilterButton>
      </Row>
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
        footer={
          hasLocation || clubs.length === 0 ? undefined : (
            <Button
              variant="plain"
              icon={MapPin}
              label={t('courts.showDistances')}
              onPress={requestLocation}
            />
          )
        }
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
