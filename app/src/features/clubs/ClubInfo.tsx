import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { listOverrideRanges } from '@padel/core/domain/openingHours.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { formatIntervals, formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { openDirections, openExternalUrl } from '../../platform/links';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { Notice } from '../../ui/feedback/Notice';
import { Card, Section } from '../../ui/layout/Layout';
import { DetailRow, ListCard, ListRow } from '../../ui/layout/List';
import { MapView } from '../../ui/MapView';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { ClubFacilities } from './lazySections';

export function ClubInfo({ club }: { club: ClubDetails }) {
  const { t } = useTranslation();
  const { formatDateRange, formatWeekday } = useFormat();
  const { id, name, latitude, longitude, phone, websiteUrl } = club;
  const formatHours = (intervals: Interval[]) => formatIntervals(intervals) || t('courts.closed');
  return (
    <>
      {club.kind === 'external' && (
        <Notice title={t('courts.bookDirectly')} message={t('courts.externalHint')} />
      )}
      {club.description ? <Text>{club.description}</Text> : null}
      <ListCard>
        <ListRow icon={MapPin} label={club.address} onPress={() => openDirections(club)} />
        {phone ? (
          <ListRow
            icon={Phone}
            label={formatPhone(phone)}
            onPress={() => openExternalUrl(`tel:${phone}`)}
          />
        ) : null}
        {websiteUrl ? (
          <ListRow
            icon={Globe}
            label={t('courts.website')}
            onPress={() => openExternalUrl(websiteUrl)}
          />
        ) : null}
      </ListCard>
      <MapView
        height={220}
        center={club}
        zoom={14}
        markers={[{ id, label: name, latitude, longitude }]}
      />
      <LoadBoundary renderFailure={() => null}>
        <ClubFacilities clubId={id} amenities={club.amenities} />
      </LoadBoundary>
      <Section title={t('courts.openingHours')}>
        <Card gap={8}>
          {club.weeklyHours.map((intervals, weekdayIndex) => (
            <DetailRow
              key={weekdayIndex}
              label={formatWeekday(weekdayIndex)}
              value={formatHours(intervals)}
            />
          ))}
          {listOverrideRanges(club.hoursByDate).map((override) => (
            <DetailRow
              key={override.firstDate}
              label={formatDateRange(override)}
              value={formatHours(override.intervals)}
              color="warning"
            />
          ))}
        </Card>
      </Section>
      <Section title={t('courts.title')}>
        <Card gap={8}>
          {club.courts.map((court) => (
            <DetailRow
              key={court.id}
              label={court.name}
              value={joinDetails(t(`sports.${court.sport}`), t(getRoofKey(court)))}
            />
          ))}
        </Card>
      </Section>
      {club.kind === 'managed' && (
        <Notice message={t('courts.cancellationPolicy', { hours: club.freeCancellationHours })} />
      )}
    </>
  );
}
