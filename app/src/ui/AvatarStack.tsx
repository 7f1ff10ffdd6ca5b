import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Row } from './layout/Layout';
import { Text } from './Text';
import { createStyles, RADIUS } from './theme';

type AvatarStackProps = {
  people: readonly ComponentProps<typeof Avatar>['user'][];
  size: number;
  /** Those beyond `people` are shown as a number. */
  totalCount?: number;
};

/** Overlapping avatars. Decorative: a text beside them names or counts the people. */
export function AvatarStack({ people, size, totalCount = 0 }: AvatarStackProps) {
  const styles = useStyles();
  const overlap = { marginLeft: -size / 6 };
  return (
    <Row aria-hidden gap={0}>
      {people.map((person, index) => (
        <Avatar
          key={index}
          user={person}
          size={size}
          style={[styles.outline, index > 0 && overlap]}
        />
      ))}
      {totalCount > people.length && (
        <View style={[styles.outline, styles.remainder, overlap, { width: size, height: size }]}>
          <Text
            variant="tabLabel"
            allowFontScaling={false}
          >{`+${totalCount - people.length}`}</Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  outline: { borderWidth: 1.5, borderColor: colors.surface },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
}));
