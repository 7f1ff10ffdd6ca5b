import type { Scoreboard, TournamentGame } from '@padel/core/contract/tournamentViews.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { type ColorName, createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useEntryNames } from '../useEntryNames';

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

type TeamRowProps = {
  scoreboard: Scoreboard;
  game: TournamentGame;
  side: Side;
  onPress?: () => void;
  /** Makes the row one choice of a radio group, instead of a button. */
  isSelected?: boolean;
};

/** One team's names and points. */
export function TeamRow({ scoreboard, game, side, onPress, isSelected }: TeamRowProps) {
  const styles = useStyles();
  const { formatEntries } = useEntryNames(scoreboard);
  const points = game[`score${side}`];
  let color: ColorName = onPress ? 'primary' : 'text';
  if (isSelected) color = 'onPrimary';
  const rowStyle = [styles.row, side === 'B' && styles.secondRow];
  const content = (
    <>
      <Stack isFlexible gap={4}>
        {game[`team${side}`].map((entryId) => (
          <Text key={entryId}>{formatEntries([entryId], game.roundNumber)}</Text>
        ))}
      </Stack>
      <View style={[styles.points, onPress && styles.editable, isSelected && styles.selected]}>
        {points === null && onPress ? (
          <Icon icon={Pencil} color={color} size={18} />
        ) : (
          <Text variant="title" color={color}>
            {points ?? '–'}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  secondRow: { marginTop: 2, paddingTop: 6, borderTopWidth: 1, borderColor: colors.border },
  points: {
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  editable: { backgroundColor: colors.primarySubtle },
  selected: { backgroundColor: colors.primary },
}));
