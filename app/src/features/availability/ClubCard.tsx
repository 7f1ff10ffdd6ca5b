import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import { type CourtSearch, toSearchParams } from '@padel/core/domain/courtSearch.ts';
import { formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { isCausedByReservations } from '@padel/core/domain/slotRefusals.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { formatSearchRefusal } from '@padel/core/i18n/slotRefusals.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscountText } from '../../components/DiscountText';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../state/connection';
import { Card, Row } from '../../ui/layout/Layout';
import { Photo } from '../../ui/Photo';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { useIsCompact, useIsWide } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { NoSlotsRow } from './NoSlotsRow';

type ClubCardProps = { club: ClubSearchItem; search: CourtSearch };

function AvailabilityStatus({
  club: { kind, slotRefusal, freeHourCount },
}: {
  club: ClubSearchItem;
}) {
  const { t } = useTranslation();
  if (kind === 'external') return <StatusText color="textMuted" label={t('courts.bookDirectly')} />;
  if (slotRefusal && !(isCausedByReservations(slotRefusal) && freeHourCount > 0))
    return <StatusText color="textMuted" label={formatSearchRefusal(t, slotRefusal)} />;
  return (
    <StatusText
      color="success"
      label={t('courts.freeHours', { count: Math.max(1, freeHourCount) })}
    />
  );
}

function ClubSlots({ club: { slots }, search }: ClubCardProps) {
  const navigation = useAppNavigation();
  const { formatPrice } = useFormat();
  const isOnline = useIsOnline();
  const tileCount = useIsWide() ? 4 : 3;
  // Of times that are spread over the day, a phone omits the second, so that the evening remains.
  const isSpread = !search.window && search.sortOrder !== 'price';
  const shownSlots =
    isSpread && slots.length > tileCount ? slots.filter((_, index) => index !== 1) : slots;
  return (
    <Row gap={4} align="stretch">
      {Array.from({ length: tileCount }, (_, index) => {
        const slot = shownSlots[index];
        if (!slot) return <View key={index} style={styles.emptySlot} />;
        const { courtId, startsAt, priceTetri } = slot;
        return (
          <Tile
            key={index}
            title={formatTime(startsAt)}
            timestamp={startsAt}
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
  const photoWidth = useIsCompact() ? 72 : 104;
  const openClub = () =>
    navigation.navigate('Club', { clubId: club.id, ...toSearchParams(search) });
  const details = joinDetails(
    formatDistance(club),
    t('courts.courtCount', { count: club.courtCount }),
    club.indoorCourtCount === club.courtCount && t('courts.indoor'),
    club.closingMinute !== null &&
      t('courts.openUntil', { time: formatMinuteOfDay(club.closingMinute) }),
  );
  return (
    <Card role="group" aria-label={club.name} padding={0} gap={0} style={styles.card}>
      <Touchable aria-hidden tabIndex={-1} onPress={openClub}>
        <Photo photoId={club.photoId} style={{ flex: 1, width: photoWidth }} />
      </Touchable>
      <View style={styles.details}>
        <Touchable onPress={openClub} style={styles.summary}>
          <Text variant="heading" numberOfLines={2}>
            {club.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
          <AvailabilityStatus club={club} />
          <DiscountText discountPercent={club.discountPercent} />
        </Touchable>
        {club.slots.length > 0 ? (
          <ClubSlots club={club} search={search} />
        ) : (
          <NoSlotsRow club={club} search={search} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  details: { flex: 1, paddingHorizontal: 12, paddingBottom: 10 },
  summary: { paddingTop: 10, paddingBottom: 8 },
  emptySlot: { flex: 1, padding: 3 },
});
