import type { MatchSeat } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Court } from '../../components/Court';
import { CourtSeat } from '../../components/CourtSeat';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useMatchFormat } from './useMatchFormat';

type CourtViewProps = {
  seats: readonly MatchSeat[];
  isBooked: boolean;
  /** A seat for which this returns `undefined` is disabled. */
  getPressHandler: (seatIndex: number, seat: MatchSeat | undefined) => (() => unknown) | undefined;
};

/** The large court, whose seats are buttons. */
export function CourtView({ seats, isBooked, getPressHandler }: CourtViewProps) {
  const { t } = useTranslation();
  const { formatSeatName } = useMatchFormat();

  function renderSeat(index: number) {
    const seat = seats.find(({ seatIndex }) => seatIndex === index);
    const onPress = getPressHandler(index, seat);
    return (
      <Touchable onPress={onPress} disabled={!onPress} style={styles.seat}>
        <CourtSeat seat={seat} size={52} />
        <Text variant="captionStrong" numberOfLines={1}>
          {seat ? formatSeatName(seat) : t('matches.freeSeat')}
        </Text>
      </Touchable>
    );
  }
  return <Court isBooked={isBooked} renderSeat={renderSeat} />;
}

const styles = StyleSheet.create({
  seat: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
});
