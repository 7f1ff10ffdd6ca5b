import type { MatchSeat } from '@padel/core/contract/matches.ts';
import { getTeamIndex, SEAT_INDEXES, TEAM_INDEXES } from '@padel/core/domain/match.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SeatAvatar, SeatBadge } from './SeatView';
import { useMatchFormat } from './useMatchFormat';

type CourtViewProps = {
  seats: readonly MatchSeat[];
  /** A seat for which this returns `undefined` is disabled. */
  getPressHandler: (seatIndex: number, seat: MatchSeat | undefined) => (() => unknown) | undefined;
};

/** The four seats on a court seen from above, with team A left of the net. */
export function CourtView({ seats, getPressHandler }: CourtViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSeatName } = useMatchFormat();

  function renderSeat(index: number) {
    const seat = seats.find(({ seatIndex }) => seatIndex === index);
    const onPress = getPressHandler(index, seat);
    return (
      <Touchable key={index} onPress={onPress} disabled={!onPress} style={styles.seat}>
        <SeatAvatar seat={seat} size={56} outlineColor="onCourt" />
        <View style={styles.badge}>{seat && <SeatBadge seat={seat} />}</View>
        <Text color="onCourt" numberOfLines={1}>
          {seat ? formatSeatName(seat) : t('matches.freeSeat')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.court}>
      <View style={styles.lines} />
      {TEAM_INDEXES.map((teamIndex) => (
        <View
          key={teamIndex}
          role="group"
          aria-label={t('matches.team', { number: teamIndex + 1 })}
          style={[styles.half, teamIndex === 1 && styles.net]}
        >
          {SEAT_INDEXES.filter((index) => getTeamIndex(index) === teamIndex).map(renderSeat)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  court: {
    flexDirection: 'row',
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.court,
  },
  lines: {
    position: 'absolute',
    inset: 12,
    borderWidth: 2,
    borderColor: colors.onCourt,
    opacity: 0.55,
  },
  half: { flex: 1, paddingVertical: 4 },
  net: { borderLeftWidth: 3, borderColor: colors.onCourt },
  seat: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
  // Overlaps the avatar, which leaves the seat's whole width to the name.
  badge: { minHeight: 22, marginTop: -10 },
}));
