import { filterGridByTab, resolveClubTab } from '@padel/core/domain/clubTabs.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../api/account';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { DirectionsRow } from '../../components/DirectionsRow';
import { ShareButton } from '../../components/ShareButton';
import { openDirections } from '../../platform/links';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { Button, IconButton } from '../../ui/Button';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { ErrorState } from '../../ui/feedback/StateViews';
import { Row, Stack } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Heading, Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ClubAlertFooter, ClubAvailability } from '../availability/ClubAvailability';
import { useCourtSearch } from '../availability/useCourtSearch';
import { ClubGallery } from './ClubGallery';
import { ClubInfo } from './ClubInfo';
import { ClubTabs } from './ClubTabs';
import { ClubEvents } from './lazySections';

export function ClubScreen({ clubId, section: sectionName, ...params }: ScreenProps<'Club'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const isCompact = useIsCompact();
  const selectedSport = useSport();
  const today = useToday();
  const { search, changeSearch } = useCourtSearch(params);
  const { date, durationMinutes } = search;
  const clubQuery = useApiQuery('GET /clubs/:clubId', { params: { clubId } });
  const gridQuery = useApiQuery('GET /clubs/:clubId/availability', {
    params: { clubId },
    query: { date, durationMinutes },
  });
  const club = clubQuery.data;
  if (!club) {
    const listItem = clubQuery.error?.isTransient
      ? findCachedItem('GET /clubs', clubId)
      : undefined;
    return (
      <PlaceholderScreen title={listItem?.name} query={clubQuery}>
        {listItem && (
          <ListCard>
            <DirectionsRow club={listItem} />
          </ListCard>
        )}
      </PlaceholderScreen>
    );
  }

  const tab = resolveClubTab(club, sectionName, selectedSport);
  const { section } = tab;
  const hours =
    formatIntervals(getOpeningIntervals(club, gridQuery.data?.date ?? today)) || t('courts.closed');
  const isBooking = section === 'book';
  const grid = gridQuery.data && filterGridByTab(gridQuery.data, tab);
  const availability = { clubId, search, onChange: changeSearch };
  const directions = {
    icon: Navigation,
    label: t('courts.directions'),
    onPress: () => openDirections(club),
  };
  return (
    <Screen
      title={club.name}
      actions={
        <ShareButton text={club.name} path={`/c/${club.slug}`} miniAppPath={`/clubs/${clubId}`} />
      }
      isRefreshable={isBooking}
      cover={<ClubGallery photoIds={club.photoIds} />}
      footer={
        isBooking &&
        grid &&
        grid.startTimes.length > 0 && <ClubAlertFooter {...availability} grid={grid} />
      }
    >
      <Stack gap={4}>
        <Row>
          <Stack gap={0} isFlexible>
            <Heading level={1} variant="title">
              {club.name}
            </Heading>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                formatDistance(club),
                t('courts.courtCount', { count: club.courts.length }),
                hours,
              )}
            </Text>
          </Stack>
          {isCompact ? (
            <IconButton {...directions} color="primary" isOutlined />
          ) : (
            <Button {...directions} variant="subtle" />
          )}
        </Row>
        <ClubTabs {...tab} club={club} />
      </Stack>
      {isBooking && <ClubAvailability {...availability} gridQuery={{ ...gridQuery, data: grid }} />}
      {section === 'events' && (
        <LoadBoundary
          placeholder={<Skeleton />}
          renderFailure={(error, retryLoad) => <ErrorState error={error} onRetry={retryLoad} />}
        >
          <ClubEvents clubId={clubId} />
        </LoadBoundary>
      )}
      {section === 'info' && <ClubInfo club={club} />}
    </Screen>
  );
}
