import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matchViews.ts';
import { parseDuration } from '@padel/core/domain/courtSearch.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { getWallBusinessDate } from '@padel/core/domain/openingHours.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { updatePreferences } from '../../state/preferences';
import { Notice } from '../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useAttachableBookings } from './useAttachableBookings';

type SheetProps = { match: Match; onClose: () => void };

/** Returns `undefined` until the club's hours have loaded. */
function useBusinessDate({ club, startsAt }: Match): string | undefined {
  const { data: hours, error } = useApiQuery('GET /clubs/:clubId', { params: { clubId: club.id } });
  return hours ? getWallBusinessDate(hours, startsAt) : error && getWallDate(startsAt);
}

/** The club's courts that are free at the match's time. */
function FreeCourts({ match, onClose }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPrice } = useFormat();
  const { club, sport, startsAt } = match;
  const duration = String(match.durationMinutes);
  const date = useBusinessDate(match);
  const query = useApiQuery(
    'GET /clubs/:clubId/availability',
    date
      ? { params: { clubId: club.id }, query: { date, durationMinutes: parseDuration(duration) } }
      : null,
  );
  const offers = query.data?.courts.flatMap((court) => {
    const slot = court.slots.find((candidate) => candidate.startsAt === startsAt);
    return slot && court.sport === sport ? { ...court, ...slot } : [];
  });

  function bookCourt(courtId: string) {
    onClose();
    navigation.navigate('ConfirmBooking', { courtId, startsAt, duration });
  }
  if (!offers) return <QueryPlaceholder query={query} cardCount={1} />;
  if (offers.length === 0)
    return <Notice tone="warning" message={t('matches.noCourtAtStart', { startsAt })} />;
  return (
    <Section title={t('matches.freeAtStart', { startsAt })}>
      <ListCard>
        {offers.map(({ id, name, isIndoor, priceTetri }) => (
          <ListRow
            key={id}
            label={joinDetails(name, formatPrice(priceTetri))}
            description={t(getRoofKey({ isIndoor }))}
            isStrong
            onPress={() => bookCourt(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function AttachCourtSheet({ match, onClose }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const date = useBusinessDate(match);
  const bookings =
    useAttachableBookings()?.filter(({ court }) => court.sport === match.sport) ?? [];
  const attachment = useApiMutation('PUT /matches/:matchId/booking', { onSuccess: onClose });

  async function attachBooking({ id: bookingId, club, startsAt }: Booking) {
    const isSameSlot = club.id === match.club.id && startsAt === match.startsAt;
    const confirmation = {
      title: t('matches.moveTitle'),
      message: t('matches.moveMessage', { clubName: club.name, startsAt }),
      confirmLabel: t('matches.move'),
    };
    await attachment.sendRequest(
      { params: { matchId: match.id }, body: { bookingId } },
      isSameSlot ? undefined : confirmation,
    );
  }

  function openClub() {
    onClose();
    updatePreferences({ sport: match.sport });
    navigation.navigate('Club', {
      clubId: match.club.id,
      date,
      duration: String(match.durationMinutes),
    });
  }
  return (
    <Sheet
      title={t('matches.addCourt')}
      onClose={onClose}
      footer={
        <PrimaryAction variant="secondary" label={t('bookings.openClub')} onPress={openClub} />
      }
    >
      <Text color="textMuted">{t('matches.addCourtHint')}</Text>
      {bookings.length > 0 && (
        <Section title={t('bookings.mine')}>
          <ListCard>
            {bookings.map((booking) => (
              <ListRow
                key={booking.id}
                label={formatDayAndTime(booking.startsAt)}
                description={joinDetails(booking.club.name, booking.court.name)}
                isStrong
                onPress={() => attachBooking(booking)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <FreeCourts match={match} onClose={onClose} />
    </Sheet>
  );
}
