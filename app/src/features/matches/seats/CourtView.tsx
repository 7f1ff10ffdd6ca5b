import type { Match, MatchSeat, MatchSummary } from '@padel/core/contract/matchViews.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Court } from '../../../components/Court';
import { CourtSeat } from '../../../components/CourtSeat';
import { useUserId } from '../../../state/session';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useFormat } from '../../../ui/useFormat';
import { SHORT_NAME_LENGTH, useSeatNames } from '../useSeatNames';

type CourtViewProps = {
  match: MatchSummary & Partial<Match>;
  /** The free seat to which the actions under the court apply. */
  selectedIndex?: number;
  /** A seat for which this returns `undefined` is disabled. */
  getPressHandler?: (seatIndex: number, seat: MatchSeat | undefined) => (() => unknown) | undefined;
};

/** The large court, whose seats are buttons. */
export function CourtView({ match, selectedIndex, getPressHandler }: CourtViewProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { formatName } = useFormat();
  const { seats, seatCount, invitees = [] } = match;
  const { getShortName } = useSeatNames(seats);
  const freeIndexes = listFreeSeatIndexes(match);
  const inviteeNames = formatDistinctNames(invitees.map(formatName), SHORT_NAME_LENGTH);

  function getLabel(seatIndex: number, seat: MatchSeat | undefined): string {
    if (seat) return seat.userId === userId ? t('matches.you') : getShortName(seat);
    if (invitees.length > freeIndexes.length)
      return t('invitations.seatInvitees', { inviteeCount: invitees.length });
    const name = inviteeNames[freeIndexes.indexOf(seatIndex)];
    return name ? t('invitations.seatInvitee', { name }) : t('matches.freeSeat');
  }

  function renderSeat(index: number) {
    const seat = seats.find(({ seatIndex }) => seatIndex === index);
    const onPress = getPressHandler?.(index, seat);
    const isSelected = !seat && index === selectedIndex;
    return (
      <Touchable
        onPress={onPress}
        disabled={!onPress}
        aria-expanded={isSelected || undefined}
        style={styles.seat}
      >
        <CourtSeat seat={seat} size={52} isSelected={isSelected} />
        <Text variant="captionStrong" numberOfLines={2} isCentered>
          {getLabel(index, seat)}
        </Text>
      </Touchable>
    );
  }
  return (
    <Court seatCount={seatCount} isBooked={Boolean(match.bookingId)} renderSeat={renderSeat} />
  );
}

const styles = StyleSheet.create({
  // Has room for a label of two lines, so that all seats are equally high.
  seat: {
    minHeight: 114,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingTop: 12,
  },
});
