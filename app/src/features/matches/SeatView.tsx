import type { MatchSeat } from '@padel/core/contract/matches.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { type ColorName, RADIUS, useColors } from '../../ui/theme';

type SeatAvatarProps = { seat: MatchSeat | undefined; size: number; outlineColor: ColorName };

/** The occupant's photo, or a dashed outline for a free seat. */
export function SeatAvatar({ seat, size, outlineColor }: SeatAvatarProps) {
  const colors = useColors();
  if (seat) return <Avatar user={seat} size={size} />;
  return (
    <View
      style={[styles.outline, { width: size, height: size, borderColor: colors[outlineColor] }]}
    >
      <Icon icon={Plus} color={outlineColor} />
    </View>
  );
}

/** The rating with which the occupant plays, or played, the match. */
export function SeatBadge({ seat: { ratingMilli, ratingChange } }: { seat: MatchSeat }) {
  const { t } = useTranslation();
  if (ratingMilli === null) return <Badge tone="neutral" label={t('matches.guest')} />;
  return <Badge tone="accent" label={formatRating(ratingChange?.beforeMilli ?? ratingMilli)} />;
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
