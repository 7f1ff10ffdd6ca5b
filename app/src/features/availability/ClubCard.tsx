import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import { formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourtSearch } from '../../components/courtSearch';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../state/connection';
import { Badge } from '../../ui/Badge';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { NoSlotsRow } from './NoSlotsRow';

const SLOT_INDEXES = [0, 1, 2, 3];

type ClubCardProps = { club: ClubSearchItem; search: CourtSearch };

function AvailabilityBadge({
  club: { kind, closingMinute, freeHourCount },
}: {
  club: ClubSearchItem;
}) {
  const { t } = useTranslation();
  if (kind === 'external') return <Badge tone="neutral" label={t('courts.bookDirectly')} />;
  if (freeHourCount > 0)
    return <Badge tone="success" label={t('courts.freeHours', { count: freeHourCount })} />;
  return (
    <Badge
      tone="neutral"
      label={t(closingMinute === null ? 'courts.closed' : 'courts.noFreeHours')}
    />
  );
}

function ClubSlots({ club: { slots }, search }: ClubCardProps) {
  const navigation = useAppNavigation();
  const { formatPrice } = useFormat();
  const isOnline = useIsOnline();
  return (
    <Row align="stretch">
      {SLOT_INDEXES.map((index) => {
        const slot = slots[index];
        if (!slot) return <View key={index} style={styles.emptySlot} />;
        const { courtId, startsAt, priceTetri } = slot;
        return (
          <Tile
            key={index}
            title={formatTime(startsAt)}
            caption={formatPrice(priceTetri)}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate('ConfirmBooking', {
                courtId,
                startsAt,
                duration: String(search.durationMinutes),
              })
            }
          />
        );
      })}
    </Row>
  );
}

export function ClubCard({ club, search }: ClubCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormat();
  const details = joinDetails(
    formatDistance(club),
    t('courts.courtCount', { count: club.courtCount }),
    club.closingMinute !== null &&
      t('courts.openUntil', { time: formatMinuteOfDay(club.closingMinute) }),
  );
  return (
    <Card role="group" aria-label={club.name} padding={12}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Club', {
            clubId: club.id,
            date: search.date,
            duration: String(search.durationMinutes),
          })
        }
      >
        <Photo photoId={club.photoId} style={styles.photo} />
        <Stack gap={2} isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {club.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
          <Row gap={4} isWrapping>
            <AvailabilityBadge club={club} />
            {club.indoorCourtCount === club.courtCount && <Badge label={t('courts.indoor')} />}
          </Row>
        </Stack>
      </Touchable>
      {club.slots.length > 0 ? (
        <ClubSlots club={club} search={search} />
      ) : (
        <NoSlotsRow club={club} search={search} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 84, height: 68, borderRadius: RADIUS.control },
  emptySlot: { flex: 1, padding: 3 },
});
