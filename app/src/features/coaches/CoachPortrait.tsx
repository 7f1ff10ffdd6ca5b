import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { createStyles, RADIUS, useIsCompact } from '../../ui/theme';

/** The coach's photo, or their initials over the seams of a ball. It is as tall as its row. */
export function CoachPortrait({ coach }: { coach: UserSummary }) {
  const styles = useStyles();
  const width = useIsCompact() ? 72 : 92;
  return (
    <Avatar user={coach} size={72} style={[styles.portrait, { width }]}>
      <View style={[styles.seam, styles.topSeam]} />
      <View style={[styles.seam, styles.bottomSeam]} />
    </Avatar>
  );
}

const useStyles = createStyles((colors) => ({
  portrait: { height: 'auto', minHeight: 104, alignSelf: 'stretch', borderRadius: RADIUS.control },
  seam: {
    position: 'absolute',
    width: 120,
    height: 120,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.onCourt,
    opacity: 0.7,
  },
  topSeam: { top: -84, left: -64 },
  bottomSeam: { bottom: -88, right: -52 },
}));
