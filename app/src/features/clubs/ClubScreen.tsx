import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { parseDuration } from '../../components/courtSearch';
import { ShareButton } from '../../components/ShareButton';
import { openDirections } from '../../platform/links';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { Tabs } from '../../ui/fields/Tabs';
import { Row } from '../../ui/layout/Layout';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { ClubAvailability } from '../availability/ClubAvailability';
import { ClubGallery } from './ClubGallery';
import { ClubInfo } from './ClubInfo';

const SECTIONS = ['book', 'info'] as const;

export function ClubScreen({ clubId, date, duration, section = 'book' }: ScreenProps<'Club'>) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Club'>>();
  const { formatDistance } = useFormat();
  const today = useToday();
  const durationMinutes = parseDuration(duration);
  const clubQuery = useApiQuery('GET /clubs/:clubId', { params: { clubId } });
  const gridQuery = useApiQuery(
    'GET /clubs/:clubId/availability',
    { params: { clubId }, query: { date, durationMinutes } },
    { channel: `club:${clubId}` },
  );
  const club = clubQuery.data;
  if (!club) return <PlaceholderScreen query={clubQuery} />;

  const isManaged = club.kind === 'managed';
  const hours =
    formatIntervals(getOpeningIntervals(club, gridQuery.data?.date ?? today)) || t('courts.closed');
  return (
    <Screen title={club.name} actions={<ShareButton text={club.name} path={`/clubs/${clubId}`} />}>
      <ClubGallery photoIds={club.photoIds} />
      <Row>
        <Text variant="caption" color="textMuted" isFlexible>
          {joinDetails(
            hours,
            t('courts.courtCount', { count: club.courts.length }),
            formatDistance(club),
          )}
        </Text>
        <Button
          icon={Navigation}
          label={t('courts.directions')}
          onPress={() => openDirections(club)}
        />
      </Row>
      {isManaged && (
        <Tabs<string>
          label={club.name}
          options={SECTIONS.map((value) => ({ value, label: t(`courts.sections.${value}`) }))}
          value={section}
          onChange={(value) => updateParams({ section: value })}
        />
      )}
      {isManaged && section === 'book' ? (
        <ClubAvailability
          club={club}
          gridQuery={gridQuery}
          date={date}
          durationMinutes={durationMinutes}
        />
      ) : (
        <ClubInfo club={club} />
      )}
    </Screen>
  );
}
