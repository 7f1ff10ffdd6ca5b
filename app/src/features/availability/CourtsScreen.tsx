import { combineRefusals, isCausedByReservations } from '@padel/core/domain/slotRefusals.ts';
import { formatSearchRefusal } from '@padel/core/i18n/slotRefusals.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextItemCard } from '../../components/agenda/NextItemCard';
import { useAgendaSummary } from '../../components/agenda/useAgenda';
import { CityHeader, FilterRow } from '../../components/CityHeader';
import { BookableDayStrip } from '../../components/fields/BookableDayStrip';
import { HeldBookingNotice } from '../../components/HeldBookingNotice';
import { useClubSearch } from '../../components/useClubSearch';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { requestLocation, useDistances } from '../../state/location';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { FilterCheckbox } from '../../ui/fields/FilterCheckbox';
import { Row, Stack } from '../../ui/layout/Layout';
import { Screen } from '../../ui/layout/Screen';
import { useSettledValue } from '../../ui/layout/useSettledValue';
import { Heading } from '../../ui/Text';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';
import { ClubCard } from './ClubCard';
import { ClubMap } from './ClubMap';
import { NoClubsState } from './NoClubsState';
import { SearchFilters } from './SearchFilters';
import { useCourtSearch } from './useCourtSearch';

export function CourtsScreen(params: ScreenProps<'Courts'>) {
  const { t } = useTranslation();
  const { hasLocation } = useDistances();
  const { search, changeSearch } = useCourtSearch(params);
  const query = useClubSearch(search);
  const { settledValue: agendaSummary, viewProps } = useSettledValue(useAgendaSummary());
  return (
    <View {...viewProps}>
      <Screen
        title={t('courts.title')}
        isRefreshable={!search.isMapView}
        header={<CityHeader title={t('courts.title')} />}
        intro={agendaSummary && <NextItemCard {...agendaSummary} />}
        stickyRow={
          <FilterRow>
            <BookableDayStrip
              bookableDates={query.data?.bookableDates}
              value={search.date}
              onChange={(date) => changeSearch({ date })}
            >
              <SearchFilters search={search} onChange={changeSearch} />
            </BookableDayStrip>
          </FilterRow>
        }
      >
        <Stack gap={8}>
          <HeldBookingNotice />
          <Row justify="space-between" style={{ marginVertical: -4 }}>
            <Heading>{t('coaches.clubs')}</Heading>
            <FilterCheckbox
              label={t('courts.indoor')}
              value={search.isIndoorOnly}
              onChange={(isChecked) => changeSearch({ indoor: isChecked ? 'true' : undefined })}
            />
          </Row>
          {/* The first agenda on a device decides where the list begins. */}
          <QueryView query={agendaSummary ? query : { ...query, data: undefined }}>
            {({ items: clubs }) => {
              if (clubs.length === 0)
                return <NoClubsState search={search} onChange={changeSearch} />;
              if (search.isMapView) return <ClubMap clubs={clubs} search={search} />;
              const managedClubs = clubs.filter(({ kind }) => kind === 'managed');
              const refusal = combineRefusals(managedClubs.map(({ slotRefusal }) => slotRefusal));
              return (
                <>
                  {refusal && managedClubs.length > 0 && (
                    <Notice
                      tone="warning"
                      title={formatSearchRefusal(t, refusal)}
                      message={t('courts.noFreeCourtsHint')}
                    >
                      {isCausedByReservations(refusal) && <SlotAlertButton search={search} />}
                    </Notice>
                  )}
                  {clubs.map((club) => (
                    <ClubCard key={club.id} club={club} search={search} />
                  ))}
                  {!hasLocation && (
                    <Button
                      variant="plain"
                      icon={MapPin}
                      label={t('courts.showDistances')}
                      onPress={requestLocation}
                    />
                  )}
                </>
              );
            }}
          </QueryView>
        </Stack>
      </Screen>
    </View>
  );
}
