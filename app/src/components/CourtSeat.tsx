import type { MatchSeat } from '@padel/core/contract/matchViews.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { createStyles, RADIUS } from '../ui/theme';

/** The height that the rating adds under the avatar. A free seat has it too, so that seats align. */
const RATING_OVERHANG = 10;
const LARGE_SEAT_MIN_SIZE = 48;

type CourtSeatProps = { seat: MatchSeat | undefined; size: number; isSelected?: boolean };

/** The occupant with the rating that they play, or played, the match with; or a dashed outline. */
export function CourtSeat({ seat, size, isSelected }: CourtSeatProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = size >= LARGE_SEAT_MIN_SIZE;
  const frameStyle = [styles.frame, { height: size + RATING_OVERHANG }];
  if (!seat) {
    return (
      <Stack justify="center" style={frameStyle}>
        <View
          style={[styles.outline, isSelected && styles.selected, { width: size, height: size }]}
        >
          <Icon icon={Plus} size={size * 0.45} />
        </View>
      </Stack>
    );
  }
  const ratingMilli = seat.ratingChange?.beforeMilli ?? seat.ratingMilli;
  const isGuest = seat.userId === null;
  const label =
    ratingMilli === null ? isGuest && isLarge && t('matches.guest') : formatRating(ratingMilli);
  return (
    <View style={frameStyle}>
      <Avatar user={seat} size={size} />
      {label && (
        <View style={[styles.rating, isGuest && styles.guest]}>
          <Text
            variant={isLarge ? 'captionStrong' : 'tabLabel'}
            color="onAccent"
            allowFontScaling={false}
            style={styles.ratingText}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignSelf: 'stretch', alignItems: 'center' },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  selected: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
  rating: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
  guest: { backgroundColor: colors.onCourt },
  ratingText: { fontWeight: '700' },
}));
