import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useParamsUpdater } from '../../navigation/useAppNavigation';
import { requestLocation, useDistances } from '../../state/location';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { HeldBookingNotice } from '../bookings/HeldBookingNotice';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';
import { BookableDayStrip } from './BookableDayStrip';
import { ClubCard } from './ClubCard';
import { ClubMap } from './ClubMap';
import { parseCourtSearch } from './courtSearch';
import { NoClubsState } from './NoClubsState';
import type { CourtSearchParams } from './screens';
import { SearchFilters } from './SearchFilters';
import { TabHeader } from './TabHeader';
import { useClubSearch } from './useClubSearch';

export function CourtsScreen(params: CourtSearchParams) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<CourtSearchParams>();
  const { hasLocation } = useDistances();
  const search = parseCourtSearch(params);
  const query = useClubSearch(search);
  return (
    <Screen title={t('courts.title')} header={<TabHeader title={t('courts.title')} />}>
      <Stack>
        <BookableDayStrip
          bookableDates={query.data?.bookableDates}
          value={search.date}
          onChange={(date) => updateParams({ date })}
        />
        <SearchFilters search={search} onChange={updateParams} />
        <HeldBookingNotice />
        <QueryView query={query}>
          {({ items: clubs }) => {
            if (clubs.length === 0) return <NoClubsState search={search} onChange={updateParams} />;
            if (search.isMapView) return <ClubMap clubs={clubs} search={search} />;
            return (
              <>
                {clubs.every(({ slots }) => slots.length === 0) && (
                  <Notice
                    tone="warning"
                    title={t('courts.noFreeCourts')}
                    message={t('courts.noFreeCourtsHint')}
                  >
                    {clubs.some(({ kind }) => kind === 'managed') && (
                      <SlotAlertButton search={search} />
                    )}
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
  );
}
