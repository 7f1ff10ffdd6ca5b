import type { MatchSummary } from '@padel/core/contract/matchViews.ts';
import {
  getTeamIndex,
  listSeatIndexes,
  type SeatCount,
  TEAM_INDEXES,
} from '@padel/core/domain/matches.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, PaletteContext, RADIUS, useIsCompact } from '../ui/theme';
import { CourtSeat } from './CourtSeat';

type CourtProps = {
  seatCount: SeatCount;
  isBooked: boolean;
  renderSeat: (seatIndex: number) => ReactNode;
};

/** A court seen from above, with team A left of the net: solid if `isBooked`, and pale otherwise. */
export function Court({ seatCount, isBooked, renderSeat }: CourtProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.court, isBooked && styles.bookedCourt]}>
      <View style={styles.boundary}>{seatCount === 4 && <View style={styles.centerLine} />}</View>
      <View style={[styles.net, isBooked && styles.bookedNet]} />
      <PaletteContext value={isBooked ? 'court' : 'default'}>
        {TEAM_INDEXES.map((teamIndex) => (
          <View
            key={teamIndex}
            role="group"
            aria-label={t('matches.team', { number: teamIndex + 1 })}
            style={styles.half}
          >
            {listSeatIndexes(seatCount)
              .filter((index) => getTeamIndex(index) === teamIndex)
              .map((index) => (
                <View key={index} style={styles.quarter}>
                  {renderSeat(index)}
                </View>
              ))}
          </View>
        ))}
      </PaletteContext>
    </View>
  );
}

/** The court of a card. It is decorative, so the card's text names the players. */
export function SmallCourt({ match: { seats, seatCount, bookingId } }: { match: MatchSummary }) {
  const isCompact = useIsCompact();
  return (
    <View aria-hidden style={{ width: isCompact ? 96 : 120, minHeight: 124 }}>
      <Court
        seatCount={seatCount}
        isBooked={Boolean(bookingId)}
        renderSeat={(index) => (
          <CourtSeat
            seat={seats.find(({ seatIndex }) => seatIndex === index)}
            size={isCompact ? 32 : 36}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  court: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySubtle,
  },
  bookedCourt: { backgroundColor: colors.court },
  boundary: {
    position: 'absolute',
    inset: 6,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.courtLine,
    opacity: 0.75,
  },
  centerLine: { height: 1, backgroundColor: colors.courtLine },
  net: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: '50%',
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.primary,
  },
  bookedNet: { backgroundColor: colors.onCourt },
  half: { flex: 1 },
  quarter: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
